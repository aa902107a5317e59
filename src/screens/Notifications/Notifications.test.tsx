import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { createPage, type FakeServer } from '../../../dev/fakeApi/FakeServer';
import { createAssignedExam } from '../../../dev/fakeApi/fixtures/exams';
import { createNotification } from '../../../dev/fakeApi/fixtures/notifications';
import { getTimeAfter } from '../../../dev/fakeApi/fixtures/time';
import { advanceTime, pressButton, pressControl, renderApp } from '../../testing/renderApp';
import { createTestPlatform } from '../../testing/testPlatform';
import { MAX_REFETCH_DELAY_MS } from './hooks/useJitteredInvalidation';

const EXAM_PRESS = { memberId: 'student', kind: 'exam_alert', targetId: 'exam-1' };

async function runAndSettle(action: () => void) {
  act(action);
  await advanceTime(MAX_REFETCH_DELAY_MS);
  await advanceTime(1);
}

function emitRelease(server: FakeServer) {
  const notification = createNotification({ id: 'new', kind: 'result_released' });
  return runAndSettle(() => server.emitEvent('notification:created', notification));
}

/** Returns the time of the exam's reminder. */
function setUpcomingExam(server: FakeServer, minutes: number): number {
  const exam = createAssignedExam({ status: 'scheduled', opensAt: getTimeAfter(minutes) });
  server.setRoute('get', '/exams/assigned', ({ query }) =>
    createPage(query.tab === 'upcoming' ? [exam] : []),
  );
  return Date.parse(getTimeAfter(minutes - exam.alertLeadMin));
}

function renderExamPlayer() {
  return renderApp({ role: 'student', screen: 'ExamPlayer', params: { attemptId: 'attempt-1' } });
}

test('a socket event raises the unread badge', async () => {
  const { server } = await renderApp({ role: 'student' });
  await emitRelease(server);
  expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('a socket event is shown in the tray', async () => {
  const { server, platform } = await renderApp({ role: 'student' });
  await emitRelease(server);
  expect(await platform.notifier.listDisplayedIds()).toContain('student/result_released/exam-1');
});

test('a release notification refetches the open result', async () => {
  const params = { attemptId: 'attempt-1' };
  const { server } = await renderApp({ role: 'student', screen: 'Result', params });
  await emitRelease(server);
  expect(server.listCalls('get /attempts/{id}/result')).toHaveLength(2);
});

test('a notification missed in the background is shown on foreground', async () => {
  const { server, platform } = await renderApp({ role: 'student' });
  await runAndSettle(() => platform.appState.setState('background'));
  const missed = createNotification({ id: 'missed', targetId: 'exam-2' });
  server.setRoute('get', '/notifications', () => createPage([missed]));
  await runAndSettle(() => platform.appState.setState('active'));
  expect(await platform.notifier.listDisplayedIds()).toContain('student/exam_alert/exam-2');
});

test('a tap in the tray opens its screen', async () => {
  const { platform } = await renderApp({ role: 'student' });
  await runAndSettle(() => platform.notifier.emitPress(EXAM_PRESS));
  expect(screen.getByText('Before you start')).toBeOnTheScreen();
});

test('a tap on an unknown kind opens the inbox', async () => {
  const { platform } = await renderApp({ role: 'student' });
  await runAndSettle(() => platform.notifier.emitPress({ ...EXAM_PRESS, kind: 'future_kind' }));
  expect(screen.getByText('Mark all read')).toBeOnTheScreen();
});

test('a tap does not leave a running exam', async () => {
  const { platform } = await renderExamPlayer();
  await runAndSettle(() => platform.notifier.emitPress(EXAM_PRESS));
  expect(screen.queryByText('Before you start')).toBeNull();
});

test('nothing is shown in the tray during an exam', async () => {
  const { server, platform } = await renderExamPlayer();
  await emitRelease(server);
  expect(await platform.notifier.listDisplayedIds()).toEqual([]);
});

test('a changed schedule causes no request during an exam', async () => {
  const { server } = await renderExamPlayer();
  await runAndSettle(() => server.emitEvent('exam:changed', { examId: 'exam-2' }));
  expect(server.listCalls('get /exams/assigned')).toEqual([]);
});

test('opening a notification in the inbox marks it read', async () => {
  await renderApp({ role: 'student', screen: 'Notifications' });
  await pressButton(/Test open now/);
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /Test open now/ })).not.toHaveTextContent(/New/);
});

test('Mark all read clears the badge', async () => {
  await renderApp({ role: 'student', screen: 'Notifications' });
  await pressButton('Mark all read');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a refused permission leads to the phone’s settings', async () => {
  const platform = createTestPlatform();
  jest.mocked(platform.notifier.hasPermission).mockResolvedValue(false);
  await renderApp({ role: 'student', screen: 'Notifications', platform });
  await pressButton('Turn on');
  expect(platform.notifier.openSettings).toHaveBeenCalled();
});

test('a rescheduled exam moves its reminder', async () => {
  const server = createFakeApi();
  setUpcomingExam(server, 120);
  const { platform } = await renderApp({ role: 'student', server });
  const expectedTime = setUpcomingExam(server, 300);
  await runAndSettle(() => server.emitEvent('exam:changed', { examId: 'exam-1' }));
  const timestamp = platform.notifier.timestampsById.get('student/exam_alert/exam-1');
  expect(timestamp).toBeCloseTo(expectedTime, -2);
});

test('signing out cancels reminders and notifications', async () => {
  const server = createFakeApi();
  setUpcomingExam(server, 120);
  const { notifier } = (await renderApp({ role: 'student', server })).platform;
  const countEntries = () => notifier.timestampsById.size + notifier.displayedById.size;
  expect(countEntries()).toBe(2);
  await pressControl('tab', 'More');
  await pressButton('Sign out');
  await pressButton('Sign out');
  expect(countEntries()).toBe(0);
});
