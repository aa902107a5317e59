import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../../context/AppContext';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import type { CameraPermission } from '../../../platform/proctoring';

export function useCameraPermission() {
  const { proctoring } = usePlatform();
  const [permission, setPermission] = useState<CameraPermission>();
  const refreshPermission = useCallback(
    () => proctoring.getCameraPermission().then(setPermission),
    [proctoring],
  );

  useEffect(() => {
    refreshPermission();
  }, [refreshPermission]);
  useAppStateListener(refreshPermission);

  /** Asks for the camera, or opens Settings when the system no longer asks. */
  async function allowCamera() {
    await (permission === 'blocked'
      ? proctoring.openSettings()
      : proctoring.requestCameraPermission());
    await refreshPermission();
  }

  return { permission, allowCamera };
}
