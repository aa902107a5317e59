import { AppState } from 'react-native';
import type { AppStateMonitor } from '../appState';

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
