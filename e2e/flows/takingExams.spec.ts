import type { Page } from '@playwright/test';
import {
  confirmDialog,
  expectText,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { fetchLatestAttempt, getTimeAfter, publishExam, startExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { relaunchOffline } from '../support/network';

const SHUFFLED_QUESTION_COUNT = 10;

async function readQuestionOrder(page: Page) {
  const texts = [];
  for (let number = 1; number <= SHUFFLED_QUESTION_COUNT; number++) {
    await expectText(page, `Question ${number} of ${SHUFFLED_QUESTION_COUNT}`);
    texts.push(await page.getByTestId('question-card').innerText());
    if (number < SHUFFLED_QUESTION_COUNT) {
      await pressButton(page, 'Next');
    }
  }
  return texts;
}

test('acceptance 2: each student has their own order, which survives reopening', async ({
  institute,
  openPhone,
}) => {
  await publishExam(institute, Array(SHUFFLED_QUESTION_COUNT).fill({}), { shuffleQuestions: true });
  const student = await institute.createStudent();
  const firstPage = await openPhone(student);
  const secondPage = await openPhone(await institute.createStudent('Dev Patel'));
  await startExam(firstPage);
  await startExam(secondPage);

  const firstOrder = await readQuestionOrder(firstPage);
  expect(await readQuestionOrder(secondPage)).not.toEqual(firstOrder);

  // A new phone has no stored paper, so this order comes from the server.
  const reopenedPage = await openPhone(student);
  await selectTab(reopenedPage, 'Tests');
  await pressButton(reopenedPage, 'Resume: Unit test');
  expect(await readQuestionOrder(reopenedPage)).toEqual(firstOrder);
});

test('acceptance 3: two of three correct options score 2 of 3 marks', async ({
  institute,
  openPhone,
}) => {
  await publishExam(
    institute,
    [{ type: 'multi', correct: ['Red', 'Green', 'Blue'], marks: 3, partial: true }],
    { kind: 'practice' },
  );
  const page = await openPhone(await institute.createStudent());
  await startExam(page);

  await pressChoice(page, 'Red');
  await pressChoice(page, 'Blue');
  await pressButton(page, 'Finish');
  await confirmDialog(page, 'Submit');

  await expectText(page, '2 / 3');
  await expectText(page, 'Partial · +2 of 3');
});

test('acceptance 4: at zero the attempt is submitted and the result appears', async ({
  institute,
  openPhone,
}) => {
  const exam = await publishExam(institute, [{}]);
  const page = await openPhone(await institute.createStudent());
  await startExam(page);
  await pressChoice(page, 'Red');
  await expectText(page, 'All answers saved');

  await institute.teacher.patch(`/exams/${exam.id}`, { closesAt: getTimeAfter(6) });

  await expect(page.getByRole('timer')).toHaveText(/^0:0\d$/);
  await expectText(page, '4 / 4');
});

test('acceptance 6: two answers given offline reach the server on reconnect', async ({
  institute,
  openPhone,
}) => {
  const exam = await publishExam(institute, [{}, {}]);
  const student = await institute.createStudent();
  const page = await openPhone(student);
  await startExam(page);

  await page.context().setOffline(true);
  await pressChoice(page, 'Red');
  await pressButton(page, 'Next');
  await pressChoice(page, 'Blue');
  await expectText(page, 'Offline · 2 to send');
  await page.context().setOffline(false);

  await expectText(page, 'All answers saved');
  const { answers } = await fetchLatestAttempt(student, exam.id);
  expect(exam.questionIds.map(id => answers[id])).toEqual([['Red'], ['Blue']]);
});

test('an answer given offline survives the app being killed', async ({ institute, openPhone }) => {
  const exam = await publishExam(institute, [{}]);
  const student = await institute.createStudent();
  const page = await openPhone(student);
  await startExam(page);
  await relaunchOffline(page);
  await pressChoice(page, 'Green');
  await expectText(page, 'Offline · 1 to send');

  const reconnect = await relaunchOffline(page);
  await expect(page.getByRole('radio', { name: 'Green' })).toBeChecked();
  await reconnect();

  await expectText(page, 'All answers saved');
  expect(Object.values((await fetchLatestAttempt(student, exam.id)).answers)).toEqual([['Green']]);
});
