import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import JailMonkey from 'jail-monkey';
import { Linking } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import DeviceInfo from 'react-native-device-info';
import RNFS from 'react-native-fs';
import { VisionCamera } from 'react-native-vision-camera';
import type { ProctoringDevice } from '../proctoring';
import { FaceCamera } from './FaceCamera';

const PERMISSIONS_BY_STATUS = {
  authorized: 'granted',
  // Android also reports this after a refusal that is not permanent.
  'not-determined': 'requestable',
  denied: 'blocked',
  restricted: 'blocked',
} as const;

export const proctoring: ProctoringDevice = {
  FaceCamera,
  getCameraPermission: async () => PERMISSIONS_BY_STATUS[VisionCamera.cameraPermissionStatus],
  openSettings: () => Linking.openSettings(),
  isDeviceCompromised: async () =>
    JailMonkey.isJailBroken() || JailMonkey.hookDetected() || DeviceInfo.isEmulator(),

  async requestCameraPermission() {
    await VisionCamera.requestCameraPermission();
  },

  async deletePhoto({ uri }) {
    // The system may already have emptied the temporary directory.
    if (await RNFS.exists(uri)) {
      await RNFS.unlink(uri);
    }
  },

  async setExamMode(isEnabled) {
    if (isEnabled) {
      activateKeepAwake();
      await CaptureProtection.prevent();
    } else {
      deactivateKeepAwake();
      await CaptureProtection.allow();
    }
  },
};
