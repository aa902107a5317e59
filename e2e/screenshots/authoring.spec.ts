import type { Account } from '../support/api';
import { expectText, pressButton, selectTab } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { captureScreen, captureScreenStates, scrollDown } from '../support/screenshots';

async function fetchDraftExam(teacher: Account) {
  return (await teacher.get('/exams?status=draft')).items[0];
}

captureScreenStates('question-bank', { role: 'teacher', tab: 'QuestionBank' });
captureScreenStates('exam-list', { role: 'teacher', tab: 'Exams' });
captureScreenStates('exam-detail', {
  role: 'teacher',
  screen: 'ExamDetail',
  getParams: async teacher => ({ examId: (await fetchDraftExam(teacher)).id }),
});
captureScreenStates('exam-preview', {
  role: 'teacher',
  screen: 'ExamPreview',
  getParams: async teacher => {
    const { title, questionIds } = await fetchDraftExam(teacher);
    return { title, paper: { questionIds } };
  },
});

test('question-editor', async ({ openPhone }) => {
  const teacher = await signInDemoAccount('teacher');
  const [question] = (await teacher.get('/questions?search=highest point')).items;
  const page = await openPhone(teacher, { screen: 'QuestionEditor', params: { question } });
  await expectText(page, 'Physics');
  await captureScreen(page, 'question-editor-top');
  await scrollDown(page);
  await captureScreen(page, 'question-editor-options');

  await selectTab(page, 'Number');
  await pressButton(page, 'Save question');
  await expectText(page, 'Every question needs a correct answer.');
  await scrollDown(page);
  await captureScreen(page, 'question-editor-error');

  await pressButton(page, 'Back');
  await captureScreen(page, 'question-editor-discard');
});

test('exam-builder', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('teacher'), { screen: 'ExamBuilder' });
  await pressButton(page, 'Save draft');
  await captureScreen(page, 'exam-builder-error');
  await pressButton(page, 'Batches: Choose');
  await captureScreen(page, 'exam-builder-batches');
  await pressButton(page, 'Done');

  await pressButton(page, 'Questions: Choose');
  await selectTab(page, 'Physics');
  await pressButton(page, 'Select all 20');
  await expectText(page, '20 selected');
  await captureScreen(page, 'exam-builder-picker');
  await pressButton(page, 'Done');
  await scrollDown(page, 2000);
  await captureScreen(page, 'exam-builder-schedule');
});
