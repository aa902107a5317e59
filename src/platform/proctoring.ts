import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './files';

/** `blocked`: the system no longer asks, so only its Settings app can grant the permission. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface FaceCapture {
  faceCount: number;
  /** A small JPEG. The caller deletes it with `deletePhoto`. */
  photo: LocalFile;
}

export interface FaceCameraHandle {
  captureFaces(): Promise<FaceCapture>;
}

export interface FaceCameraProps {
  ref: Ref<FaceCameraHandle>;
}

export interface ProctoringDevice {
  /** Fills its parent with the front camera's preview. */
  FaceCamera: ComponentType<FaceCameraProps>;
  getCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<void>;
  openSettings(): Promise<void>;
  deletePhoto(photo: LocalFile): Promise<void>;
  /** True on a rooted, jailbroken or emulated device. */
  isDeviceCompromised(): Promise<boolean>;
  /** Blocks screenshots and keeps the screen awake. */
  setExamMode(isEnabled: boolean): Promise<void>;
}
