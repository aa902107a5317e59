import type { Schemas } from '../../../src/api/types';
import { MAX_BACKGROUND_COUNT } from '../../../src/modules/answerQueue/proctorEvents';
import { createPage, findRecord, type FakeServer } from '../FakeServer';
import { createAssignedExam, createAttempt, createResult } from '../fixtures/exams';
import { DAY_MINUTES, getTimeAfter } from '../fixtures/time';

/** Serves one attempt. A test passes its own record to read or change what the server holds. */
export function registerAttemptRoutes(server: FakeServer, attempt = createAttempt()): void {
  const examsByTab = {
    upcoming: createAssignedExam({
      id: 'exam-3',
      title: 'Mock 8',
      status: 'scheduled',
      opensAt: getTimeAfter(2 * DAY_MINUTES),
      closesAt: getTimeAfter(3 * DAY_MINUTES),
    }),
    available: createAssignedExam(attempt.exam),
    completed: createAssignedExam({
      id: 'exam-4',
      title: 'Mock 6',
      status: 'closed',
      opensAt: getTimeAfter(-3 * DAY_MINUTES),
      closesAt: getTimeAfter(-2 * DAY_MINUTES),
    }),
  };
  const readAttempt = () => ({ ...attempt, serverTime: getTimeAfter(0) });

  function saveAnswers(answers: Schemas['AnswerInput'][] = []): Schemas['SaveResult'] {
    for (const {
      questionId,
      values,
      sequence,
      timeSpentMs = 0,
      markedForReview = false,
    } of answers) {
      attempt.answers[questionId] = values;
      attempt.answerDetails[questionId] = { sequence, timeSpentMs, markedForReview };
    }
    return { ...readAttempt(), rejectedSequences: [] };
  }

  function recordEvent({ type }: Schemas['ProctorEventInput']): Schemas['AttemptState'] {
    attempt.backgroundCount += type === 'app_background' ? 1 : 0;
    return readAttempt();
  }

  // In the preview, a teacher readmits the student shortly after the phone locks itself.
  server.addTimerCallback(() => {
    if (attempt.status === 'locked') {
      Object.assign(attempt, { status: 'in_progress', backgroundCount: 0 });
      server.emitEvent('attempt:readmitted', { attemptId: attempt.id });
    } else if (attempt.backgroundCount >= MAX_BACKGROUND_COUNT) {
      attempt.status = 'locked';
      server.emitEvent('attempt:locked', { attemptId: attempt.id });
    }
  });

  server.setEventHandler('proctor:event', recordEvent);
  server.setRoute('post', '/attempts/{id}/proctor-events', ({ body }) => recordEvent(body));
  server.setRoute('get', '/exams/assigned', ({ query }) =>
    createPage([examsByTab[query.tab ?? 'available']]),
  );
  server.setRoute('get', '/exams/assigned/{id}', ({ path }) =>
    findRecord(Object.values(examsByTab), path.id),
  );
  server.setRoute('post', '/attempts', readAttempt);
  server.setRoute('get', '/attempts/{id}', readAttempt);
  server.setRoute('put', '/attempts/{id}/answers', ({ body }) => saveAnswers(body.answers));
  server.setEventHandler('answer:save', answer => saveAnswers([answer]));
  server.setRoute('post', '/attempts/{id}/submit', ({ body }) => {
    if (!body.expiredDeadline || Date.parse(body.expiredDeadline) >= Date.parse(attempt.deadline)) {
      attempt.status = 'graded';
    }
    const result = attempt.status === 'graded' ? createResult() : null;
    return { ...saveAnswers(body.answers), result };
  });
  server.setRoute('get', '/attempts/{id}/result', () => createResult());
}
