import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { PlatformAdapters } from '../../src/platform';
import { appState } from './appState';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';
import { mediaFiles } from './mediaFiles';
import { MediaPlayer } from './MediaPlayer';
import { liveMedia } from './liveMedia';
import { network } from './network';
import { proctoring } from './proctoring';
import { notifier } from './notifier';
import { secureStorage } from './secureStorage';
import { textRecognizer } from './textRecognizer';

export const browserPlatform: PlatformAdapters = {
  appState,
  bootClock: { getElapsedMs: () => performance.timeOrigin + performance.now() },
  DateTimePicker,
  files,
  hideSplashScreen: async () => {},
  imageCache,
  imagePicker,
  mediaFiles,
  MediaPlayer,
  liveMedia,
  network,
  proctoring,
  notifier,
  secureStorage,
  storage: createAsyncStorage('chalkline'),
  supportsNativeAnimation: false,
  textRecognizer,
};
