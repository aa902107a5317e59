import { createContext, useContext } from 'react';

/** `offline`: the phone has no network. `unreachable`: it has one, but the server is silent. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

export const ConnectionContext = createContext<ConnectionStatus>('online');

export function useConnectionStatus(): ConnectionStatus {
  return useContext(ConnectionContext);
}
