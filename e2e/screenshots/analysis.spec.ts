import type { Account } from '../support/api';
import { expectText, findField, pressButton, pressChoice, selectTab } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { submitAttempt } from '../support/doubts';
import { publishExam } from '../support/exams';
import { test } from '../support/fixtures';
import {
  captureScreen,
  captureScreenStates,
  scrollDown,
  waitUntilLoaded,
} from '../support/screenshots';

async function getParams(teacher: Account) {
  return { examId: (await teacher.get('/exams?search=Mock 6')).items[0].id };
}

captureScreenStates('analysis', { role: 'teacher', screen: 'ExamAnalysis', getParams });
captureScreenStates('question-analysis', {
  role: 'teacher',
  screen: 'QuestionAnalysis',
  getParams: async teacher => {
    const { examId } = await getParams(teacher);
    return { examId, questionId: (await teacher.get(`/exams/${examId}`)).questionIds[0] };
  },
});
captureScreenStates('progress', { role: 'student', screen: 'Progress' });

test('analysis-details', async ({ openPhone }) => {
  const teacher = await signInDemoAccount('teacher');
  const page = await openPhone(teacher, { screen: 'ExamDetail', params: await getParams(teacher) });
  await pressButton(page, /Results and analysis/);
  await pressButton(page, 'Export');
  await captureScreen(page, 'analysis-export');
  await pressButton(page, 'Close');
  await scrollDown(page, 2000);
  await captureScreen(page, 'analysis-overview-end');
  await selectTab(page, 'Ranks');
  await waitUntilLoaded(page);
  await captureScreen(page, 'analysis-ranks');
  await selectTab(page, 'Questions');
  await selectTab(page, 'Hardest first');
  await captureScreen(page, 'analysis-questions');
  await pressButton(page, /A car starts from rest/);
  await captureScreen(page, 'analysis-question');
  await pressButton(page, /Regrade this question/);
  await pressChoice(page, '25 m');
  await captureScreen(page, 'regrade-key');
  await pressButton(page, 'Preview changes');
  await expectText(page, 'Regrade now');
  await captureScreen(page, 'regrade-preview');
});

test('regrade-numeric', async ({ institute, openPhone }) => {
  const question = { type: 'numeric' as const, text: 'What is g in m/s²?', correct: ['9.8'] };
  const exam = await publishExam(institute, [question, {}], { kind: 'practice' });
  const student = await institute.createStudent('Venkatanarasimha Rajuvaripeta Subramaniam');
  await submitAttempt(student, exam, '10');
  const page = await openPhone(institute.teacher, {
    screen: 'ExamAnalysis',
    params: { examId: exam.id },
  });
  await waitUntilLoaded(page);
  await captureScreen(page, 'analysis-one-student');
  await selectTab(page, 'Questions');
  await pressButton(page, /What is g/);
  await pressButton(page, /Regrade this question/);
  await findField(page, 'Allowed margin (±)').fill('0.2');
  await captureScreen(page, 'regrade-numeric');
  await pressButton(page, 'Preview changes');
  await pressButton(page, 'Regrade now');
  await expectText(page, 'Correct the bank too?');
  await captureScreen(page, 'regrade-bank');
  await pressButton(page, 'Not now');
  await pressButton(page, /Regrade this question/);
  await selectTab(page, 'Drop');
  await pressButton(page, 'Preview changes');
  await expectText(page, 'Regrade now');
  await captureScreen(page, 'regrade-drop');
  await pressButton(page, 'Regrade now');
  await expectText(page, 'Dropped');
  await captureScreen(page, 'regrade-history');
  await pressButton(page, 'Back');
  await selectTab(page, 'Ranks');
  await pressButton(page, /Venkatanarasimha/);
  await expectText(page, 'By subject');
  await captureScreen(page, 'analysis-student-paper');
});

test('progress-home', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'));
  await expectText(page, 'Your last 6 tests');
  await waitUntilLoaded(page);
  await scrollDown(page, 2000);
  await captureScreen(page, 'progress-home');
  await pressButton(page, /Your last 6 tests/);
  await expectText(page, 'Weakest topics');
  await scrollDown(page, 600);
  await captureScreen(page, 'progress-topics');
});
