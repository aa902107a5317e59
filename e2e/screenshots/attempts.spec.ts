import type { Account } from '../support/api';
import {
  confirmDialog,
  expectText,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { publishExam, startExam, submitExam } from '../support/exams';
import { test } from '../support/fixtures';
import {
  captureLoadFailure,
  captureScreen,
  captureScreenStates,
  waitUntilLoaded,
} from '../support/screenshots';

async function findReleasedAttempt(student: Account) {
  const { items } = await student.get('/exams/assigned?tab=completed');
  return { attemptId: items.find(exam => exam.status === 'closed').attempts[0].id };
}

captureScreenStates('student-home', { role: 'student', tab: 'StudentHome' });
captureScreenStates('tests', { role: 'student', tab: 'StudentExams' });
captureScreenStates('result', {
  role: 'student',
  screen: 'Result',
  getParams: findReleasedAttempt,
});
captureScreenStates('exam-start', {
  role: 'student',
  screen: 'ExamStart',
  getParams: async student => ({ examId: (await student.get('/exams/assigned')).items[0].id }),
});

test('tests-tabs', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'));
  await selectTab(page, 'Tests');
  for (const tab of ['Upcoming', 'Completed']) {
    await selectTab(page, tab);
    await waitUntilLoaded(page);
    await captureScreen(page, `tests-${tab.toLowerCase()}`);
  }
});

test('result-solution', async ({ openPhone }) => {
  const student = await signInDemoAccount('student');
  const page = await openPhone(student, {
    screen: 'Result',
    params: await findReleasedAttempt(student),
  });
  await selectTab(page, /^Wrong/);
  await page.getByRole('button', { name: 'See solution' }).first().click();
  await captureScreen(page, 'result-solution');
});

test('player-load-failure', async ({ openPhone }) => {
  const student = await signInDemoAccount('student');
  const route = { screen: 'ExamPlayer', params: await findReleasedAttempt(student) };
  await captureLoadFailure('player', prepare => openPhone(student, { ...route, prepare }));
});

test('player', async ({ institute, openPhone }) => {
  await publishExam(institute, [
    { type: 'multi', text: 'Which of these are primary colours of light?' },
    {
      type: 'numeric',
      text: '25 सेमी फोकस दूरी वाले अवतल लेंस की क्षमता डायोप्टर में ज्ञात कीजिए।',
      correct: ['-4'],
    },
    ...Array(178).fill({}),
  ]);
  const page = await openPhone(await institute.createStudent());
  await startExam(page);
  await pressChoice(page, 'Red');
  await pressChoice(page, 'Blue');
  await captureScreen(page, 'player-choice');

  await page.context().setOffline(true);
  for (const name of ['Next', 'Minus', '4', 'Mark for review']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'player-numeric-offline');

  for (const name of ['Next', 'Next', 'Mark for review', 'Next', 'All questions']) {
    await pressButton(page, name);
  }
  await captureScreen(page, 'player-palette');
  await pressButton(page, 'Submit test');
  await captureScreen(page, 'player-submit');
  await confirmDialog(page, 'Submit');
  await expectText(page, 'Waiting to send');
  await captureScreen(page, 'player-waiting');

  await page.context().setOffline(false);
  await expectText(page, 'Your score');
  await captureScreen(page, 'result-before-release');
});

test('player-submitting', async ({ institute, openPhone }) => {
  await publishExam(institute, [{}]);
  const page = await openPhone(await institute.createStudent());
  await startExam(page);
  // The request stays pending, because this handler never answers it.
  await page.route('**/submit', () => {});
  await submitExam(page);
  await expectText(
    page,
    'Keep the app open. When many students finish together, this can take half a minute.',
  );
  await captureScreen(page, 'player-submitting');
});
