import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { MediaPlayerProps } from '../mediaPlayer';

export function MediaPlayer({ ref, ...props }: MediaPlayerProps) {
  const video = useRef<VideoRef>(null);
  // A changed source would reload the video.
  const [source] = useState({
    ...props.source,
    startPosition: Math.round(props.startSeconds * 1000),
  });

  useImperativeHandle(ref, () => ({
    startPlayback: () => video.current?.resume(),
    pausePlayback: () => video.current?.pause(),
    seekTo: positionSeconds => video.current?.seek(positionSeconds),
    enterFullScreen: () => video.current?.setFullScreen(true),
  }));

  return (
    <Video
      ref={video}
      source={source}
      rate={props.rate}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      playInBackground={props.playsInBackground}
      progressUpdateInterval={500}
      style={StyleSheet.absoluteFill}
      onLoad={({ duration }) => props.onLoad(duration)}
      onProgress={({ currentTime }) => props.onProgress(currentTime)}
      onPlaybackStateChanged={({ isPlaying }) => props.onPlayingChange(isPlaying)}
      onBuffer={({ isBuffering }) => props.onBufferingChange(isBuffering)}
      onAudioBecomingNoisy={() => video.current?.pause()}
      onEnd={props.onEnd}
      onError={props.onError}
    />
  );
}
