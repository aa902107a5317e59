import type { PeerConnection, TracksBySource } from '../../platform/liveMedia';
import type { ApiClient } from '../../services/apiClient';
import { AppError } from '../../services/errors';
import { calculateRetryDelay } from '../../utils/backoff';

const CONNECT_TIMEOUT_MS = 20_000;
const DISCONNECT_TIMEOUT_MS = 5000;

export interface MediaLinkContext {
  api: ApiClient;
  liveClassId: string;
  createConnection(): PeerConnection;
  onChange(): void;
}

export interface MediaLinkState {
  status: 'connecting' | 'connected' | 'reconnecting';
  /** The cause of the last failure, until the link is connected again. */
  error?: unknown;
  remoteTracks: TracksBySource;
}

/** A peer connection to the media server that replaces itself, with backoff, whenever it fails. */
export abstract class MediaLink {
  state: MediaLinkState = { status: 'connecting', remoteTracks: {} };
  protected connection?: PeerConnection;
  private failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(protected readonly context: MediaLinkContext) {}

  protected abstract negotiateSession(connection: PeerConnection): Promise<void>;

  connect(): void {
    const connection = this.context.createConnection();
    this.connection = connection;
    connection.addEventListener('connectionstatechange', () => {
      if (connection === this.connection) {
        this.handleStateChange(connection);
      }
    });
    this.scheduleTimeout(connection, CONNECT_TIMEOUT_MS);
    this.negotiateSession(connection).catch(error => this.handleFailure(connection, error));
  }

  close(): void {
    const { connection } = this;
    this.connection = undefined;
    clearTimeout(this.timer);
    connection?.close();
  }

  protected updateState(changes: Partial<MediaLinkState>): void {
    this.state = { ...this.state, ...changes };
    this.context.onChange();
  }

  protected handleStateChange(connection: PeerConnection): void {
    if (connection.connectionState === 'connected') {
      clearTimeout(this.timer);
      this.failureCount = 0;
      this.updateState({ status: 'connected', error: undefined });
    } else if (connection.connectionState === 'disconnected') {
      // ICE often recovers from this state by itself.
      this.scheduleTimeout(connection, DISCONNECT_TIMEOUT_MS);
      this.updateState({ status: 'reconnecting' });
    } else if (['failed', 'closed'].includes(connection.connectionState)) {
      this.scheduleTimeout(connection, 0);
    }
  }

  protected handleFailure(connection: PeerConnection, error: unknown): void {
    if (connection !== this.connection) {
      return;
    }
    this.close();
    this.timer = setTimeout(() => this.connect(), calculateRetryDelay(this.failureCount++));
    this.updateState({ status: 'reconnecting', error, remoteTracks: {} });
  }

  private scheduleTimeout(connection: PeerConnection, timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const message = `Peer connection is not connected: state=${connection.connectionState}`;
      this.handleFailure(connection, new AppError('media_connection_failed', message));
    }, timeoutMs);
  }
}
