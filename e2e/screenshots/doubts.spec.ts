import { chooseFile, expectText, findField, pressButton } from '../support/controls';
import { submitAttempt } from '../support/doubts';
import { publishExam } from '../support/exams';
import { expect, test } from '../support/fixtures';
import { readPlaybackPosition } from '../support/content';
import { signInDemoAccount } from '../support/demoAccounts';
import { captureScreen, captureScreenStates, scrollDown } from '../support/screenshots';

captureScreenStates('doubts-student', { role: 'student', screen: 'StudentDoubts' });
captureScreenStates('doubts-thread', {
  role: 'student',
  screen: 'DoubtThread',
  getParams: async student => ({ targetId: (await student.get('/doubts')).items[0].targetId }),
});
captureScreenStates('doubts-groups', { role: 'teacher', screen: 'DoubtGroups' });
captureScreenStates('doubts-group', {
  role: 'teacher',
  screen: 'DoubtGroup',
  getParams: async teacher => ({
    targetId: (await teacher.get('/doubts/groups')).items[0].targetId,
  }),
});

test('doubts-answer', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('teacher'));
  await pressButton(page, /open doubts/);
  await pressButton(page, /say the key is wrong/);
  await expectText(page, /^Picked/);
  await scrollDown(page, 520);
  await captureScreen(page, 'doubts-group-students');
  await pressButton(page, /^Answer \d/);
  await pressButton(page, 'Send answer');
  await captureScreen(page, 'doubts-answer-error');
  await findField(page, 'Your answer').fill('You are right: it is 25 m. I have corrected the key.');
  await chooseFile(page, () => pressButton(page, 'Attach audio'), 'dev/fakeApi/fixtures/beats.mp3');
  await pressButton(page, 'Play audio');
  await expect.poll(() => readPlaybackPosition(page)).toBeGreaterThan(0);
  await captureScreen(page, 'doubts-answer-audio');
});

test('doubts-lecture', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('student'), { screen: 'StudentDoubts' });
  await pressButton(page, /with video/);
  await pressButton(page, 'Play video');
  await expect.poll(() => readPlaybackPosition(page)).toBeGreaterThan(0);
  await captureScreen(page, 'doubts-thread-video');
  await pressButton(page, 'Open lecture');
  await expectText(page, 'Raise doubt');
  await captureScreen(page, 'doubts-lecture');
  await pressButton(page, /Raise doubt/);
  await expectText(page, 'Already answered');
  await captureScreen(page, 'doubts-raise-answered');
});

test('doubts-raise', async ({ institute, openPhone }) => {
  const exam = await publishExam(institute, [{}], { kind: 'practice' });
  const student = await institute.createStudent();
  const page = await openPhone(student, await submitAttempt(student, exam, 'Blue'));
  await expectText(page, 'Raise doubt');
  await captureScreen(page, 'doubts-result');
  await pressButton(page, 'Raise doubt: question 1');
  await findField(page, 'Your doubt').fill('Our notes say that it is blue.');
  await page.getByRole('switch').click();
  await captureScreen(page, 'doubts-raise');
});
