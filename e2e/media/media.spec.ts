import { expectText, pressButton } from '../support/controls';
import { letStudentSpeak } from '../support/liveClasses';
import { expectReceiving, test, waitForFrames } from './support';

test('a student decodes the camera and the shared screen until they choose audio only', async ({
  runningClass: { teacherPage, studentPage },
}) => {
  await pressButton(teacherPage, 'Flip camera');
  await pressButton(teacherPage, 'Share screen');
  await waitForFrames(studentPage, 'Shared screen');
  await waitForFrames(studentPage, 'Teacher’s camera');

  await pressButton(studentPage, 'Audio only');
  await expectReceiving(studentPage, 'audio', true);
  await expectReceiving(studentPage, 'video', false);
});

test('the server enforces mute and removal on apps that are never told', async ({
  institute: { teacher },
  runningClass: { id, studentId, teacherPage, studentPage, blockSocketEvents },
}) => {
  const participantPath = `/live-classes/${id}/participants/${studentId}`;
  await letStudentSpeak(teacherPage, studentPage);
  await pressButton(studentPage, 'Unmute');
  await expectReceiving(teacherPage, 'audio', true);
  blockSocketEvents();

  await teacher.patch(participantPath, { canSpeak: false });
  await expectReceiving(teacherPage, 'audio', false);
  await expectText(studentPage, 'Mute');
  await expectReceiving(studentPage, 'audio', true);

  await teacher.patch(participantPath, { isRemoved: true });
  await expectReceiving(studentPage, 'audio', false);
});

test('video resumes after the teacher’s app restarts', async ({
  runningClass: { teacherPage, studentPage },
}) => {
  await teacherPage.reload();
  await expectText(studentPage, 'The teacher is disconnected');
  await pressButton(teacherPage, 'Rejoin class');
  await expectReceiving(studentPage, 'video', true);
  await waitForFrames(studentPage, 'Teacher’s camera');
});
