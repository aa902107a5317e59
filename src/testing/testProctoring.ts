import { useImperativeHandle } from 'react';
import type { FaceCameraProps } from '../platform/proctoring';

/** A device whose camera is allowed and sees one face. Mock `captureFaces` to change that. */
export function createTestProctoring() {
  const captureFaces = jest
    .fn()
    .mockResolvedValue({ faceCount: 1, photo: { uri: 'file:///face.jpg' } });

  function FaceCamera({ ref }: FaceCameraProps) {
    useImperativeHandle(ref, () => ({ captureFaces }));
    return null;
  }

  return {
    captureFaces,
    FaceCamera,
    getCameraPermission: jest.fn().mockResolvedValue('granted'),
    requestCameraPermission: jest.fn(),
    openSettings: jest.fn(),
    deletePhoto: jest.fn(),
    isDeviceCompromised: jest.fn().mockResolvedValue(false),
    setExamMode: jest.fn(),
  };
}
