import { io } from 'socket.io-client';
import type { Schemas } from '../api/types';
import { calculateRetryDelay } from '../utils/backoff';
import { Store } from '../utils/Store';
import type { Credentials } from './backend';
import { ApiError, ConnectionError } from './errors';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

export type ClientEvents = Schemas['ClientEventPayloads'];
export type ClientEventResults = Schemas['ClientEventResults'];
export type ServerEvents = Schemas['ServerEventPayloads'];

interface SocketFailure {
  ok: false;
  status: number;
  error: Schemas['ErrorResponse'];
}

export interface SocketClient {
  readonly isConnected: Store<boolean>;
  connect(): void;
  disconnect(): void;
  /** Resolves with the server's acknowledgement. Nothing is buffered while disconnected. */
  sendEvent<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ClientEventResults[Name]>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void;
}

export function createSocketClient(baseUrl: string, credentials: Credentials): SocketClient {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    auth: sendAuth => sendAuth({ token: credentials.getToken() }),
  });
  const isConnected = new Store(false);
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleFailure({ status, error }: SocketFailure): ApiError {
    if (status === 401) {
      credentials.onUnauthorized(error.code);
    }
    return new ApiError(status, error);
  }

  // Socket.IO reconnects by itself only after a transport failure, when `active` stays true.
  function reconnectIfInactive() {
    if (!socket.active) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => socket.connect(), calculateRetryDelay(++refusalCount));
    }
  }

  socket.on('connect', () => {
    refusalCount = 0;
    isConnected.setState(true);
  });
  socket.on('disconnect', () => {
    isConnected.setState(false);
    reconnectIfInactive();
  });
  socket.on('connect_error', (error: Error & { data?: SocketFailure }) => {
    reconnectIfInactive();
    if (error.data) {
      handleFailure(error.data);
    }
  });

  return {
    isConnected,

    connect() {
      socket.connect();
    },

    disconnect() {
      socket.disconnect();
      clearTimeout(retryTimer);
    },

    async sendEvent(name, payload) {
      if (!socket.connected) {
        throw new ConnectionError('unreachable', name);
      }
      const acknowledgement = await socket
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emitWithAck(name as string, payload)
        .catch(() => Promise.reject(new ConnectionError('timeout', name)));
      if (!acknowledgement.ok) {
        throw handleFailure(acknowledgement);
      }
      return acknowledgement.data;
    },

    subscribe(name, listener) {
      socket.on(name as string, listener);
      return () => {
        socket.off(name as string, listener);
      };
    },
  };
}
