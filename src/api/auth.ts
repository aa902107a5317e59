import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppServices } from '../context/AppContext';
import { useApi } from '../context/MemberContext';
import { createApiClient } from '../services/apiClient';
import { hasErrorCode } from '../services/errors';
import type { Session } from '../services/SessionManager';

/** The calls that create, switch and end a session. They also work before sign-in. */
export function useAuthApi() {
  const { backend, sessionManager } = useAppServices();

  return useMemo(() => {
    const publicApi = createApiClient(backend);
    const createSessionApi = ({ token }: Session) =>
      createApiClient(backend, { getToken: () => token, onUnauthorized: () => {} });

    return {
      async requestCode(contact: string): Promise<void> {
        try {
          await publicApi.post('/auth/code', { body: { contact } });
        } catch (error) {
          // The code sent a moment ago is still valid, so the user can go on to enter it.
          if (!hasErrorCode(error, 'resend_too_soon')) {
            throw error;
          }
        }
      },

      /** Resolves to null when the contact is not enrolled at any institute. */
      async verifyCode(contact: string, code: string): Promise<Session | null> {
        const { token, member, institute, ...details } = await publicApi.post('/auth/verify', {
          body: { contact, code },
        });
        return token && member && institute ? { ...details, token, member, institute } : null;
      },

      async openMembership(session: Session, memberId: string): Promise<void> {
        await sessionManager.saveSession(
          memberId === session.member.id
            ? session
            : await createSessionApi(session).post('/auth/switch', { body: { memberId } }),
        );
      },

      async signOut(session: Session): Promise<void> {
        // Signing out must work offline: the only copy of the token is deleted either way.
        createSessionApi(session)
          .delete('/auth/session')
          .catch(() => {});
        await sessionManager.endSession();
      },
    };
  }, [backend, sessionManager]);
}

/** Refreshes the token, the member and the server time at launch and on foreground. */
export function useSessionRenewal(): void {
  const api = useApi();
  const { sessionManager } = useAppServices();
  useQuery({
    queryKey: SESSION_KEY,
    queryFn: async () => {
      const session = await api.get('/auth/session');
      if (sessionManager.findSession(session.member.id)) {
        await sessionManager.saveSession(session);
      }
      return session.serverTime;
    },
    staleTime: 5 * 60_000,
    meta: { persist: false },
  });
}

export const SESSION_KEY = ['session'];
