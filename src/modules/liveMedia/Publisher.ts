import type { Schemas } from '../../api/types';
import type { PeerConnection, TracksBySource, TrackSource } from '../../platform/liveMedia';
import { hasErrorCode } from '../../services/errors';
import { RetryLoop } from '../../utils/RetryLoop';
import { MediaLink, type MediaLinkContext } from './MediaLink';
import { createLocalSdp } from './negotiation';

/** Sends this phone's tracks. Each source has a transceiver, so a change needs no new offer. */
export class Publisher extends MediaLink {
  private feedId = '';
  private tracks: TracksBySource = {};
  private announcedTracks?: TracksBySource;
  private readonly announcements = new RetryLoop(
    () => this.connection?.connectionState === 'connected' && this.tracks !== this.announcedTracks,
    () => this.announceTracks(),
  );

  constructor(
    context: MediaLinkContext,
    private readonly sources: TrackSource[],
  ) {
    super(context);
  }

  setTracks(tracks: TracksBySource): void {
    this.tracks = tracks;
    this.announcements.run();
  }

  /** Announces the feed again if the room lacks it, which reveals whether it was revoked. */
  verifyAnnouncement(feeds: Schemas['Feed'][]): void {
    if (!feeds.some(feed => feed.id === this.feedId)) {
      this.announcedTracks = undefined;
      this.announcements.run();
    }
  }

  /** The frames of `source` that this connection has encoded. Undefined unless it is connected. */
  async countEncodedFrames(source: TrackSource): Promise<number | undefined> {
    const { connection } = this;
    if (connection?.connectionState !== 'connected') {
      return undefined;
    }
    const mid = connection.getTransceivers()[this.sources.indexOf(source)]?.mid;
    const reports = await connection.getStats();
    let frameCount = 0;
    reports.forEach(report => {
      if (report.type === 'outbound-rtp' && report.mid === mid) {
        frameCount += report.framesEncoded ?? 0;
      }
    });
    return frameCount;
  }

  protected async negotiateSession(connection: PeerConnection): Promise<void> {
    const { api, liveClassId: id } = this.context;
    for (const source of this.sources) {
      const kind = source === 'microphone' ? 'audio' : 'video';
      connection.addTransceiver(kind, { direction: 'sendonly' });
    }
    const answer = await api.post('/live-classes/{id}/feeds', {
      path: { id },
      body: { sdp: await createLocalSdp(connection) },
    });
    this.feedId = answer.id;
    this.announcedTracks = undefined;
    await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });
  }

  protected handleStateChange(connection: PeerConnection): void {
    super.handleStateChange(connection);
    this.announcements.run();
  }

  private async announceTracks(): Promise<void> {
    const { connection, tracks } = this;
    const { api, liveClassId: id } = this.context;
    const transceivers = connection?.getTransceivers() ?? [];
    for (const [index, source] of this.sources.entries()) {
      await transceivers[index]?.sender.replaceTrack(tracks[source] ?? null);
    }
    try {
      await api.put('/live-classes/{id}/feeds/{connection_id}', {
        path: { id, connection_id: this.feedId },
        body: {
          isMicrophoneOn: Boolean(tracks.microphone),
          isCameraOn: Boolean(tracks.camera),
          isSharingScreen: Boolean(tracks.screen),
        },
      });
      this.announcedTracks = tracks;
    } catch (error) {
      if (connection && hasErrorCode(error, 'not_found')) {
        this.handleFailure(connection, undefined);
      }
      throw error;
    }
  }
}
