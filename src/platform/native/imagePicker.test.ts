import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn(async () => true) },
}));

test('a picked asset becomes a local file', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.png', fileName: 'a.png', type: 'image/png', fileSize: 7 }],
  });
  expect(await imagePicker.pickImage('library')).toEqual({
    uri: 'file:///a.png',
    name: 'a.png',
    mimeType: 'image/png',
    sizeBytes: 7,
  });
});

test('cancelling gives null', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });
  expect(await imagePicker.pickImage('library')).toBeNull();
});

test('a denied camera permission is reported', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValueOnce(false);
  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});

test.each([
  ['camera', 'camera_unavailable', launchCamera],
  ['library', 'invalid_image', launchImageLibrary],
])('a failure of the %s is reported as %s', async (source, code, launchPicker) => {
  launchPicker.mockResolvedValue({ errorCode: 'others' });
  await expect(imagePicker.pickImage(source)).rejects.toMatchObject({ code });
});
