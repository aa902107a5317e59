import { View } from 'react-native';
import type {
  MediaTrack,
  PeerConnection,
  TrackSource,
  Transceiver,
  VideoViewProps,
} from '../platform/liveMedia';

export class FakeTrack implements MediaTrack {
  enabled = true;
  /** Call it as the system does when it stops the capture. */
  emitEnded = () => {};

  constructor(readonly id: string) {}

  addEventListener(_type: 'ended', listener: () => void) {
    this.emitEnded = listener;
  }
}

/** Connects as soon as it has both descriptions. */
class FakePeerConnection implements PeerConnection {
  connectionState = 'new';
  iceGatheringState = 'complete';
  localDescription: { sdp: string } | null = null;
  screenFrameCount = 0;
  private hasRemoteDescription = false;
  private readonly transceivers: Transceiver[] = [];
  private readonly listeners: Array<() => void> = [];

  setConnectionState(state: string) {
    this.connectionState = state;
    this.listeners.forEach(listener => listener());
  }

  addEventListener(_type: string, listener: () => void) {
    this.listeners.push(listener);
  }

  addTransceiver() {
    const mid = String(this.transceivers.length);
    const sender = {
      track: null as MediaTrack | null,
      async replaceTrack(track: MediaTrack | null) {
        sender.track = track;
      },
    };
    const transceiver = { mid, sender, receiver: { track: new FakeTrack(`remote-${mid}`) } };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers() {
    return this.transceivers;
  }

  async setLocalDescription() {
    this.localDescription = { sdp: 'local' };
    this.connectIfNegotiated();
  }

  async setRemoteDescription({ type }: { type: string }) {
    while (type === 'offer' && this.transceivers.length < 3) {
      this.addTransceiver();
    }
    this.hasRemoteDescription = true;
    this.connectIfNegotiated();
  }

  async getStats() {
    return [
      { type: 'media-source', audioLevel: 0.25 },
      { type: 'outbound-rtp', mid: '2', framesEncoded: this.screenFrameCount },
    ];
  }

  close() {
    this.connectionState = 'closed';
  }

  private connectIfNegotiated() {
    if (this.localDescription && this.hasRemoteDescription && this.connectionState === 'new') {
      this.setConnectionState('connected');
    }
  }
}

export function createTestLiveMedia() {
  const connections: FakePeerConnection[] = [];
  return {
    listOpenConnections: () => connections.filter(item => item.connectionState !== 'closed'),
    VideoView: ({ label, track }: VideoViewProps) => <View aria-label={label} testID={track.id} />,
    ScreenCapturePicker: () => null,
    createPeerConnection() {
      const connection = new FakePeerConnection();
      connections.push(connection);
      return connection;
    },
    captureTrack: jest.fn(
      async (source: TrackSource): Promise<MediaTrack | null> => new FakeTrack(source),
    ),
    releaseTrack: jest.fn(),
    openSettings: jest.fn(),
    setCallMode: jest.fn(),
  };
}
