import type { AppStateStatus } from 'react-native';

export interface AppStateMonitor {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: AppStateStatus) => void): () => void;
}
