import { createPage, type FakeServer } from '../FakeServer';
import { createAnalysis, REGRADE_EFFECT } from '../fixtures/analysis';
import { BATCH } from '../fixtures/people';
import { getTimeAfter, WEEK_MINUTES } from '../fixtures/time';

export function registerAnalysisRoutes(server: FakeServer): void {
  server.setRoute('get', '/exams/{id}/analysis', () => createAnalysis());
  server.setRoute('get', '/exams/{id}/analysis/export', () => 'Number,Key\r\n1,A\r\n');
  server.setRoute('get', '/exams/{id}/ranks', () =>
    createPage([
      {
        attemptId: 'attempt-1',
        memberId: 'student',
        studentName: 'Asha Rao',
        batchName: BATCH.name,
        rank: 4,
        score: 3,
      },
    ]),
  );
  server.setRoute('get', '/exams/{id}/ranks/export', () => 'Student,Rank\r\nAsha Rao,4\r\n');

  server.setRoute('get', '/exams/{id}/regrades', () => createPage([]));
  server.setRoute('post', '/exams/{id}/regrades/preview', () => REGRADE_EFFECT);
  server.setRoute('post', '/exams/{id}/regrades', ({ body }) => ({
    ...REGRADE_EFFECT,
    canCorrectBank: body.action === 'correct_key',
  }));

  server.setRoute('get', '/progress/scores', () => ({
    points: [50, 64, 72].map((score, index) => ({
      attemptId: `attempt-${index + 1}`,
      examTitle: `Mock ${index + 1}`,
      startedAt: getTimeAfter((index - 3) * WEEK_MINUTES),
      score,
      maxScore: 100,
    })),
  }));
  server.setRoute('get', '/progress/accuracy', () => ({
    subjects: [{ subjectName: 'Physics', correctCount: 30, answeredCount: 40, accuracy: 0.75 }],
    weakestTopics: [
      {
        subjectName: 'Physics',
        topic: 'Optics',
        correctCount: 2,
        answeredCount: 8,
        accuracy: 0.25,
      },
    ],
  }));
}
