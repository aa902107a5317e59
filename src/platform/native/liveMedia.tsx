import type { ComponentType } from 'react';
import { Linking, NativeModules, Platform, StyleSheet, type ViewProps } from 'react-native';
import {
  mediaDevices,
  MediaStream,
  permissions,
  RTCPeerConnection,
  RTCView,
  ScreenCapturePickerView,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { CameraFacing, LiveMediaDevice, MediaTrack, VideoViewProps } from '../liveMedia';
import { createCallModeSetter } from './callMode';

const BroadcastPickerView: ComponentType<ViewProps> = ScreenCapturePickerView;
// RTCView shows the first video track of a stream, so each track has a stream of its own.
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

/** Owns the streams of its received tracks, and avoids the calls that crash Android once closed. */
class NativePeerConnection extends RTCPeerConnection {
  private isClosed = false;
  private readonly receivedStreams: MediaStream[] = [];

  async setRemoteDescription(description: { type: string; sdp: string }): Promise<void> {
    this.assertOpen();
    await super.setRemoteDescription(description);
    this.assertOpen();
    for (const { track } of this.getReceivers()) {
      if (track?.kind === 'video') {
        const stream = new MediaStream([track]);
        streamsByTrack.set(track, stream);
        this.receivedStreams.push(stream);
      }
    }
  }

  close(): void {
    this.isClosed = true;
    // Closing disposes the tracks, after which a stream that holds one cannot be released.
    this.receivedStreams.splice(0).forEach(stream => stream.release(false));
    super.close();
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error('The peer connection is closed');
    }
  }
}

function VideoView({ track, label, isThumbnail, isMirrored }: VideoViewProps) {
  return (
    <RTCView
      accessible
      accessibilityLabel={label}
      streamURL={streamsByTrack.get(track)?.toURL()}
      mirror={isMirrored}
      objectFit={isThumbnail ? 'cover' : 'contain'}
      zOrder={isThumbnail ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}

function ScreenCapturePicker() {
  return Platform.OS === 'ios' ? <BroadcastPickerView style={styles.hidden} /> : null;
}

async function captureScreen(): Promise<MediaStream | null> {
  try {
    const stream = await mediaDevices.getDisplayMedia({ android: { resolutionScale: 0.75 } });
    // The stream now listens for the broadcast extension, which only the user can start.
    if (Platform.OS === 'ios') {
      // `show` requires a view tag but ignores it, and opens the picker that was mounted last.
      NativeModules.ScreenCapturePickerViewManager.show(0);
    }
    return stream;
  } catch (error) {
    if ((error as Error).message === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}

async function captureDevice(name: 'camera' | 'microphone', facingMode: CameraFacing) {
  if (!(await permissions.request({ name }))) {
    return null;
  }
  return mediaDevices.getUserMedia(
    name === 'camera'
      ? { video: { facingMode, width: 960, height: 540, frameRate: 24 } }
      : { audio: true },
  );
}

export function createLiveMediaDevice(): LiveMediaDevice {
  return {
    VideoView,
    ScreenCapturePicker,
    setCallMode: createCallModeSetter(),
    openSettings: () => Linking.openSettings(),
    createPeerConnection: iceServers =>
      new NativePeerConnection({ iceServers, bundlePolicy: 'max-bundle' }),

    async captureTrack(source, facing) {
      const stream = await (source === 'screen' ? captureScreen() : captureDevice(source, facing));
      const track = stream?.getTracks()[0];
      if (!stream || !track) {
        return null;
      }
      streamsByTrack.set(track, stream);
      return track;
    },

    // stop() only disables the track. Releasing its stream frees the camera or microphone.
    releaseTrack(track: MediaStreamTrack) {
      track.stop();
      streamsByTrack.get(track)?.release();
    },
  };
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 0, height: 0, opacity: 0 },
});
