import type { Schemas } from '../../api/types';
import type { ApiClient } from '../../services/apiClient';
import { ConnectionError } from '../../services/errors';
import type { SocketClient } from '../../services/socketClient';

export interface AttemptTransport {
  /** With no answers, this only fetches the attempt's state. */
  saveAnswers(attemptId: string, answers: Schemas['AnswerInput'][]): Promise<Schemas['SaveResult']>;
  submitAttempt(attemptId: string, body: Schemas['SubmitRequest']): Promise<Schemas['SaveResult']>;
}

/** HTTP still works on a network that blocks or silently drops WebSockets. */
function fallBackToHttp<Result>(
  socketResult: Promise<Result>,
  sendOverHttp: () => Promise<Result>,
) {
  return socketResult.catch(error =>
    error instanceof ConnectionError ? sendOverHttp() : Promise.reject(error),
  );
}

export function createAttemptTransport(api: ApiClient, socket: SocketClient): AttemptTransport {
  return {
    saveAnswers(attemptId, answers) {
      const sendOverHttp = () =>
        api.put('/attempts/{id}/answers', { path: { id: attemptId }, body: { answers } });
      const [answer] = answers;
      return answer && answers.length === 1
        ? fallBackToHttp(socket.sendEvent('answer:save', { attemptId, ...answer }), sendOverHttp)
        : sendOverHttp();
    },

    submitAttempt: (id, body) => api.post('/attempts/{id}/submit', { path: { id }, body }),
  };
}
