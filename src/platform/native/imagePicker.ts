import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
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
  // The picker never requests the permission on Android, and never reports a refusal on iOS.
  if (!(await VisionCamera.requestCameraPermission())) {
    throw new AppError('camera_permission_denied', 'The camera permission was denied');
  }
  return launchCamera(PICKER_OPTIONS);
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    const response = await (source === 'camera' ? takePhoto() : launchImageLibrary(PICKER_OPTIONS));
    if (response.errorCode) {
      throw new AppError(
        source === 'camera' ? 'camera_unavailable' : 'invalid_image',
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
