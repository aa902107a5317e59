import { generateId } from '../../../src/utils/ids';
import { addRecord, createPage, findRecord, type FakeServer } from '../FakeServer';
import { BATCH } from '../fixtures/people';

export function registerInstituteRoutes(server: FakeServer): void {
  const subjects = [
    { id: 'subject-1', name: 'Physics' },
    { id: 'subject-2', name: 'Chemistry' },
  ];
  const classrooms = [{ id: BATCH.classroomId, name: 'Room 1', teacherIds: ['teacher'] }];
  const batches = [{ ...BATCH }];

  server.setRoute('get', '/institutes/{id}/subjects', () => createPage(subjects));
  server.setRoute('post', '/institutes/{id}/subjects', ({ body }) =>
    addRecord(subjects, { id: generateId(), ...body }),
  );
  server.setRoute('get', '/institutes/{id}/classrooms', () => createPage(classrooms));
  server.setRoute('get', '/institutes/{id}/batches', () => createPage(batches));
  server.setRoute('patch', '/institutes/{id}/batches/{record_id}', ({ path, body }) =>
    Object.assign(findRecord(batches, path.record_id), body),
  );
}
