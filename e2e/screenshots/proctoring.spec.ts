import type { Account } from '../support/api';
import { expectText, pressButton } from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { publishExam } from '../support/exams';
import { test } from '../support/fixtures';
import { leaveAndReturn, openIdentityCheck, takeSelfie } from '../support/proctoring';
import { captureScreen, captureScreenStates } from '../support/screenshots';

async function findRunningExam(teacher: Account) {
  return { examId: (await teacher.get('/exams?search=Mock 7')).items[0].id };
}

async function findFlaggedAttempt(teacher: Account) {
  const { items } = await teacher.get(`/exams/${(await findRunningExam(teacher)).examId}/monitor`);
  return { attemptId: items.find(row => row.flags.multiple_faces).attemptId };
}

captureScreenStates('monitor', {
  role: 'teacher',
  screen: 'LiveMonitor',
  getParams: findRunningExam,
});
captureScreenStates('proctor-report', {
  role: 'teacher',
  screen: 'ProctorReport',
  getParams: findFlaggedAttempt,
});

test('monitor-readmit', async ({ openPhone }) => {
  const teacher = await signInDemoAccount('teacher');
  const page = await openPhone(teacher, {
    screen: 'LiveMonitor',
    params: await findRunningExam(teacher),
  });
  await pressButton(page, /^Readmit/);
  await captureScreen(page, 'monitor-readmit');
});

test('proctored-attempt', async ({ institute, openPhone }) => {
  await publishExam(institute, Array(30).fill({}), { proctored: true });
  const page = await openPhone(await institute.createStudent());
  await openIdentityCheck(page);
  await expectText(page, 'Allow camera');
  await captureScreen(page, 'identity-camera-refused');

  await pressButton(page, 'Allow camera');
  await expectText(page, 'One face found');
  await captureScreen(page, 'identity-content');

  await takeSelfie(page);
  await captureScreen(page, 'player-proctored');
  await leaveAndReturn(page);
  await captureScreen(page, 'player-warning');
  await leaveAndReturn(page);
  await leaveAndReturn(page);
  await expectText(page, 'Your test is locked');
  await captureScreen(page, 'player-locked');
});
