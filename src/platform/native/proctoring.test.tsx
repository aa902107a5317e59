import FaceDetection from '@react-native-ml-kit/face-detection';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render } from '@testing-library/react-native';
import JailMonkey from 'jail-monkey';
import { createRef } from 'react';
import { CaptureProtection } from 'react-native-capture-protection';
import DeviceInfo from 'react-native-device-info';
import { usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { proctoring } from './proctoring';

jest.mock('@react-native-ml-kit/face-detection', () => ({ detect: jest.fn(async () => [{}, {}]) }));
jest.mock('@sayem314/react-native-keep-awake', () => ({ activateKeepAwake: jest.fn() }));
jest.mock('jail-monkey', () => ({
  isJailBroken: jest.fn(() => false),
  hookDetected: jest.fn(() => false),
}));
jest.mock('react-native-capture-protection', () => ({ CaptureProtection: { prevent: jest.fn() } }));
jest.mock('react-native-device-info', () => ({ isEmulator: jest.fn(async () => false) }));
jest.mock('react-native-fs', () => ({ stat: async () => ({ size: 9000 }) }));
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useCameraDevice: () => ({}),
  usePhotoOutput: jest.fn(),
  VisionCamera: {},
}));

async function captureFaces() {
  const resized = { saveToTemporaryFileAsync: async () => '/tmp/face.jpg', dispose: jest.fn() };
  const image = {
    width: 768,
    height: 1024,
    resizeAsync: jest.fn(async () => resized),
    dispose: jest.fn(),
  };
  const photo = { toImageAsync: async () => image, dispose: jest.fn() };
  usePhotoOutput.mockReturnValue({ capturePhoto: async () => photo });
  const camera = createRef();
  render(<proctoring.FaceCamera ref={camera} />);
  return { capture: await camera.current.captureFaces(), image, buffers: [photo, image, resized] };
}

test('a capture counts the detected faces', async () => {
  expect((await captureFaces()).capture.faceCount).toBe(2);
});

test('the detector receives a file URI', async () => {
  await captureFaces();
  expect(FaceDetection.detect).toHaveBeenCalledWith('file:///tmp/face.jpg', expect.anything());
});

test('the photo is scaled down in proportion', async () => {
  expect((await captureFaces()).image.resizeAsync).toHaveBeenCalledWith(360, 480);
});

test('a capture releases its native buffers', async () => {
  const { buffers } = await captureFaces();
  expect(buffers.map(buffer => buffer.dispose.mock.calls.length)).toEqual([1, 1, 1]);
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'requestable'],
  ['denied', 'blocked'],
])('the camera status %s is %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await proctoring.getCameraPermission()).toBe(expected);
});

test('an ordinary phone is not compromised', async () => {
  expect(await proctoring.isDeviceCompromised()).toBe(false);
});

test.each([
  ['rooted', JailMonkey.isJailBroken],
  ['hooked', JailMonkey.hookDetected],
  ['emulated', DeviceInfo.isEmulator],
])('a device that is %s is compromised', async (_, check) => {
  check.mockReturnValueOnce(true);
  expect(await proctoring.isDeviceCompromised()).toBe(true);
});

test.each([
  ['blocks screenshots', CaptureProtection.prevent],
  ['keeps the screen awake', activateKeepAwake],
])('exam mode %s', async (_, libraryFunction) => {
  await proctoring.setExamMode(true);
  expect(libraryFunction).toHaveBeenCalledWith();
});
