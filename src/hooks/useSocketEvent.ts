import { useEffect } from 'react';
import { useMemberServices } from '../context/MemberContext';
import type { ServerEvents } from '../services/socketClient';
import { useLatest } from './useLatest';

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): void {
  const { socket } = useMemberServices();
  const latestListener = useLatest(listener);
  useEffect(
    () => socket.subscribe(name, payload => latestListener.current(payload)),
    [socket, name, latestListener],
  );
}
