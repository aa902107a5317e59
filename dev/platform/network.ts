import type { NetworkMonitor } from '../../src/platform/network';

export const network: NetworkMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    addEventListener('online', () => listener(true), { signal: subscription.signal });
    addEventListener('offline', () => listener(false), { signal: subscription.signal });
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};
