import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Schemas } from '../../../../api/types';
import type { MediaPlayerHandle, MediaPlayerProps } from '../../../../platform/mediaPlayer';
import { clampNumber } from '../../../../utils/numbers';

const END_TOLERANCE_SECONDS = 1;

function isAtEnd(positionSeconds: number, durationSeconds: number): boolean {
  return durationSeconds > 0 && positionSeconds >= durationSeconds - END_TOLERANCE_SECONDS;
}

/** The state and commands of a player that starts from `lastPositionSeconds`. */
export function usePlayback(
  content: Pick<Schemas['ContentSummary'], 'kind' | 'durationSeconds'>,
  lastPositionSeconds: number,
) {
  const navigation = useNavigation();
  const player = useRef<MediaPlayerHandle>(null);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [isPlaying, setIsPlaying] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);
  const [rate, setRate] = useState(1);
  const [durationSeconds, setDurationSeconds] = useState(content.durationSeconds ?? 0);
  const [positionSeconds, setPositionSeconds] = useState(
    isAtEnd(lastPositionSeconds, durationSeconds) ? 0 : lastPositionSeconds,
  );

  useEffect(
    () => navigation.addListener('blur', () => player.current?.pausePlayback()),
    [navigation],
  );

  function seekTo(targetSeconds: number) {
    const clampedSeconds = clampNumber(targetSeconds, 0, durationSeconds || Infinity);
    setPositionSeconds(clampedSeconds);
    player.current?.seekTo(clampedSeconds);
  }

  function togglePlayback() {
    if (isPlaying) {
      player.current?.pausePlayback();
      return;
    }
    if (isAtEnd(positionSeconds, durationSeconds)) {
      seekTo(0);
    }
    player.current?.startPlayback();
  }

  const playerProps: Omit<MediaPlayerProps, 'source'> = {
    ref: player,
    rate,
    startSeconds: positionSeconds,
    playsInBackground: content.kind === 'audio',
    onLoad: loadedSeconds => {
      setStatus('ready');
      // A recording without an index has no known duration.
      setDurationSeconds(Number.isFinite(loadedSeconds) ? Math.max(loadedSeconds, 0) : 0);
    },
    onProgress: currentSeconds => setPositionSeconds(Math.max(currentSeconds, 0)),
    onPlayingChange: setIsPlaying,
    onBufferingChange: setIsBuffering,
    onEnd: () => {
      setIsPlaying(false);
      setPositionSeconds(durationSeconds);
    },
    onError: () => {
      setIsPlaying(false);
      setStatus('failed');
    },
  };

  return {
    playerProps,
    status,
    isPlaying,
    isBuffering,
    rate,
    durationSeconds,
    positionSeconds,
    setRate,
    seekTo,
    togglePlayback,
    enterFullScreen: () => player.current?.enterFullScreen(),
    retryPlayback: () => setStatus('loading'),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
