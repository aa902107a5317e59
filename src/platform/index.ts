import type { ComponentType } from 'react';
import type { AppStateMonitor } from './appState';
import type { BootClock } from './bootClock';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileAccess } from './files';
import type { ImageCache } from './imageCache';
import type { ImagePicker } from './imagePicker';
import type { MediaFiles } from './mediaFiles';
import type { MediaPlayerProps } from './mediaPlayer';
import type { LiveMediaDevice } from './liveMedia';
import type { NetworkMonitor } from './network';
import type { ProctoringDevice } from './proctoring';
import type { Notifier } from './notifier';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { TextRecognizer } from './textRecognizer';

/** The device capabilities. Each entry point passes its own implementations to App. */
export interface PlatformAdapters {
  appState: AppStateMonitor;
  bootClock: BootClock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileAccess;
  hideSplashScreen(): Promise<void>;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  mediaFiles: MediaFiles;
  MediaPlayer: ComponentType<MediaPlayerProps>;
  liveMedia: LiveMediaDevice;
  network: NetworkMonitor;
  proctoring: ProctoringDevice;
  notifier: Notifier;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  supportsNativeAnimation: boolean;
  textRecognizer: TextRecognizer;
}
