import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import type { Account } from './api';
import { expectText, findField, pressButton } from './controls';

/** Submits an attempt that answers the exam's first question, and returns its result screen. */
export async function submitAttempt(
  student: Account,
  exam: Schemas['ExamResponse'],
  value: string,
) {
  const { id } = await student.post('/attempts', { examId: exam.id });
  const answers = [{ questionId: exam.questionIds[0], values: [value], sequence: 1 }];
  await student.post(`/attempts/${id}/submit`, { answers });
  return { screen: 'Result', params: { attemptId: id } };
}

/** Starts on a result screen. */
export async function raiseDoubt(page: Page, text: string, { disputesKey = false } = {}) {
  await pressButton(page, 'Raise doubt: question 1');
  await findField(page, 'Your doubt').fill(text);
  if (disputesKey) {
    await page.getByRole('switch', { name: 'The answer key looks wrong' }).click();
  }
  await pressButton(page, 'Send doubt');
  await expectText(page, 'Doubt sent to your teacher');
}
