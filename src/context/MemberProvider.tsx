import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { getResultKey } from '../api/attempts';
import { AnswerQueue } from '../modules/answerQueue/AnswerQueue';
import { AttemptStorage } from '../modules/answerQueue/AttemptStorage';
import { createAttemptTransport } from '../modules/answerQueue/attemptTransport';
import { NotificationTray } from '../modules/notifications/NotificationTray';
import { createApiClient } from '../services/apiClient';
import type { Credentials } from '../services/backend';
import { createPersistOptions, createQueryClient } from '../services/queryCache';
import type { Session } from '../services/SessionManager';
import { useAppServices, type AppServices } from './AppContext';
import { ConnectionProvider } from './ConnectionProvider';
import { ContentProvider } from './ContentProvider';
import { MemberContext, SessionContext } from './MemberContext';

function createMemberServices(
  { platform, backend, clock, sessionManager }: AppServices,
  session: Session,
) {
  const memberId = session.member.id;
  // A late response for this member must neither use nor end the next member's session.
  const credentials: Credentials = {
    getToken: () => (sessionManager.findSession(memberId) ?? session).token,
    onUnauthorized: errorCode => {
      if (sessionManager.findSession(memberId)) {
        sessionManager.endSession(errorCode);
      }
    },
  };
  const api = createApiClient(backend, credentials);
  const socket = backend.createSocket(credentials);
  const queryClient = createQueryClient();
  return {
    api,
    socket,
    answerQueue: new AnswerQueue({
      clock,
      storage: new AttemptStorage(platform.storage, memberId),
      transport: createAttemptTransport(api, socket, platform, result =>
        queryClient.setQueryData(getResultKey(result.attemptId), result),
      ),
    }),
    notificationTray: new NotificationTray(memberId, { ...platform, clock }),
    queryClient,
    persistOptions: createPersistOptions(platform.storage, memberId),
  };
}

/** Provides one member's services. Give it the member's id as its key. */
export function MemberProvider({ session, children }: PropsWithChildren<{ session: Session }>) {
  const appServices = useAppServices();
  const [services] = useState(() => createMemberServices(appServices, session));
  const [isQueueRestored, setIsQueueRestored] = useState(false);
  const memberId = session.member.id;

  useEffect(() => {
    services.answerQueue.restoreAttempts().finally(() => setIsQueueRestored(true));
    return () => {
      services.answerQueue.stopSending();
      services.queryClient.clear();
      // Caches are deleted with the session. Unsent answers stay for the member's next sign-in.
      if (!appServices.sessionManager.findSession(memberId)) {
        services.persistOptions.persister.removeClient();
        appServices.platform.imageCache.deleteAll();
        services.notificationTray.cancelAllNotifications();
      }
    };
  }, [appServices, memberId, services]);

  return (
    <SessionContext value={session}>
      <MemberContext value={services}>
        <PersistQueryClientProvider
          client={services.queryClient}
          persistOptions={services.persistOptions}
          onSuccess={() => services.queryClient.invalidateQueries({ refetchType: 'none' })}
        >
          <ContentProvider>
            {isQueueRestored && <ConnectionProvider>{children}</ConnectionProvider>}
          </ContentProvider>
        </PersistQueryClientProvider>
      </MemberContext>
    </SessionContext>
  );
}
