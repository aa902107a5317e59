import { expect, type Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import type { Account } from './api';
import { confirmDialog, expectText, pressButton, selectTab } from './controls';
import type { Institute } from './institute';

export function getTimeAfter(seconds: number): string {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

/** Publishes an open exam. By default a question is single choice, +4/−1, with the key "Red". */
export async function publishExam(
  { teacher, subjectId, batchId }: Institute,
  questions: Partial<Schemas['QuestionCreate']>[],
  fields: Partial<Schemas['ExamCreate']> = {},
): Promise<Schemas['ExamResponse']> {
  const options = ['Red', 'Green', 'Blue', 'Black'].map(text => ({ id: text, text }));
  const defaults = { subjectId, type: 'single', options, correct: ['Red'], marks: 4, negative: 1 };
  const questionIds = [];
  for (const [index, question] of questions.entries()) {
    const body = { ...defaults, text: `Colour question ${index + 1}`, ...question };
    questionIds.push((await teacher.post('/questions', body)).id);
  }
  const exam = await teacher.post('/exams', {
    title: 'Unit test',
    batchIds: [batchId],
    questionIds,
    opensAt: getTimeAfter(-60),
    closesAt: getTimeAfter(3 * 3600),
    durationMin: 60,
    ...fields,
  });
  return teacher.post(`/exams/${exam.id}/publish`);
}

export async function fetchLatestAttempt(
  student: Account,
  examId: string,
): Promise<Schemas['AttemptResponse']> {
  const { attempts } = await student.get(`/exams/assigned/${examId}`);
  return student.get(`/attempts/${attempts[0].id}`);
}

/** Starts in the exam builder, with its form filled in. */
export async function saveAndPublishExam(page: Page) {
  await pressButton(page, 'Save draft');
  await pressButton(page, 'Publish test');
  await confirmDialog(page, 'Publish');
  await expectText(page, 'Test published');
}

export async function startExam(page: Page, title = 'Unit test') {
  await selectTab(page, 'Tests');
  await pressButton(page, `Start: ${title}`);
  await pressButton(page, 'Start test');
  await expect(page.getByRole('timer')).toBeVisible();
}

export async function submitExam(page: Page) {
  await pressButton(page, 'All questions');
  await pressButton(page, 'Submit test');
  await confirmDialog(page, 'Submit');
}
