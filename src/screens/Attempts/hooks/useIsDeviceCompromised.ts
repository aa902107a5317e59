import { useEffect, useState } from 'react';
import { usePlatform } from '../../../context/AppContext';

/** Whether the device is rooted, jailbroken or emulated. Undefined while the check runs. */
export function useIsDeviceCompromised(): boolean | undefined {
  const { proctoring } = usePlatform();
  const [isCompromised, setIsCompromised] = useState<boolean>();
  useEffect(() => {
    proctoring.isDeviceCompromised().then(setIsCompromised);
  }, [proctoring]);
  return isCompromised;
}
