import { useEffect, useReducer } from 'react';
import { useAppServices } from '../context/AppContext';

/** The server's time in milliseconds. The component renders again every `intervalMs`. */
export function useServerNow(intervalMs = 15_000): number {
  const { clock } = useAppServices();
  const [, forceRender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.getNow();
}
