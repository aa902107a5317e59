import type { AnswerQueue } from '../modules/answerQueue/AnswerQueue';
import type { NotificationTray } from '../modules/notifications/NotificationTray';
import type { ApiClient } from '../services/apiClient';
import type { Session } from '../services/SessionManager';
import type { SocketClient } from '../services/socketClient';
import { createRequiredContext } from './createRequiredContext';

/** The services that live as long as one member is signed in. */
export interface MemberServices {
  api: ApiClient;
  socket: SocketClient;
  answerQueue: AnswerQueue;
  notificationTray: NotificationTray;
}

export const [MemberContext, useMemberServices] =
  createRequiredContext<MemberServices>('MemberContext');

export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export function useApi(): ApiClient {
  return useMemberServices().api;
}
