import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { matchesSearch } from '../../../src/utils/text';
import { addRecord, createPage, findRecord, removeRecord, type FakeServer } from '../FakeServer';
import { createExam, createStudentQuestions } from '../fixtures/exams';
import { getTimeAfter } from '../fixtures/time';

type Exam = Schemas['ExamResponse'];

function convertBody({
  marksOverride,
  negativeOverride,
  ...fields
}: Schemas['ExamUpdate']): Partial<Exam> {
  return {
    ...fields,
    marksOverride: marksOverride ? Number(marksOverride) : null,
    negativeOverride: negativeOverride ? Number(negativeOverride) : null,
  };
}

function describeRelease({ releasedAt, closesAt }: Exam): Schemas['ReleaseStatus'] {
  return { releasedAt, expectedAt: closesAt, canReleaseNow: false };
}

export function registerExamRoutes(server: FakeServer): void {
  const exams = [
    createExam(),
    createExam({ id: 'exam-2', title: 'Optics revision', status: 'draft' }),
  ];
  const updateExam = (id: string, changes: Partial<Exam>) =>
    Object.assign(findRecord(exams, id), changes);

  server.setRoute('get', '/exams', ({ query: { status, search = '' } }) =>
    createPage(
      exams.filter(
        exam => (!status || exam.status === status) && matchesSearch(exam.title, search),
      ),
    ),
  );
  server.setRoute('post', '/exams', ({ body }) =>
    addRecord(exams, createExam({ ...convertBody(body), id: generateId(), status: 'draft' })),
  );
  server.setRoute('post', '/exams/preview', () => ({
    questions: createStudentQuestions(),
    maxScore: 12,
  }));
  server.setRoute('get', '/exams/{id}', ({ path }) => findRecord(exams, path.id));
  server.setRoute('patch', '/exams/{id}', ({ path, body }) =>
    updateExam(path.id, convertBody(body)),
  );
  server.setRoute('delete', '/exams/{id}', ({ path }) => removeRecord(exams, path.id));
  server.setRoute('post', '/exams/{id}/publish', ({ path }) =>
    updateExam(path.id, { status: 'open' }),
  );
  server.setRoute('post', '/exams/{id}/withdraw', ({ path }) =>
    updateExam(path.id, { status: 'draft' }),
  );
  server.setRoute('get', '/exams/{id}/release', ({ path }) =>
    describeRelease(findRecord(exams, path.id)),
  );
  server.setRoute('post', '/exams/{id}/release', ({ path }) =>
    describeRelease(updateExam(path.id, { releasedAt: getTimeAfter(0) })),
  );
}
