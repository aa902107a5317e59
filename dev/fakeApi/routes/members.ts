import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { matchesSearch } from '../../../src/utils/text';
import { addRecord, createPage, findRecord, type FakeServer } from '../FakeServer';
import { MEMBERS } from '../fixtures/people';

const IMPORT_RESULT: Schemas['StudentImportResult'] = {
  importedCount: 1,
  sampleRows: [
    { rowNumber: 2, name: 'Kabir Mehta', email: null, phone: '+919000001000', batchIds: [] },
  ],
  errors: [
    {
      rowNumber: 3,
      code: 'duplicate_phone',
      message: 'phone duplicates row 2',
      name: 'Sana Iqbal',
      value: '+919000001000',
      duplicateOfRowNumber: 2,
    },
  ],
  sheetNames: [''],
  sheetIndex: 0,
  sourceColumns: [
    { header: 'Student Name', example: 'Kabir Mehta' },
    { header: 'Mobile', example: '9000001000' },
    { header: 'Guardian Mobile', example: '9000002000' },
  ],
  columns: { name: 0, phone: 1 },
  hasRequiredColumns: true,
};

function isInBatch({ batchIds }: Schemas['MemberResponse'], batchId: string | null): boolean {
  return batchId ? batchIds.includes(batchId) : batchIds.length === 0;
}

export function registerMemberRoutes(server: FakeServer): void {
  const members = MEMBERS.map(member => ({ ...member }));
  const listActiveMembers = (role: Schemas['Role']) =>
    members.filter(member => member.role === role && member.status === 'active');

  server.setRoute(
    'get',
    '/members',
    ({ query: { role, status, batchId = null, withoutBatch, search = '' } }) =>
      createPage(
        members.filter(
          member =>
            (!role || member.role === role) &&
            (!status || member.status === status) &&
            (!(batchId || withoutBatch) || isInBatch(member, batchId)) &&
            matchesSearch(member.name, search),
        ),
      ),
  );
  server.setRoute('get', '/members/counts', () => ({
    studentCount: listActiveMembers('student').length,
    teacherCount: listActiveMembers('teacher').length,
    unassignedStudentCount: listActiveMembers('student').filter(student => isInBatch(student, null))
      .length,
  }));
  server.setRoute('post', '/members', ({ body }) =>
    addRecord(members, { ...findRecord(MEMBERS, 'student'), ...body, id: generateId() }),
  );
  server.setRoute('get', '/members/{id}', ({ path }) => findRecord(members, path.id));
  server.setRoute('patch', '/members/{id}', ({ path, body }) =>
    Object.assign(findRecord(members, path.id), body),
  );
  server.setRoute('post', '/members/batch-moves', ({ body }) => {
    for (const student of listActiveMembers('student')) {
      if (isInBatch(student, body.fromBatchId)) {
        student.batchIds = [body.toBatchId];
      }
    }
  });
  server.setRoute('post', '/members/imports', () => IMPORT_RESULT);
  server.setRoute('get', '/members/imports/template', () => 'Name,Email,Phone,Batch\r\n');
}
