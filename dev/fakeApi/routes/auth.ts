import { createApiError, findRecord, type FakeServer } from '../FakeServer';
import { createSession, MEMBERS } from '../fixtures/people';
import { getTimeAfter } from '../fixtures/time';

export function registerAuthRoutes(server: FakeServer): void {
  server.setRoute('post', '/auth/code', () => ({ resendAfterSeconds: 30 }));
  server.setRoute('post', '/auth/verify', ({ body }) => {
    const member = MEMBERS.find(({ email, phone }) => [email, phone].includes(body.contact));
    return member
      ? createSession(member)
      : {
          token: null,
          member: null,
          institute: null,
          memberships: [],
          serverTime: getTimeAfter(0),
        };
  });
  server.setRoute('get', '/auth/session', ({ token }) => {
    const member = MEMBERS.find(({ id }) => id === token);
    if (!member) {
      throw createApiError(401, 'invalid_token');
    }
    return createSession(member);
  });
  server.setRoute('post', '/auth/switch', ({ body }) =>
    createSession(findRecord(MEMBERS, body.memberId)),
  );
  server.setRoute('delete', '/auth/session', () => {});
}
