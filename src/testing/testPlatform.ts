import type { AppStateStatus } from 'react-native';
import type { PlatformAdapters } from '../platform';
import type { KeyValueStorage } from '../platform/storage';
import { Store } from '../utils/Store';
import { createTestLiveMedia } from './testLiveMedia';
import { createTestProctoring } from './testProctoring';
import { createTestNotifier } from './testNotifier';
import { createFakeMediaFiles, createFakeMediaPlayer } from './fakeMedia';

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}

/** A monitor whose `setState` notifies the app. */
function createMonitor<State>(initialState: State) {
  const store = new Store(initialState);
  return {
    subscribe: (listener: (state: State) => void) =>
      store.subscribe(() => listener(store.getState())),
    setState: (state: State) => store.setState(state),
  };
}

export function createTestPlatform() {
  const secrets = createMemoryStorage();
  return {
    appState: createMonitor<AppStateStatus>('active'),
    // Fake timers advance performance.now(), and jest.setSystemTime() does not affect it.
    bootClock: { getElapsedMs: () => performance.now() },
    DateTimePicker: jest.fn(() => null),
    files: { pickDocument: jest.fn(), appendToForm: jest.fn(), shareTextFile: jest.fn() },
    hideSplashScreen: jest.fn(),
    imageCache: { getLocalUri: jest.fn(async url => `file://${url}`), deleteAll: jest.fn() },
    imagePicker: { pickImage: jest.fn() },
    mediaFiles: createFakeMediaFiles(),
    MediaPlayer: createFakeMediaPlayer(),
    liveMedia: createTestLiveMedia(),
    network: createMonitor(true),
    proctoring: createTestProctoring(),
    notifier: createTestNotifier(),
    secureStorage: {
      readSecret: () => secrets.getItem('secret'),
      writeSecret: secret => secrets.setItem('secret', secret),
      deleteSecret: () => secrets.removeItem('secret'),
    },
    storage: createMemoryStorage(),
    supportsNativeAnimation: false,
    textRecognizer: { recognizeText: jest.fn() },
  } satisfies PlatformAdapters;
}
