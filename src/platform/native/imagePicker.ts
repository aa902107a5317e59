import { PermissionsAndroid, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../../services/errors';
import type { ImagePicker } from '../imagePicker';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.9,
  // Converts HEIC, which the server does not accept, to JPEG.
  assetRepresentationMode: 'compatible',
} as const;

async function takePhoto() {
  // The picker does not ask by itself when the manifest declares the CAMERA permission.
  if (Platform.OS === 'android') {
    const status = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
    if (status !== PermissionsAndroid.RESULTS.GRANTED) {
      throw new AppError('camera_permission_denied', `Camera permission refused: status=${status}`);
    }
  }
  return launchCamera(PICKER_OPTIONS);
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const response = await (source === 'camera' ? takePhoto() : launchImageLibrary(PICKER_OPTIONS));
    if (response.errorCode) {
      throw new AppError(
        response.errorCode === 'permission' ? 'camera_permission_denied' : 'camera_unavailable',
        `Image picker failed: errorCode=${response.errorCode}, message=${response.errorMessage}`,
      );
    }
    const asset = response.assets?.[0];
    if (!asset?.uri) {
      return null;
    }
    return {
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      mimeType: asset.type ?? 'image/jpeg',
      sizeBytes: asset.fileSize ?? 0,
    };
  },
};
