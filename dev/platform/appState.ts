import type { AppStateMonitor } from '../../src/platform/appState';

/** The preview's panel and the end-to-end tests dispatch this event with a state as its detail. */
export const APP_STATE_EVENT = 'chalkline:app-state';

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = new AbortController();
    document.addEventListener(
      'visibilitychange',
      () => listener(document.hidden ? 'background' : 'active'),
      { signal: subscription.signal },
    );
    addEventListener(APP_STATE_EVENT, event => listener((event as CustomEvent).detail), {
      signal: subscription.signal,
    });
    return () => subscription.abort();
  },
};
