import type { ProctoringDevice } from '../../src/platform/proctoring';
import { readDeviceSetting, writeDeviceSetting } from './deviceSettings';
import { FaceCamera, isWebcamUsed } from './FaceCamera';

const PERMISSIONS_BY_STATE = {
  granted: 'granted',
  prompt: 'requestable',
  denied: 'blocked',
} as const;

export const proctoring: ProctoringDevice = {
  FaceCamera,
  // A page cannot open the browser's settings, so this switches to the drawing, which needs none.
  openSettings: async () => writeDeviceSetting('camera', 'drawing'),
  deletePhoto: async photo => URL.revokeObjectURL(photo.uri),
  isDeviceCompromised: async () => readDeviceSetting('root') === 'yes',
  // A page cannot block screenshots.
  setExamMode: async () => {},

  async getCameraPermission() {
    if (!(await isWebcamUsed())) {
      return readDeviceSetting('camera') === 'refused' ? 'blocked' : 'granted';
    }
    return PERMISSIONS_BY_STATE[(await navigator.permissions.query({ name: 'camera' })).state];
  },

  async requestCameraPermission() {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true }).catch(() => null);
    if (stream) {
      stream.getTracks().forEach(track => track.stop());
    } else {
      writeDeviceSetting('camera', 'refused');
    }
  },
};
