import { useEffect, useRef } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import type { FaceCameraHandle, FaceCapture } from '../../../platform/proctoring';

/**
 * Returns the ref for a FaceCamera, and captures from it every `intervalMs`. `onCapture` receives
 * undefined when a capture fails, and is responsible for deleting the photo.
 */
export function useFaceChecks(intervalMs: number, onCapture: (capture?: FaceCapture) => void) {
  const camera = useRef<FaceCameraHandle>(null);
  const latestOnCapture = useLatest(onCapture);

  useEffect(() => {
    let isCapturing = false;
    const timer = setInterval(async () => {
      if (camera.current && !isCapturing) {
        isCapturing = true;
        latestOnCapture.current(await camera.current.captureFaces().catch(() => undefined));
        isCapturing = false;
      }
    }, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, latestOnCapture]);

  return camera;
}
