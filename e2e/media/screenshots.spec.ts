/** The states of the room that need real media. */
import { expectText, findField, pressButton, selectTab } from '../support/controls';
import { letStudentSpeak } from '../support/liveClasses';
import { captureScreen } from '../support/screenshots';
import { test, waitForFrames } from './support';

test('class-media', async ({ runningClass: { teacherPage, studentPage } }) => {
  await findField(studentPage, 'Message').fill('Why does the ring roll slower than the disc?');
  await pressButton(studentPage, 'Send');
  await selectTab(teacherPage, /^Chat/);
  await findField(teacherPage, 'Message').fill('Compare their moments of inertia.');
  await pressButton(teacherPage, 'Send');
  await expectText(studentPage, 'Compare their moments of inertia.');
  await captureScreen(studentPage, 'class-student-camera');

  await selectTab(teacherPage, 'Students');
  await letStudentSpeak(teacherPage, studentPage);
  await pressButton(studentPage, 'Unmute');
  await expectText(teacherPage, 'Microphone on');
  await captureScreen(teacherPage, 'class-host-camera');

  await pressButton(teacherPage, 'Share screen');
  await waitForFrames(studentPage, 'Shared screen');
  await captureScreen(teacherPage, 'class-host-sharing');
  await captureScreen(studentPage, 'class-student-screen');
  await pressButton(studentPage, 'Full screen');
  await captureScreen(studentPage, 'class-student-full-screen');
  await pressButton(studentPage, 'Exit full screen');

  await pressButton(studentPage, 'Audio only');
  await expectText(studentPage, 'Listening only');
  await captureScreen(studentPage, 'class-student-audio-only');

  await studentPage.route('**/subscriptions', route => route.abort());
  await pressButton(studentPage, 'Show video');
  await expectText(studentPage, 'Reconnecting…');
  await captureScreen(studentPage, 'class-student-video-reconnecting');
});
