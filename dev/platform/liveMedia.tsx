import { useEffect, useRef } from 'react';
import type { LiveMediaDevice, TrackSource, VideoViewProps } from '../../src/platform/liveMedia';
import { readDeviceSetting, writeDeviceSetting } from './deviceSettings';
import { createDrawingStream, isWebcamUsed, VIDEO_STYLE } from './FaceCamera';

/** Every connection that the page has made. The media tests read their statistics. */
const peerConnections: RTCPeerConnection[] = [];
Object.assign(globalThis, { peerConnections });

function VideoView({ track, label, isThumbnail, isMirrored }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  const style = {
    ...VIDEO_STYLE,
    objectFit: isThumbnail ? 'cover' : 'contain',
    scale: isMirrored ? '-1 1' : undefined,
  } as const;

  useEffect(() => {
    video.current!.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);

  return <video ref={video} aria-label={label} autoPlay muted playsInline style={style} />;
}

function playReceivedAudio({ track }: RTCTrackEvent): void {
  if (track.kind === 'audio') {
    Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
  }
}

async function captureStream(source: TrackSource, facingMode: string): Promise<MediaStream | null> {
  if (source === 'screen') {
    return navigator.mediaDevices.getDisplayMedia({ video: { height: 720, frameRate: 5 } });
  }
  if (readDeviceSetting('camera') === 'refused') {
    return null;
  }
  if (source === 'microphone') {
    return navigator.mediaDevices.getUserMedia({ audio: true });
  }
  return (await isWebcamUsed())
    ? navigator.mediaDevices.getUserMedia({ video: { facingMode, height: 360, frameRate: 15 } })
    : createDrawingStream();
}

export const liveMedia: LiveMediaDevice = {
  VideoView,
  ScreenCapturePicker: () => null,
  releaseTrack: (track: MediaStreamTrack) => track.stop(),
  // A page cannot open the browser's settings, so this switches to the drawing, which needs none.
  openSettings: async () => writeDeviceSetting('camera', 'drawing'),
  // A page has no audio routing and no background mode.
  setCallMode: () => {},

  createPeerConnection(iceServers) {
    const connection = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    connection.addEventListener('track', playReceivedAudio);
    peerConnections.push(connection);
    return connection;
  },

  async captureTrack(source, facing) {
    try {
      return (await captureStream(source, facing))?.getTracks()[0] ?? null;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        return null;
      }
      throw error;
    }
  },
};
