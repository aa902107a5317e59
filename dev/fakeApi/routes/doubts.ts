import type { Schemas } from '../../../src/api/types';
import { generateId } from '../../../src/utils/ids';
import { addRecord, createApiError, createPage, findRecord, type FakeServer } from '../FakeServer';
import { createStaffQuestion } from '../fixtures/analysis';
import { createContent, FILES_BY_KIND } from '../fixtures/content';
import { createDoubt, createDoubtAnswer } from '../fixtures/doubts';
import { createQuestions } from '../fixtures/exams';

type Doubt = Schemas['DoubtResponse'];

function describeTarget({ questionId, contentId }: Schemas['DoubtCreate']): Partial<Doubt> {
  if (questionId) {
    const { text } = findRecord(createQuestions(), questionId);
    return { targetId: questionId, questionText: text };
  }
  const noQuestion = { questionId: null, questionText: null, attemptId: null, examId: null };
  return { ...noQuestion, targetId: contentId ?? '', sourceTitle: createContent().title };
}

export function registerDoubtRoutes(server: FakeServer): void {
  const doubts = [createDoubt()];
  const answers: Schemas['DoubtAnswerResponse'][] = [];

  function listDoubts(status?: Doubt['status'] | null, targetId?: string | null) {
    return doubts.filter(
      doubt =>
        doubt.status === (status ?? doubt.status) &&
        doubt.targetId === (targetId ?? doubt.targetId),
    );
  }

  function listGroups(status: Doubt['status']): Schemas['DoubtGroup'][] {
    return listDoubts(status)
      .filter(doubt => doubt === listDoubts(status, doubt.targetId)[0])
      .map(latest => ({
        ...latest,
        doubtCount: listDoubts(status, latest.targetId).length,
        keyDisputeCount: listDoubts(status, latest.targetId).filter(doubt => doubt.disputesKey)
          .length,
        latestText: latest.text,
        latestStudentName: latest.studentName,
        latestAt: latest.createdAt,
      }));
  }

  function storeAnswer(fields: Partial<Schemas['DoubtAnswerResponse']>) {
    const answer = addRecord(answers, createDoubtAnswer({ ...fields, id: generateId() }));
    for (const doubt of listDoubts('open', answer.targetId)) {
      Object.assign(doubt, { status: 'answered', answerId: answer.id, answer });
    }
    server.emitEvent('doubt:answered', { ...answer, answerId: answer.id });
    return answer;
  }

  server.setRoute('get', '/doubts', ({ query }) =>
    createPage(listDoubts(query.status, query.targetId)),
  );
  server.setRoute('get', '/doubts/{id}', ({ path }) => findRecord(doubts, path.id));
  server.setRoute('post', '/doubts', ({ body }) =>
    addRecord(
      doubts,
      createDoubt({
        ...body,
        ...describeTarget(body),
        id: generateId(),
        createdAt: new Date().toISOString(),
      }),
    ),
  );
  server.setRoute('get', '/doubts/summary', () => ({
    openCount: listDoubts('open').length,
    answeredCount: listDoubts('answered').length,
    openQuestionCount: listGroups('open').filter(group => group.questionId).length,
    openContentCount: listGroups('open').filter(group => group.contentId).length,
  }));
  server.setRoute('get', '/doubts/groups', ({ query }) =>
    createPage(listGroups(query.status ?? 'open')),
  );
  server.setRoute('get', '/doubts/groups/{id}', ({ path }) => {
    const [doubt] = listDoubts(null, path.id);
    if (!doubt) {
      throw createApiError(404, 'not_found');
    }
    const questions = createQuestions().filter(question => question.id === path.id);
    const openDoubts = listDoubts('open', path.id);
    return {
      ...doubt,
      openCount: openDoubts.length,
      openStudentCount: new Set(openDoubts.map(({ memberId }) => memberId)).size,
      answeredCount: listDoubts('answered', path.id).length,
      copies: questions.map(question => ({
        examId: 'exam-1',
        examTitle: doubt.sourceTitle,
        shufflesOptions: true,
        question: createStaffQuestion(question),
      })),
    };
  });
  server.setRoute('get', '/doubts/answers', ({ query }) =>
    createPage(answers.filter(answer => answer.targetId === query.targetId)),
  );
  server.setRoute('post', '/doubts/answers', ({ body }) => {
    const mediaKind = body.mediaUrl === FILES_BY_KIND.video.url ? 'video' : 'image';
    return storeAnswer({
      ...body,
      targetId: body.questionId ?? body.contentId ?? '',
      mediaKind: body.mediaUrl ? mediaKind : null,
    });
  });
  server.setRoute('post', '/doubts/recordings', () => FILES_BY_KIND.video);

  // The timer answers the doubts that were raised in the preview. The fixture stays open for staff.
  server.addTimerCallback(() => {
    const doubt = listDoubts('open').find(({ id }) => id !== createDoubt().id);
    if (doubt) {
      const { targetId, questionId, contentId } = doubt;
      storeAnswer({ targetId, questionId, contentId, text: 'Let’s go through this in class.' });
    }
  });
}
