import { useEffect, useImperativeHandle, useRef } from 'react';
import type { FaceCameraProps, FaceCapture } from '../../src/platform/proctoring';
import { colors } from '../../src/theme';
import { readDeviceSetting } from './deviceSettings';
import { createLocalFile } from './files';

const PHOTO_WIDTH = 360;
export const VIDEO_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

export async function isWebcamUsed(): Promise<boolean> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return (
    readDeviceSetting('camera') === 'webcam' && devices.some(({ kind }) => kind === 'videoinput')
  );
}

export function createDrawingStream(): MediaStream {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 400 });
  const stream = canvas.captureStream();
  const context = canvas.getContext('2d')!;
  context.fillStyle = colors.primaryLight;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = colors.textSecondary;
  context.fill(new Path2D('M178 150a62 62 0 1 0 0-1zM108 400a132 150 0 0 1 264 0z'));
  return stream;
}

async function captureFaces(video: HTMLVideoElement): Promise<FaceCapture> {
  const canvas = new OffscreenCanvas(
    PHOTO_WIDTH,
    (PHOTO_WIDTH * video.videoHeight) / video.videoWidth,
  );
  canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return {
    faceCount: Number(readDeviceSetting('faceCount')),
    photo: createLocalFile(new File([blob], 'camera.jpg', { type: blob.type })),
  };
}

/** Shows the webcam, or a drawing without one. The panel sets the face count. */
export function FaceCamera({ ref }: FaceCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ captureFaces: () => captureFaces(video.current!) }), []);

  useEffect(() => {
    const element = video.current!;
    const opening = isWebcamUsed().then(async isUsed => {
      const stream = isUsed
        ? await navigator.mediaDevices.getUserMedia({ video: true })
        : createDrawingStream();
      element.srcObject = stream;
      return stream;
    });
    return () => {
      opening.then(stream => stream.getTracks().forEach(track => track.stop()));
    };
  }, []);

  return <video ref={video} autoPlay muted playsInline style={VIDEO_STYLE} />;
}
