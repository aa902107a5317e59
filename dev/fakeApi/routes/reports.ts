import type { Schemas } from '../../../src/api/types';
import { createPage, type FakeServer } from '../FakeServer';
import { BATCH } from '../fixtures/people';

const STUDENT_ROW: Schemas['ReportRow'] = {
  id: 'student',
  memberId: 'student',
  cells: { name: 'Asha Rao', balance: '25000.00', phone: '+919000000001' },
};

export function registerReportRoutes(server: FakeServer): void {
  const report: Schemas['ReportResponse'] = {
    key: 'students',
    title: 'Students',
    rowNoun: 'student',
    emptyMessage: 'Students appear here once they are enrolled.',
    columns: [
      { key: 'name', label: 'Student', type: 'text' },
      { key: 'balance', label: 'Fee balance', type: 'money' },
      { key: 'phone', label: 'Phone', type: 'text' },
    ],
    filters: [
      {
        key: 'batch',
        label: 'Batch',
        choices: [{ value: `batch:${BATCH.id}`, label: BATCH.name }],
      },
    ],
    settings: { columns: ['name', 'balance'], filters: [], sort: 'name', descending: false },
  };

  server.setRoute('get', '/reports', () => createPage([report]));
  server.setRoute('put', '/reports/{key}/settings', ({ body }) => {
    report.settings = body;
  });
  server.setRoute('get', '/reports/{key}/rows', ({ path }) =>
    createPage(path.key === report.key ? [STUDENT_ROW] : []),
  );
  server.setRoute('get', '/reports/{key}/chart', () => ({
    title: 'Students by batch',
    type: 'number' as const,
    bars: [{ label: BATCH.name, value: '1' }],
  }));
  server.setRoute(
    'get',
    '/reports/{key}/export',
    () => 'Student,Fee balance\r\nAsha Rao,25000.00\r\n',
  );
}
