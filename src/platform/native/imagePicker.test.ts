import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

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

test('a refused camera on iOS is reported', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'permission' });
  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});

test('a refused camera on Android is reported', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  await expect(imagePicker.pickImage('camera')).rejects.toMatchObject({
    code: 'camera_permission_denied',
  });
});
