import type { Ref } from 'react';
import type { FileSource } from './mediaFiles';

export interface MediaPlayerHandle {
  startPlayback(): void;
  pausePlayback(): void;
  seekTo(positionSeconds: number): void;
  /** Full screen has the system's controls. */
  enterFullScreen(): void;
}

/** The player fills its parent, has no controls, and starts playing when it has loaded. */
export interface MediaPlayerProps {
  ref: Ref<MediaPlayerHandle>;
  /** Read once, at mount. */
  source: FileSource;
  /** Read once, at mount. */
  startSeconds: number;
  rate: number;
  playsInBackground: boolean;
  onLoad(durationSeconds: number): void;
  onProgress(positionSeconds: number): void;
  /** Also reports changes that the system made, such as a pause for a call. */
  onPlayingChange(isPlaying: boolean): void;
  onBufferingChange(isBuffering: boolean): void;
  onEnd(): void;
  onError(): void;
}
