import {
  confirmDialog,
  expectText,
  findField,
  pressButton,
  pressChoice,
  selectTab,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getRoomOptions,
  letStudentSpeak,
  MEDIA_PERMISSIONS,
  scheduleClass,
} from '../support/liveClasses';

test('acceptance 11: a student who joins a started class gets an attendance row', async ({
  institute,
  openPhone,
}) => {
  const { teacher } = institute;
  const student = await institute.createStudent();
  const teacherPage = await openPhone(teacher, { permissions: MEDIA_PERMISSIONS });
  await selectTab(teacherPage, 'Classes');
  await pressButton(teacherPage, 'Schedule class');
  await findField(teacherPage, 'Title').fill('Rotational motion');
  await pressButton(teacherPage, /^Classroom/);
  await pressChoice(teacherPage, 'Room 1');
  await pressButton(teacherPage, 'Schedule class');
  await pressButton(teacherPage, /Rotational motion.*Room 1/);
  await pressButton(teacherPage, 'Start: Rotational motion');
  await pressButton(teacherPage, 'Start class');
  await expectText(teacherPage, '0 students');

  const joinTime = Date.now();
  await pressButton(await openPhone(student), 'Join: Rotational motion');

  await expectText(teacherPage, 'Asha Rao');
  await expectText(teacherPage, /^Joined \d+:\d\d\s[ap]m/);
  const [liveClass] = (await teacher.get('/live-classes')).items;
  const { items: rows } = await teacher.get(`/live-classes/${liveClass.id}/attendance`);
  expect(rows).toMatchObject([{ memberId: student.id, leftAt: null }]);
  expect(Date.parse(rows[0].joinedAt)).toBeGreaterThan(joinTime);
});

test('a waiting student joins, chats, speaks, is muted, removed and readmitted', async ({
  institute,
  openPhone,
}) => {
  const roomOptions = getRoomOptions((await scheduleClass(institute)).id);
  const studentPage = await openPhone(await institute.createStudent(), roomOptions);
  const teacherPage = await openPhone(institute.teacher, roomOptions);
  await expectText(studentPage, 'Waiting for the teacher');
  await pressButton(teacherPage, 'Start class');

  await findField(studentPage, 'Message').fill('Is torque a vector?');
  await pressButton(studentPage, 'Send');
  await selectTab(teacherPage, 'Chat · 1 new');
  await expectText(teacherPage, 'Is torque a vector?');

  await selectTab(teacherPage, 'Students');
  await letStudentSpeak(teacherPage, studentPage);
  await pressButton(teacherPage, 'Mute all');
  await expectText(studentPage, 'Your teacher muted you.');

  await pressButton(teacherPage, 'Remove: Asha Rao');
  await confirmDialog(teacherPage, 'Remove');
  await expectText(studentPage, 'You were removed');
  await pressButton(teacherPage, 'Let back in: Asha Rao');
  await expectText(studentPage, 'Muted');

  await pressButton(teacherPage, 'End');
  await confirmDialog(teacherPage, 'End class');
  await expectText(studentPage, 'The class has ended');
});
