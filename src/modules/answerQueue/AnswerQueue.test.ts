import { createApiError, FakeServer } from '../../../dev/fakeApi/FakeServer';
import { createAttempt } from '../../../dev/fakeApi/fixtures/exams';
import { getTimeAfter } from '../../../dev/fakeApi/fixtures/time';
import { registerAttemptRoutes } from '../../../dev/fakeApi/routes/attempts';
import { createApiClient } from '../../services/apiClient';
import { ConnectionError } from '../../services/errors';
import { ServerClock } from '../../services/ServerClock';
import { createTestPlatform } from '../../testing/testPlatform';
import { AnswerQueue } from './AnswerQueue';
import { AttemptStorage } from './AttemptStorage';
import { createAttemptTransport } from './attemptTransport';
import { listAnswers } from './progress';

const MINUTE_MS = 60_000;
const MAX_RETRY_DELAY_MS = 8000;

let server, serverAttempt, platform, queue, session;

async function launchQueue(memberId = 'student') {
  queue?.stopSending();
  const credentials = { getToken: () => memberId, onUnauthorized: () => {} };
  queue = new AnswerQueue({
    clock: new ServerClock(platform.bootClock, platform.storage),
    storage: new AttemptStorage(platform.storage, memberId),
    transport: createAttemptTransport(
      createApiClient(server.backend, credentials),
      server.backend.createSocket(credentials),
      platform,
      jest.fn(),
    ),
  });
  await queue.restoreAttempts();
  await jest.advanceTimersByTimeAsync(0);
}

async function answerQuestion(questionId, values) {
  session.changeAnswer(questionId, { values });
  await jest.advanceTimersByTimeAsync(0);
}

async function reconnectServer() {
  server.isReachable.setState(true);
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
}

function rejectAnswersAsLate() {
  server.setEventHandler('answer:save', ({ sequence }) => ({
    ...serverAttempt,
    status: 'graded',
    rejectedSequences: [sequence],
  }));
}

beforeEach(async () => {
  server = new FakeServer();
  serverAttempt = createAttempt();
  registerAttemptRoutes(server, serverAttempt);
  platform = createTestPlatform();
  await launchQueue();
  session = await queue.openAttempt(createAttempt());
});

test('an answer is not sent until it is written to storage', async () => {
  jest.spyOn(platform.storage, 'setItem').mockReturnValue(new Promise(() => {}));
  await answerQuestion('question-1', ['A']);
  expect(server.calls).toEqual([]);
});

test('an answer is still sent when storage is full', async () => {
  jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await answerQuestion('question-1', ['A']);
  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'] });
});

test('offline answers are sent after the connection returns', async () => {
  server.isReachable.setState(false);
  await answerQuestion('question-1', ['A']);
  await answerQuestion('question-2', ['C']);
  await reconnectServer();
  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'], 'question-2': ['C'] });
});

test('an offline answer is sent after a relaunch', async () => {
  server.isReachable.setState(false);
  await answerQuestion('question-1', ['A']);
  await launchQueue();
  await reconnectServer();
  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'] });
});

test('answers refused with a 401 are sent after the next sign-in', async () => {
  const refuseRequest = () => Promise.reject(createApiError(401, 'session_ended'));
  server.setEventHandler('answer:save', refuseRequest);
  server.setRoute('put', '/attempts/{id}/answers', refuseRequest);
  await answerQuestion('question-1', ['A']);
  await answerQuestion('question-2', ['C']);

  registerAttemptRoutes(server, serverAttempt);
  await launchQueue();

  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'], 'question-2': ['C'] });
});

test('another member on the same phone has no access to the queue', async () => {
  await launchQueue('other-student');
  expect(queue.listUnfinishedSessions()).toEqual([]);
});

test('an answer that changes while its request is in flight is sent again', async () => {
  session.changeAnswer('question-1', { values: ['A'] });
  await answerQuestion('question-1', ['B']);
  expect(server.listCalls('answer:save').map(call => call.values)).toEqual([['A'], ['B']]);
});

test('sequences increase within one millisecond', async () => {
  await answerQuestion('question-1', ['A']);
  await answerQuestion('question-2', ['B']);
  expect(server.listCalls('answer:save').map(call => call.sequence)).toEqual([1, 2]);
});

test('an answer that the socket does not acknowledge is sent over HTTP', async () => {
  server.setEventHandler('answer:save', () =>
    Promise.reject(new ConnectionError('timeout', 'answer:save')),
  );
  await answerQuestion('question-1', ['A']);
  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'] });
});

test('moving between questions makes no request', async () => {
  session.openQuestion(0);
  session.openQuestion(1);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(server.calls).toEqual([]);
});

