import type { ComponentType } from 'react';
import type { Schemas } from '../api/types';

export type TrackSource = Schemas['TrackSource'];
export type CameraFacing = 'user' | 'environment';
export type CallMode = 'off' | 'listening' | 'speaking';

/** MediaTrack and PeerConnection are the parts of the W3C WebRTC API that the app uses. */
export interface MediaTrack {
  readonly id: string;
  enabled: boolean;
  addEventListener(type: 'ended', listener: () => void): void;
}

export type TracksBySource = Partial<Record<TrackSource, MediaTrack>>;

export interface Transceiver {
  readonly mid: string | null;
  readonly sender: {
    readonly track: MediaTrack | null;
    replaceTrack(track: MediaTrack | null): Promise<void>;
  };
  readonly receiver: { readonly track: MediaTrack | null };
}

interface StatsReport {
  type: string;
  mid?: string;
  audioLevel?: number;
  framesEncoded?: number;
}

export interface PeerConnection {
  readonly connectionState: string;
  readonly iceGatheringState: string;
  readonly localDescription: { readonly sdp: string } | null;
  addEventListener(
    type: 'connectionstatechange' | 'icegatheringstatechange',
    listener: () => void,
  ): void;
  addTransceiver(kind: 'audio' | 'video', init: { direction: 'sendonly' }): Transceiver;
  getTransceivers(): Transceiver[];
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  getStats(): Promise<{ forEach(callback: (report: StatsReport) => void): void }>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  label: string;
  /** A thumbnail is cropped to fill its parent, and is drawn above other videos. */
  isThumbnail?: boolean;
  isMirrored?: boolean;
}

export interface LiveMediaDevice {
  /** Fills its parent with a video track. */
  VideoView: ComponentType<VideoViewProps>;
  /** Invisible. It must be mounted when the screen is captured. */
  ScreenCapturePicker: ComponentType;
  /** The connection plays the audio that it receives. */
  createPeerConnection(iceServers: Schemas['IceServer'][]): PeerConnection;
  /** Resolves to null if the user refuses. */
  captureTrack(source: TrackSource, facing: CameraFacing): Promise<MediaTrack | null>;
  releaseTrack(track: MediaTrack): void;
  openSettings(): Promise<void>;
  /** Routes audio to the speaker or headset, and keeps the class running in the background. */
  setCallMode(mode: CallMode): void;
}
