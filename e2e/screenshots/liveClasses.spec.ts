/** The states that need real media are in e2e/media/screenshots.spec.ts. */
import type { Account } from '../support/api';
import {
  confirmDialog,
  expectText,
  findField,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { signInDemoAccount } from '../support/demoAccounts';
import { test } from '../support/fixtures';
import { getRoomOptions, scheduleClass } from '../support/liveClasses';
import {
  captureScreen,
  captureScreenStates,
  scrollDown,
  waitUntilLoaded,
} from '../support/screenshots';

async function getClassParams(account: Account, view: string) {
  return { liveClassId: (await account.get(`/live-classes?view=${view}`)).items[0].id };
}

captureScreenStates('classes-student', { role: 'student', tab: 'LiveClasses' });
captureScreenStates('classes-teacher', { role: 'teacher', tab: 'LiveClasses' });
captureScreenStates('class-room-scheduled', {
  role: 'student',
  screen: 'LiveClassRoom',
  getParams: student => getClassParams(student, 'upcoming'),
});
captureScreenStates('class-attendance', {
  role: 'teacher',
  screen: 'LiveClassDetail',
  getParams: teacher => getClassParams(teacher, 'past'),
});

test('class-homes', async ({ openPhone }) => {
  const studentPage = await openPhone(await signInDemoAccount('student'));
  await selectTab(studentPage, 'Live');
  await selectTab(studentPage, 'Past classes');
  await waitUntilLoaded(studentPage);
  await captureScreen(studentPage, 'classes-student-past');

  const managerPage = await openPhone(await signInDemoAccount('management'));
  await waitUntilLoaded(managerPage);
  await scrollDown(managerPage);
  await captureScreen(managerPage, 'class-management-home');
  await pressButton(managerPage, /below 75% attendance/);
  await waitUntilLoaded(managerPage);
  await captureScreen(managerPage, 'class-attendance-report');
});

test('class-scheduling', async ({ openPhone }) => {
  const page = await openPhone(await signInDemoAccount('teacher'));
  await waitUntilLoaded(page);
  await pressButton(page, 'Schedule class');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await pressButton(page, 'Schedule class');
  await captureScreen(page, 'class-editor-errors');
  await pressButton(page, 'Back');
  await confirmDialog(page, 'Discard');

  await selectTab(page, 'Classes');
  await pressButton(page, /Definite integrals/);
  await waitUntilLoaded(page);
  await captureScreen(page, 'class-detail');
  await pressButton(page, 'Cancel this and later weeks');
  await captureScreen(page, 'class-cancel');
  await confirmDialog(page, 'Keep');
  await pressButton(page, 'Edit class');
  await captureScreen(page, 'class-editor-series');
});

test('class-overlap', async ({ institute, openPhone }) => {
  await scheduleClass(institute);
  const page = await openPhone(institute.teacher, { screen: 'LiveClassEditor' });
  await findField(page, 'Title').fill('Doubt-clearing hour');
  await pressButton(page, /^Classroom/);
  await pressChoice(page, 'Room 1');
  await expectText(page, /^Classes overlap/);
  await captureScreen(page, 'class-editor-overlap');
});

test('class-start-failures', async ({ institute, openPhone }) => {
  const page = await openPhone(institute.teacher, {
    ...getRoomOptions((await scheduleClass(institute)).id),
    prepare: newPage =>
      newPage.addInitScript(() => localStorage.setItem('chalkline.camera', 'refused')),
  });
  await expectText(page, 'Settings');
  await captureScreen(page, 'class-permission-refused');
  const json = { code: 'media_server_unavailable', message: '', fieldErrors: [] };
  await page.route('**/start', route => route.fulfill({ status: 503, json }));
  await pressButton(page, 'Start class');
  await expectText(page, /video server isn’t answering/);
  await captureScreen(page, 'class-media-server-down');
});

test('class-room', async ({ institute, openPhone }) => {
  const title = 'Electromagnetic induction and alternating current';
  const roomOptions = getRoomOptions((await scheduleClass(institute, { title })).id);
  await institute.createStudent('Kabir Mehta');
  const studentPage = await openPhone(await institute.createStudent(), roomOptions);
  const teacherPage = await openPhone(institute.teacher, roomOptions);
  await expectText(studentPage, 'Waiting for the teacher');
  await captureScreen(studentPage, 'class-waiting');
  await expectText(teacherPage, 'Stop video');
  await captureScreen(teacherPage, 'class-device-check');

  await pressButton(teacherPage, 'Start class');
  await pressButton(studentPage, 'Raise hand');
  await expectText(teacherPage, 'Joined 1');
  await captureScreen(studentPage, 'class-student-no-media');
  await captureScreen(teacherPage, 'class-host-raised-hand');
  await pressButton(teacherPage, 'Let speak: Asha Rao');
  await expectText(studentPage, 'Unmute');
  await captureScreen(studentPage, 'class-student-can-speak');
  await pressButton(teacherPage, 'Mute all');
  await expectText(studentPage, 'Muted');
  await captureScreen(studentPage, 'class-student-muted');

  await teacherPage.reload();
  await expectText(studentPage, 'The teacher is disconnected');
  await captureScreen(studentPage, 'class-teacher-disconnected');
  await pressButton(teacherPage, 'Rejoin class');

  await pressButton(teacherPage, 'Remove: Asha Rao');
  await confirmDialog(teacherPage, 'Remove');
  await expectText(studentPage, 'You were removed');
  await captureScreen(studentPage, 'class-removed');
  await pressButton(studentPage, 'Close');
  await pressButton(teacherPage, 'Let back in: Asha Rao');
  await selectTab(studentPage, 'Live');
  await expectText(studentPage, 'Join class');
  await captureScreen(studentPage, 'classes-student-live');
  await pressButton(studentPage, `Join: ${title}`);
  await expectText(studentPage, 'Muted');

  await studentPage.context().setOffline(true);
  await expectText(studentPage, /Rejoining the class/);
  await captureScreen(studentPage, 'class-reconnecting');
  await studentPage.context().setOffline(false);

  await pressButton(teacherPage, 'End');
  await captureScreen(teacherPage, 'class-end-dialog');
  await confirmDialog(teacherPage, 'End class');
  await expectText(studentPage, /marked present/);
  await captureScreen(studentPage, 'class-ended');
  await captureScreen(teacherPage, 'class-host-ended');
  await pressButton(teacherPage, 'See attendance');
  await selectTab(teacherPage, 'Absent 1');
  await expectText(teacherPage, 'Kabir Mehta');
  await captureScreen(teacherPage, 'class-absentees');
});
