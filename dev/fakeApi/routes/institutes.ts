import { generateId } from '../../../src/utils/ids';
import { addRecord, createPage, findRecord, removeRecord, type FakeServer } from '../FakeServer';
import { BATCH, INSTITUTE } from '../fixtures/people';

export function registerInstituteRoutes(server: FakeServer): void {
  const subjects = [
    { id: 'subject-1', name: 'Physics' },
    { id: 'subject-2', name: 'Chemistry' },
  ];
  const classrooms = [{ id: BATCH.classroomId, name: 'Room 1', teacherIds: ['teacher'] }];
  const batches = [{ ...BATCH }];

  server.setRoute('patch', '/institutes/{id}', ({ body }) => ({ ...INSTITUTE, ...body }));
  server.setRoute('get', '/institutes/regional-choices', () => ({
    countries: [{ value: 'IN', label: 'India' }],
    currencies: [{ value: 'INR', label: 'Indian Rupee (INR)' }],
    timezones: ['Asia/Dubai', 'Asia/Kolkata'].map(value => ({ value, label: value })),
  }));

  server.setRoute('get', '/institutes/{id}/subjects', () => createPage(subjects));
  server.setRoute('post', '/institutes/{id}/subjects', ({ body }) =>
    addRecord(subjects, { id: generateId(), ...body }),
  );
  server.setRoute('patch', '/institutes/{id}/subjects/{record_id}', ({ path, body }) =>
    Object.assign(findRecord(subjects, path.record_id), body),
  );
  server.setRoute('delete', '/institutes/{id}/subjects/{record_id}', ({ path }) =>
    removeRecord(subjects, path.record_id),
  );

  server.setRoute('get', '/institutes/{id}/classrooms', () => createPage(classrooms));
  server.setRoute('post', '/institutes/{id}/classrooms', ({ body }) =>
    addRecord(classrooms, { id: generateId(), teacherIds: [], ...body }),
  );
  server.setRoute('patch', '/institutes/{id}/classrooms/{record_id}', ({ path, body }) =>
    Object.assign(findRecord(classrooms, path.record_id), body),
  );
  server.setRoute('delete', '/institutes/{id}/classrooms/{record_id}', ({ path }) =>
    removeRecord(classrooms, path.record_id),
  );

  server.setRoute('get', '/institutes/{id}/batches', () => createPage(batches));
  server.setRoute('post', '/institutes/{id}/batches', ({ body }) =>
    addRecord(batches, { ...BATCH, ...body, id: generateId(), studentCount: 0 }),
  );
  server.setRoute('patch', '/institutes/{id}/batches/{record_id}', ({ path, body }) =>
    Object.assign(findRecord(batches, path.record_id), body),
  );
  server.setRoute('delete', '/institutes/{id}/batches/{record_id}', ({ path }) =>
    removeRecord(batches, path.record_id),
  );
}
