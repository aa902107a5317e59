import type { Schemas } from '../../../src/api/types';
import { createPage, type FakeServer } from '../FakeServer';
import { createExam } from '../fixtures/exams';
import { getTimeAfter, WEEK_MINUTES } from '../fixtures/time';

export function createPlannedExam(
  fields: Partial<Schemas['PlannedExam']> = {},
): Schemas['PlannedExam'] {
  return { ...createExam(), hasOverlap: false, ...fields };
}

export function registerPlannerRoutes(server: FakeServer): void {
  const sendAt = getTimeAfter(-90);
  const recipient = { examId: 'exam-1', memberId: 'student', memberName: 'Asha Rao', sendAt };
  const alerts: Schemas['AlertResponse'][] = [
    { ...recipient, id: 'alert-1', channel: 'email', status: 'sent' },
    { ...recipient, id: 'alert-2', channel: 'sms', status: 'failed' },
  ];

  server.setRoute('get', '/exams/planner', () => createPage([createPlannedExam()]));
  server.setRoute('post', '/exams/overlaps', () => createPage([]));
  server.setRoute('get', '/exams/{id}/duplicate', () =>
    createExam({
      title: 'Physics unit test (copy)',
      opensAt: getTimeAfter(WEEK_MINUTES),
      closesAt: getTimeAfter(WEEK_MINUTES + 180),
    }),
  );
  server.setRoute('get', '/exams/{id}/alerts', ({ query: { status } }) =>
    createPage(alerts.filter(alert => !status || alert.status === status)),
  );
  server.setRoute('get', '/exams/{id}/alerts/summary', () => ({
    sendAt,
    queuedCount: 0,
    sentCount: 1,
    failedCount: 1,
  }));
}
