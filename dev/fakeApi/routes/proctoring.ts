import type { Schemas } from '../../../src/api/types';
import { createPage, type FakeServer } from '../FakeServer';
import { FILES_BY_KIND } from '../fixtures/content';
import { createAttempt, createExam } from '../fixtures/exams';
import { getTimeAfter } from '../fixtures/time';

type MonitorRow = Schemas['MonitorRow'];

export function createMonitorRow(name: string, fields: Partial<MonitorRow> = {}): MonitorRow {
  return {
    memberId: name,
    name,
    attemptId: `attempt of ${name}`,
    status: 'in_progress',
    answeredCount: 1,
    deadline: getTimeAfter(30),
    lockedAt: null,
    score: null,
    readmitCount: 0,
    flags: {},
    identity: null,
    isOnline: true,
    lastSeenAt: getTimeAfter(0),
    ...fields,
  };
}

function createProctorReport(student: MonitorRow): Schemas['ProctorReport'] {
  return {
    exam: createExam({ proctored: true }),
    isReleased: false,
    questionCount: 3,
    student,
    selfieUrl: FILES_BY_KIND.image.url,
    referencePhotoUrl: null,
    events: [{ id: 'event-1', type: 'app_background', at: getTimeAfter(-1), imageUrl: null }],
    readmissions: [],
  };
}

export function registerProctoringRoutes(server: FakeServer): void {
  const writingRow = createMonitorRow('Asha Rao');
  const rows = [
    writingRow,
    createMonitorRow('Dev Patel', { attemptId: null, status: 'not_started', deadline: null }),
    createMonitorRow('Kabir Mehta', {
      status: 'locked',
      lockedAt: getTimeAfter(-1),
      flags: { app_background: 3 },
    }),
  ];
  const findRow = (attemptId: string) =>
    rows.find(row => row.attemptId === attemptId) ?? writingRow;

  server.setRoute('get', '/exams/{id}/monitor', () => createPage(rows));
  server.setRoute('get', '/exams/{id}/monitor/summary', () => ({
    writingCount: 1,
    lockedCount: 1,
  }));
  server.setEventHandler('monitor:join', ({ examId }) => ({ examId }));
  server.setRoute('get', '/attempts/{id}/proctor-report', ({ path }) =>
    createProctorReport(findRow(path.id)),
  );
  server.setRoute('put', '/attempts/{id}/identity', ({ path, body }) =>
    createProctorReport(Object.assign(findRow(path.id), { identity: body.verdict })),
  );
  server.setRoute('post', '/attempts/{id}/readmit', ({ path }) => {
    Object.assign(findRow(path.id), { status: 'in_progress', lockedAt: null });
    return createAttempt({ id: path.id, readmitCount: 1 });
  });
  server.addTimerCallback(() => {
    writingRow.answeredCount = (writingRow.answeredCount % 3) + 1;
    server.emitEvent('monitor:update', {
      examId: 'exam-1',
      rows: [{ ...writingRow }],
      answeredCounts: {},
    });
  });
}