test('submit carries the unacknowledged answers', async () => {
  session.changeAnswer('question-1', { values: ['A'] });
  session.changeAnswer('question-2', { values: ['C'] });
  session.requestSubmit();
  await jest.advanceTimersByTimeAsync(0);
  const [{ body }] = server.listCalls('post /attempts/{id}/submit');
  expect(body.answers).toMatchObject([{ questionId: 'question-2', values: ['C'] }]);
});

test('answers are saved while a busy server refuses the submit', async () => {
  server.setRoute('post', '/attempts/{id}/submit', () =>
    Promise.reject(createApiError(503, 'server_busy')),
  );
  session.changeAnswer('question-1', { values: ['A'] });
  session.changeAnswer('question-2', { values: ['C'] });
  session.requestSubmit();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'], 'question-2': ['C'] });
});

test('submit carries the time spent on each question', async () => {
  session.openQuestion(0);
  jest.advanceTimersByTime(4000);
  session.openQuestion(1);
  jest.advanceTimersByTime(1500);
  session.requestSubmit();
  await jest.advanceTimersByTimeAsync(0);
  const [{ body }] = server.listCalls('post /attempts/{id}/submit');
  expect(body.timeSpentMs).toEqual({ 'question-1': 4000, 'question-2': 1500 });
});

test('the attempt is submitted at the deadline', async () => {
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(serverAttempt.status).toBe('graded');
});

test('an extension that the phone did not hear of prevents the automatic submit', async () => {
  serverAttempt.deadline = getTimeAfter(70);
  await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);
  expect(session.phase).toBe('answering');
});

describe('with a submit delay', () => {
  const SUBMIT_DELAY_MS = 20_000;

  beforeEach(async () => {
    platform = createTestPlatform();
    await launchQueue();
    session = await queue.openAttempt(createAttempt({ submitDelayMs: SUBMIT_DELAY_MS }));
  });

  test('no request is made before the delay ends', async () => {
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS + SUBMIT_DELAY_MS - 1);
    expect(server.calls).toEqual([]);
  });

  test('the attempt is submitted when the delay ends', async () => {
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS + SUBMIT_DELAY_MS);
    expect(serverAttempt.status).toBe('graded');
  });

  test('a pending answer is sent during the delay', async () => {
    server.isReachable.setState(false);
    await answerQuestion('question-1', ['A']);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
    await reconnectServer();
    expect(serverAttempt.answers).toEqual({ 'question-1': ['A'] });
  });

  test('a submit by the student is sent at once', async () => {
    session.requestSubmit();
    await jest.advanceTimersByTimeAsync(0);
    expect(serverAttempt.status).toBe('graded');
  });
});

test('a paper stored without submitDelayMs is submitted at the deadline', async () => {
  platform = createTestPlatform();
  await launchQueue();
  await queue.openAttempt(createAttempt({ submitDelayMs: undefined }));
  await launchQueue();
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  expect(serverAttempt.status).toBe('graded');
});

test('answers cannot change after the deadline while offline', async () => {
  server.isReachable.setState(false);
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
  await answerQuestion('question-1', ['A']);
  expect(session.progress.answers).toEqual({});
});

test('a late answer stays on the phone across a relaunch', async () => {
  serverAttempt.status = 'graded';
  rejectAnswersAsLate();
  await answerQuestion('question-1', ['A']);
  await launchQueue();
  expect(listAnswers(queue.findSession(session.id).progress, 'rejected')).toMatchObject([
    { values: ['A'] },
  ]);
});

test('a late answer is sent again after a readmit', async () => {
  rejectAnswersAsLate();
  await answerQuestion('question-1', ['A']);

  serverAttempt.readmitCount = 1;
  registerAttemptRoutes(server, serverAttempt);
  queue.synchronizeAttempts();
  await jest.advanceTimersByTimeAsync(0);

  expect(serverAttempt.answers).toEqual({ 'question-1': ['A'] });
});

test('reopening keeps a local answer that is newer than the server’s', async () => {
  server.isReachable.setState(false);
  jest.advanceTimersByTime(1000);
  await answerQuestion('question-1', ['B']);
  const details = { sequence: 5, timeSpentMs: 0, markedForReview: false };
  await queue.openAttempt(
    createAttempt({ answers: { 'question-1': ['A'] }, answerDetails: { 'question-1': details } }),
  );
  expect(session.progress.answers['question-1'].values).toEqual(['B']);
});

test('a graded attempt is removed from storage', async () => {
  session.requestSubmit();
  await jest.advanceTimersByTimeAsync(0);
  expect(await platform.storage.getAllKeys()).toEqual(['server-clock/v1']);
});
