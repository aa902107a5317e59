import type { Schemas } from '../../api/types';
import type { PeerConnection, TracksBySource } from '../../platform/liveMedia';
import { MediaLink, type MediaLinkContext } from './MediaLink';
import { createLocalSdp } from './negotiation';

/** Receives one feed. */
export class Subscriber extends MediaLink {
  constructor(
    context: MediaLinkContext,
    readonly request: Schemas['SubscriptionCreate'],
  ) {
    super(context);
  }

  protected async negotiateSession(connection: PeerConnection): Promise<void> {
    const { api, liveClassId: id } = this.context;
    const offer = await api.post('/live-classes/{id}/subscriptions', {
      path: { id },
      body: this.request,
    });
    await connection.setRemoteDescription({ type: 'offer', sdp: offer.sdp });

    const remoteTracks: TracksBySource = {};
    for (const { mid, receiver } of connection.getTransceivers()) {
      const source = offer.sourcesByMid[mid ?? ''];
      if (source && receiver.track) {
        remoteTracks[source] = receiver.track;
      }
    }
    this.updateState({ remoteTracks });

    await api.put('/live-classes/{id}/subscriptions/{connection_id}/answer', {
      path: { id, connection_id: offer.id },
      body: { sdp: await createLocalSdp(connection) },
    });
  }
}
