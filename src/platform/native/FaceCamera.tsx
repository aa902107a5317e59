import FaceDetection from '@react-native-ml-kit/face-detection';
import { useImperativeHandle, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import RNFS from 'react-native-fs';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  type CameraPhotoOutput,
} from 'react-native-vision-camera';
import type { FaceCameraProps, FaceCapture } from '../proctoring';

const PHOTO_WIDTH = 360;
const JPEG_QUALITY = 70;

async function savePhoto(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  // Resizing also draws the pixels upright. The face detector ignores EXIF orientation on iOS.
  const resized = await image
    .resizeAsync(PHOTO_WIDTH, Math.round((PHOTO_WIDTH * image.height) / image.width))
    .finally(() => image.dispose());
  return resized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY).finally(() => resized.dispose());
}

async function captureFaces(output: CameraPhotoOutput): Promise<FaceCapture> {
  const path = await savePhoto(output);
  const uri = `file://${path}`;
  const faces = await FaceDetection.detect(uri, { performanceMode: 'fast' });
  const { size } = await RNFS.stat(path);
  return {
    faceCount: faces.length,
    photo: { uri, name: 'camera.jpg', mimeType: 'image/jpeg', sizeBytes: size },
  };
}

export function FaceCamera({ ref }: FaceCameraProps) {
  const device = useCameraDevice('front');
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });
  const outputs = useMemo(() => [output], [output]);
  useImperativeHandle(ref, () => ({ captureFaces: () => captureFaces(output) }), [output]);

  // "compatible" uses a TextureView on Android, which a parent's rounded corners can clip.
  return device ? (
    <Camera
      isActive
      device={device}
      outputs={outputs}
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
