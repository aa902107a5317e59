import type { Schemas } from '../../api/types';
import type { LiveMediaDevice } from '../../platform/liveMedia';
import type { ApiClient } from '../../services/apiClient';
import type { SocketClient } from '../../services/socketClient';
import { Store } from '../../utils/Store';
import { ClassPresence } from './ClassPresence';
import { TRACK_SOURCES, type LocalMedia } from './LocalMedia';
import type { MediaLinkContext, MediaLinkState } from './MediaLink';
import { Publisher } from './Publisher';
import { Subscriber } from './Subscriber';

interface Options {
  api: ApiClient;
  socket: SocketClient;
  device: LiveMediaDevice;
  localMedia: LocalMedia;
  liveClassId: string;
  memberId: string;
  isHost: boolean;
}

/** One member's session in a class. It opens and closes media links to match the server's room. */
export class ClassSession {
  readonly presence: ClassPresence;
  readonly localMedia: LocalMedia;
  readonly isHost: boolean;
  readonly isAudioOnly = new Store(false);
  /** The link that carries the host's media: outgoing for the host, and incoming for others. */
  readonly hostLink = new Store<MediaLinkState | undefined>(undefined);
  private readonly subscribersByFeedId = new Map<string, Subscriber>();
  private readonly linkContext: MediaLinkContext;
  private publisher?: Publisher;

  constructor(private readonly options: Options) {
    const { api, socket, device, liveClassId } = options;
    this.localMedia = options.localMedia;
    this.isHost = options.isHost;
    this.presence = new ClassPresence(socket, liveClassId);
    this.linkContext = {
      api,
      liveClassId,
      createConnection: () => device.createPeerConnection(this.presence.iceServers),
      onChange: () => this.updateHostLink(),
    };
  }

  /** Returns the function that leaves. */
  joinClass(): () => void {
    const getRoom = () => this.presence.state.getState().room;
    const cleanups = [
      this.presence.state.subscribe(() => this.reconcileLinks(getRoom())),
      this.isAudioOnly.subscribe(() => this.reconcileLinks(getRoom())),
      this.localMedia.state.subscribe(() => this.reconcilePublisher(getRoom())),
      this.presence.joinClass(),
    ];
    return () => {
      cleanups.forEach(cleanup => cleanup());
      this.reconcileLinks(undefined);
    };
  }

  canSpeak(room: Schemas['RoomState'] | undefined): boolean {
    const { memberId } = this.options;
    return this.isHost || Boolean(room?.speakers.some(speaker => speaker.memberId === memberId));
  }

  /** The screen frames sent on the current connection, or undefined if they cannot be counted. */
  async countScreenFrames(): Promise<number | undefined> {
    return this.publisher?.countEncodedFrames('screen').catch(() => undefined);
  }

  private reconcileLinks(room: Schemas['RoomState'] | undefined): void {
    const isConnecting = this.presence.state.getState().phase === 'connecting';
    if (!isConnecting && !(room && this.canSpeak(room))) {
      this.localMedia.stopAllSources();
    }
    this.reconcilePublisher(room);
    this.publisher?.verifyAnnouncement(room?.feeds ?? []);
    this.reconcileSubscribers(room?.relaysMedia ? room.feeds : []);
    this.updateHostLink();
  }

  private reconcilePublisher(room: Schemas['RoomState'] | undefined): void {
    const { tracks } = this.localMedia.state.getState();
    const activeMode = tracks.microphone ? 'speaking' : 'listening';
    this.options.device.setCallMode(room ? activeMode : 'off');

    if (!room?.relaysMedia || !this.canSpeak(room)) {
      this.publisher?.close();
      this.publisher = undefined;
    } else if (!this.publisher && (this.isHost || tracks.microphone)) {
      this.publisher = new Publisher(
        this.linkContext,
        this.isHost ? TRACK_SOURCES : ['microphone'],
      );
      this.publisher.connect();
    }
    this.publisher?.setTracks(tracks);
  }

  private reconcileSubscribers(feeds: Schemas['Feed'][]): void {
    const requests = feeds
      .filter(feed => feed.memberId !== this.options.memberId)
      .map(feed => ({ feedId: feed.id, isAudioOnly: feed.isHost && this.isAudioOnly.getState() }));

    for (const [feedId, subscriber] of this.subscribersByFeedId) {
      const request = requests.find(candidate => candidate.feedId === feedId);
      if (!request || request.isAudioOnly !== subscriber.request.isAudioOnly) {
        subscriber.close();
        this.subscribersByFeedId.delete(feedId);
      }
    }
    for (const request of requests.filter(({ feedId }) => !this.subscribersByFeedId.has(feedId))) {
      const subscriber = new Subscriber(this.linkContext, request);
      this.subscribersByFeedId.set(request.feedId, subscriber);
      subscriber.connect();
    }
  }

  private updateHostLink(): void {
    const hostFeed = this.presence.state.getState().room?.feeds.find(feed => feed.isHost);
    const link = this.isHost
      ? this.publisher
      : hostFeed && this.subscribersByFeedId.get(hostFeed.id);
    this.hostLink.setState(link?.state);
  }
}
