import { useEffect, useImperativeHandle, useRef, useState, type CSSProperties } from 'react';
import type { FileSource } from '../../src/platform/mediaFiles';
import type { MediaPlayerProps } from '../../src/platform/mediaPlayer';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** A video element cannot send headers, so the preview fetches the whole file first. */
async function fetchObjectUrl({ uri, headers }: FileSource): Promise<string> {
  return URL.createObjectURL(await (await fetch(uri, { headers })).blob());
}

export function MediaPlayer({ ref, ...props }: MediaPlayerProps) {
  const video = useRef<HTMLVideoElement>(null!);
  const [initialProps] = useState(props);
  const [objectUrl, setObjectUrl] = useState<string>();

  useEffect(() => {
    fetchObjectUrl(initialProps.source).then(setObjectUrl, initialProps.onError);
  }, [initialProps]);

  useEffect(() => {
    video.current.defaultPlaybackRate = props.rate;
    video.current.playbackRate = props.rate;
  }, [props.rate]);

  useImperativeHandle(ref, () => ({
    // play() rejects when a pause interrupts it. Real failures raise the error event.
    startPlayback: () => video.current.play().catch(() => {}),
    pausePlayback: () => video.current.pause(),
    seekTo: positionSeconds => (video.current.currentTime = positionSeconds),
    enterFullScreen: () => video.current.requestFullscreen(),
  }));

  return (
    <video
      ref={video}
      src={objectUrl && `${objectUrl}#t=${initialProps.startSeconds}`}
      autoPlay
      style={VIDEO_STYLE}
      onLoadedMetadata={event => props.onLoad(event.currentTarget.duration)}
      onTimeUpdate={event => props.onProgress(event.currentTarget.currentTime)}
      onPlay={() => props.onPlayingChange(true)}
      onPause={() => props.onPlayingChange(false)}
      onWaiting={() => props.onBufferingChange(true)}
      onCanPlay={() => props.onBufferingChange(false)}
      onEnded={props.onEnd}
      onError={props.onError}
    />
  );
}
