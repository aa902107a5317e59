import { useEffect } from 'react';
import type { AppStateStatus } from 'react-native';
import { usePlatform } from '../context/AppContext';
import { useLatest } from './useLatest';

export function useAppStateListener(listener: (state: AppStateStatus) => void): void {
  const { appState } = usePlatform();
  const latestListener = useLatest(listener);
  useEffect(
    () => appState.subscribe(state => latestListener.current(state)),
    [appState, latestListener],
  );
}
