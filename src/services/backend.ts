import { createHttpTransport, type HttpTransport } from './httpTransport';
import { createSocketClient, type SocketClient } from './socketClient';

export interface Credentials {
  getToken(): string;
  /** Called with the error code when the server refuses the token. */
  onUnauthorized(code: string): void;
}

/** The connection to the server. Each entry point passes one to App. */
export interface Backend {
  baseUrl: string;
  sendRequest: HttpTransport;
  createSocket(credentials: Credentials): SocketClient;
}

export function createBackend(baseUrl: string): Backend {
  return {
    baseUrl,
    sendRequest: createHttpTransport(baseUrl),
    createSocket: credentials => createSocketClient(baseUrl, credentials),
  };
}
