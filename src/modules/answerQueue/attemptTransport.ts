import type { Schemas } from '../../api/types';
import type { PlatformAdapters } from '../../platform';
import type { ApiClient } from '../../services/apiClient';
import { ConnectionError } from '../../services/errors';
import type { SocketClient } from '../../services/socketClient';
import { uploadImage } from '../../services/uploadImage';
import type { PendingEvent } from './proctorEvents';

// An answer given during an upload waits for it, and must still arrive within the grace period.
const PHOTO_UPLOAD_TIMEOUT_MS = 8000;

export interface AttemptTransport {
  sendEvent(attemptId: string, event: PendingEvent): Promise<Schemas['AttemptState']>;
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

export function createAttemptTransport(
  api: ApiClient,
  socket: SocketClient,
  platform: PlatformAdapters,
  onResult: (result: Schemas['AttemptResult']) => void,
): AttemptTransport {
  return {
    async sendEvent(attemptId, { id, type, at, sequence, photo }) {
      const image =
        photo && (await uploadImage(api, platform.files, photo, PHOTO_UPLOAD_TIMEOUT_MS));
      const body = { id, type, at, sequence, imageUrl: image?.url };
      const state = await fallBackToHttp(
        socket.sendEvent('proctor:event', { attemptId, ...body }),
        () => api.post('/attempts/{id}/proctor-events', { path: { id: attemptId }, body }),
      );
      if (photo) {
        platform.proctoring.deletePhoto(photo);
      }
      return state;
    },

    saveAnswers(attemptId, answers) {
      const sendOverHttp = () =>
        api.put('/attempts/{id}/answers', { path: { id: attemptId }, body: { answers } });
      const [answer] = answers;
      return answer && answers.length === 1
        ? fallBackToHttp(socket.sendEvent('answer:save', { attemptId, ...answer }), sendOverHttp)
        : sendOverHttp();
    },

    async submitAttempt(id, body) {
      const response = await api.post('/attempts/{id}/submit', { path: { id }, body });
      if (response.result) {
        onResult(response.result);
      }
      return response;
    },
  };
}
