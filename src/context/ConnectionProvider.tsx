import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { useSessionRenewal } from '../api/auth';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { usePlatform } from './AppContext';
import { ConnectionContext } from './ConnectionContext';
import { useMemberServices } from './MemberContext';

const UNREACHABLE_DELAY_MS = 5000;

/** Keeps the socket connected, and resynchronises after any gap in which events were missed. */
export function ConnectionProvider({ children }: PropsWithChildren) {
  const { network } = usePlatform();
  const { socket, answerQueue } = useMemberServices();
  const queryClient = useQueryClient();
  const [hasNetwork, setHasNetwork] = useState(true);
  const [isSocketDown, setIsSocketDown] = useState(false);
  const isUnreachable = useDebouncedValue(isSocketDown, UNREACHABLE_DELAY_MS) && isSocketDown;
  const hasConnectedBefore = useRef(false);

  useSessionRenewal();
  useEffect(() => network.subscribe(setHasNetwork), [network]);

  useEffect(() => {
    setIsSocketDown(!socket.isConnected.getState());
    return socket.isConnected.subscribe(() => {
      const isConnected = socket.isConnected.getState();
      setIsSocketDown(!isConnected);
      if (isConnected) {
        const isReconnection = hasConnectedBefore.current;
        hasConnectedBefore.current = true;
        answerQueue.synchronizeAttempts();
        queryClient.invalidateQueries(
          { predicate: query => isReconnection || query.state.status === 'error' },
          { cancelRefetch: false },
        );
      }
    });
  }, [answerQueue, queryClient, socket]);

  useEffect(() => {
    onlineManager.setOnline(hasNetwork);
    if (!hasNetwork) {
      return undefined;
    }
    socket.connect();
    answerQueue.synchronizeAttempts();
    return () => socket.disconnect();
  }, [answerQueue, hasNetwork, socket]);

  useAppStateListener(state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      answerQueue.synchronizeAttempts();
    } else {
      answerQueue.flushDelayedSubmits();
    }
  });
  useSocketEvent('attempt:locked', () => answerQueue.synchronizeAttempts());
  useSocketEvent('attempt:readmitted', () => {
    answerQueue.synchronizeAttempts();
    queryClient.invalidateQueries();
  });
  useSocketEvent('exam:deadline-changed', () => answerQueue.synchronizeAttempts());

  const networkStatus = isUnreachable ? 'unreachable' : 'online';
  return (
    <ConnectionContext value={hasNetwork ? networkStatus : 'offline'}>{children}</ConnectionContext>
  );
}
