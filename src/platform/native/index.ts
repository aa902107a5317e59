import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import BootSplash from 'react-native-bootsplash';
import type { PlatformAdapters } from '..';
import { appState } from './appState';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { imageCache } from './imageCache';
import { imagePicker } from './imagePicker';
import { mediaFiles } from './mediaFiles';
import { MediaPlayer } from './MediaPlayer';
import { createLiveMediaDevice } from './liveMedia';
import { createNetworkMonitor } from './network';
import { proctoring } from './proctoring';
import { createNotifier } from './notifier';
import { secureStorage } from './secureStorage';
import { textRecognizer } from './textRecognizer';
import NativeBootClock from './specs/NativeBootClock';

export function createNativePlatform(apiUrl: string): PlatformAdapters {
  return {
    appState,
    bootClock: NativeBootClock,
    DateTimePicker,
    files,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    imageCache,
    imagePicker,
    mediaFiles,
    MediaPlayer,
    liveMedia: createLiveMediaDevice(),
    network: createNetworkMonitor(apiUrl),
    proctoring,
    notifier: createNotifier(),
    secureStorage,
    storage: createAsyncStorage('chalkline'),
    supportsNativeAnimation: true,
    textRecognizer,
  };
}
