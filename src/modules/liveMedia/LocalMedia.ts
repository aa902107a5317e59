import type {
  CameraFacing,
  LiveMediaDevice,
  TracksBySource,
  TrackSource,
} from '../../platform/liveMedia';
import { Store } from '../../utils/Store';

/** In the order that the server expects in a host's offer. */
export const TRACK_SOURCES: TrackSource[] = ['microphone', 'camera', 'screen'];

export type CaptureFailure = 'refused' | 'unavailable';

export interface LocalMediaState {
  tracks: TracksBySource;
  failures: Partial<Record<TrackSource, CaptureFailure>>;
  facing: CameraFacing;
}

/** This phone's microphone, camera and screen. A source that is off is released, not disabled. */
export class LocalMedia {
  readonly state = new Store<LocalMediaState>({ tracks: {}, failures: {}, facing: 'user' });
  private readonly requestedSources = new Set<TrackSource>();

  constructor(private readonly device: LiveMediaDevice) {}

  async startSource(source: TrackSource): Promise<void> {
    if (this.requestedSources.has(source)) {
      return;
    }
    this.requestedSources.add(source);
    try {
      const track = await this.device.captureTrack(source, this.state.getState().facing);
      if (!track) {
        this.stopSource(source, 'refused');
      } else if (!this.requestedSources.has(source) || this.state.getState().tracks[source]) {
        // The source was stopped while the system's dialog was open.
        this.device.releaseTrack(track);
      } else {
        track.addEventListener('ended', () => this.stopSource(source));
        this.updateSource(source, track);
      }
    } catch {
      this.stopSource(source, 'unavailable');
    }
  }

  stopSource(source: TrackSource, failure?: CaptureFailure): void {
    if (!this.requestedSources.delete(source)) {
      return;
    }
    const track = this.state.getState().tracks[source];
    this.updateSource(source, undefined, failure);
    if (track) {
      this.device.releaseTrack(track);
    }
  }

  stopAllSources(): void {
    TRACK_SOURCES.forEach(source => this.stopSource(source));
  }

  async toggleSource(source: TrackSource): Promise<void> {
    return this.state.getState().tracks[source]
      ? this.stopSource(source)
      : this.startSource(source);
  }

  /** Most phones cannot open two cameras at once, so this releases one before it opens the other. */
  flipCamera(): Promise<void> {
    this.stopSource('camera');
    const state = this.state.getState();
    this.state.setState({ ...state, facing: state.facing === 'user' ? 'environment' : 'user' });
    return this.startSource('camera');
  }

  private updateSource(
    source: TrackSource,
    track: TracksBySource[TrackSource],
    failure?: CaptureFailure,
  ): void {
    const { tracks, failures, facing } = this.state.getState();
    this.state.setState({
      tracks: { ...tracks, [source]: track },
      failures: { ...failures, [source]: failure },
      facing,
    });
  }
}
