import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { createAttempt, createExam } from '../../../../dev/fakeApi/fixtures/exams';
import { registerAttemptRoutes } from '../../../../dev/fakeApi/routes/attempts';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { createTestPlatform } from '../../../testing/testPlatform';

let attempt, server, platform;

beforeEach(() => {
  attempt = createAttempt({ exam: createExam({ proctored: true }) });
  server = createFakeApi();
  registerAttemptRoutes(server, attempt);
  platform = createTestPlatform();
});

function renderPlayer() {
  return renderApp({
    role: 'student',
    screen: 'ExamPlayer',
    params: { attemptId: attempt.id },
    server,
    platform,
  });
}

async function renderIdentityCheck() {
  await renderApp({
    role: 'student',
    screen: 'ExamStart',
    params: { examId: attempt.examId },
    server,
    platform,
  });
  await pressButton('Agree and continue');
}

async function leaveApp(count, state = 'background') {
  for (let index = 0; index < count; index++) {
    await act(async () => platform.appState.setState(state));
    await act(async () => platform.appState.setState('active'));
    await advanceTime(1);
  }
}

function setFaceCount(faceCount) {
  platform.proctoring.captureFaces.mockResolvedValue({
    faceCount,
    photo: { uri: 'file:///face.jpg' },
  });
}

function listEventTypes() {
  return server.listCalls('proctor:event').map(event => event.type);
}

test('without the camera, the exam cannot start', async () => {
  platform.proctoring.getCameraPermission.mockResolvedValue('requestable');
  await renderIdentityCheck();
  expect(screen.getByRole('button', { name: 'Allow camera' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take selfie and start' })).not.toBeOnTheScreen();
});

test('after a permanent refusal, Allow camera opens Settings', async () => {
  platform.proctoring.getCameraPermission.mockResolvedValue('blocked');
  await renderIdentityCheck();
  await pressButton('Allow camera');
  expect(platform.proctoring.openSettings).toHaveBeenCalled();
});

test.each([
  [0, 0],
  [1, 1],
  [2, 0],
])('a selfie with %i faces starts %i attempts', async (faceCount, expectedCount) => {
  setFaceCount(faceCount);
  await renderIdentityCheck();
  await pressButton('Take selfie and start');
  expect(server.listCalls('post /attempts')).toHaveLength(expectedCount);
});

test('a rooted phone starts the exam and is flagged', async () => {
  platform.proctoring.isDeviceCompromised.mockResolvedValue(true);
  await renderIdentityCheck();
  await pressButton('Take selfie and start');
  expect(listEventTypes()).toEqual(['rooted_device']);
});

test('exam mode lasts until the attempt locks', async () => {
  await renderPlayer();
  await leaveApp(3);
  expect(platform.proctoring.setExamMode.mock.calls).toEqual([[true], [false]]);
});

test.each([
  [1, 'Stay in the app'],
  [2, 'Last warning'],
  [3, 'Your test is locked'],
])('leaving the app %i times shows "%s"', async (count, expectedText) => {
  await renderPlayer();
  await leaveApp(count);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the inactive state is not reported', async () => {
  await renderPlayer();
  await leaveApp(3, 'inactive');
  expect(listEventTypes()).toEqual([]);
});

test('three camera prompts are not reported as leaving the app', async () => {
  platform.proctoring.getCameraPermission.mockResolvedValue('requestable');
  await renderPlayer();
  for (let index = 0; index < 3; index++) {
    await pressButton('Allow camera');
    await leaveApp(1);
  }
  expect(listEventTypes()).not.toContain('app_background');
});

test('a lock made offline survives a relaunch', async () => {
  await renderPlayer();
  act(() => server.isReachable.setState(false));
  await leaveApp(3);
  screen.unmount();
  await renderPlayer();
  expect(screen.getByText('Your test is locked')).toBeOnTheScreen();
});

test('a readmit whose event was missed returns to the same question', async () => {
  await renderPlayer();
  await pressButton('Next');
  await leaveApp(3);
  Object.assign(attempt, { backgroundCount: 0, readmitCount: 1 });
  await advanceTime(5000);
  expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
});

test('a sustained second face is reported with its photo', async () => {
  setFaceCount(2);
  server.setRoute('post', '/images', () => ({ url: '/images/faces', width: 1, height: 1 }));
  await renderPlayer();
  await advanceTime(13_000);
  expect(server.listCalls('proctor:event')).toMatchObject([
    { type: 'multiple_faces', imageUrl: '/images/faces' },
  ]);
});

test('an event whose photo cannot be uploaded is still reported', async () => {
  setFaceCount(0);
  server.setRoute('post', '/images', () => Promise.reject(createApiError(422, 'invalid_image')));
  await renderPlayer();
  await advanceTime(20_000);
  expect(listEventTypes()).toEqual(['face_missing']);
});

test('a lost connection is reported once it returns', async () => {
  await renderPlayer();
  act(() => server.isReachable.setState(false));
  await advanceTime(6000);
  await act(async () => server.isReachable.setState(true));
  await advanceTime(1);
  expect(listEventTypes()).toEqual(['offline']);
});

test('a phone that no longer holds the attempt stops showing questions', async () => {
  const refuseRequest = () => Promise.reject(createApiError(409, 'attempt_on_other_device'));
  await renderPlayer();
  server.setEventHandler('answer:save', refuseRequest);
  await pressControl('radio', /Red/);
  expect(screen.getByText('Ask your teacher')).toBeOnTheScreen();
});
