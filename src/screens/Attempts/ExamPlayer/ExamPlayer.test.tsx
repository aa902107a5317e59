import { act, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createAttempt, createStudentQuestions } from '../../../../dev/fakeApi/fixtures/exams';
import { getTimeAfter } from '../../../../dev/fakeApi/fixtures/time';
import { registerAttemptRoutes } from '../../../../dev/fakeApi/routes/attempts';
import * as questionCardModule from '../../../components/questions/QuestionCard';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/renderApp';

async function renderPlayer(fields = {}) {
  const attempt = createAttempt(fields);
  const server = createFakeApi();
  registerAttemptRoutes(server, attempt);
  const { platform } = await renderApp({
    role: 'student',
    screen: 'ExamPlayer',
    params: { attemptId: attempt.id },
    server,
  });
  return { attempt, server, platform };
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

test('a timer tick does not render the question', async () => {
  const renderQuestion = jest.spyOn(questionCardModule, 'QuestionCard');
  await renderPlayer();
  expect(renderQuestion).toHaveBeenCalled();
  renderQuestion.mockClear();

  await advanceTime(10_000);

  expect(screen.getByText('59:50')).toBeOnTheScreen();
  expect(renderQuestion).not.toHaveBeenCalled();
});

test('Clear answer saves an empty answer', async () => {
  const { attempt } = await renderPlayer();
  await pressControl('radio', /Red/);
  await pressButton('Clear answer');
  expect(attempt.answers).toEqual({ 'question-1': [] });
});

test('the keypad saves a negative decimal', async () => {
  const { attempt } = await renderPlayer();
  await pressButtons('Next', 'Next', 'Minus', '2', 'Decimal point', '5');
  expect(attempt.answers['question-3']).toEqual(['-2.5']);
});

test('a number typed 100 ms before the app is killed is kept', async () => {
  const { server, platform } = await renderPlayer();
  act(() => server.isReachable.setState(false));
  await pressButtons('Next', 'Next', '4', '2');
  await advanceTime(100);

  screen.unmount();
  await renderApp({ server, platform });

  expect(screen.getByText('42')).toBeOnTheScreen();
});

test('the palette shows each question’s status', async () => {
  await renderPlayer();
  await pressControl('radio', /Red/);
  await pressButtons('Mark for review', 'Next', 'All questions');
  const labels = screen
    .getAllByLabelText(/^Question \d:/)
    .map(cell => cell.props.accessibilityLabel);
  expect(labels).toEqual([
    'Question 1: Answered, for review',
    'Question 2: Not answered',
    'Question 3: Not seen',
  ]);
});

test('the submit confirmation gives the counts', async () => {
  await renderPlayer();
  await pressControl('radio', /Red/);
  await pressButtons('All questions', 'Submit test');
  expect(
    screen.getByText(/Answered: 1 of 3 Not answered: 2 Marked for review: 0/),
  ).toBeOnTheScreen();
});

test('the result opens without a second request', async () => {
  const { server } = await renderPlayer({ deadline: getTimeAfter(0.1) });
  await advanceTime(7000);
  expect(await screen.findByText('Accuracy')).toBeOnTheScreen();
  expect(server.listCalls('get /attempts/{id}/result')).toEqual([]);
});

test('leaving the app during the submit delay submits at once', async () => {
  const { attempt, platform } = await renderPlayer({
    deadline: getTimeAfter(0.1),
    submitDelayMs: 25_000,
  });
  await advanceTime(7000);
  await act(async () => platform.appState.setState('background'));
  expect(attempt.status).toBe('graded');
});

test('leaving the app before the deadline keeps the submit delay', async () => {
  const { attempt, platform } = await renderPlayer({
    deadline: getTimeAfter(0.1),
    submitDelayMs: 25_000,
  });
  await act(async () => platform.appState.setState('background'));
  await advanceTime(7000);
  expect(attempt.status).toBe('in_progress');
});

test('offline at zero, the player says that it is waiting to send', async () => {
  const { server } = await renderPlayer({ deadline: getTimeAfter(0.1) });
  act(() => server.isReachable.setState(false));
  await advanceTime(7000);
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

test('the result says how many answers arrived too late', async () => {
  const { attempt, server } = await renderPlayer();
  server.setEventHandler('answer:save', ({ sequence }) => ({
    ...attempt,
    status: 'graded',
    rejectedSequences: [sequence],
  }));
  await pressControl('radio', /Red/);
  expect(await screen.findByText(/1 answer arrived too late/)).toBeOnTheScreen();
});

test('images of later questions are prefetched', async () => {
  const [first, second] = createStudentQuestions();
  const { platform } = await renderPlayer({
    questions: [first, { ...second, imageUrl: '/images/figure' }],
  });
  expect(platform.imageCache.getLocalUri).toHaveBeenCalledWith('/images/figure', {
    Authorization: 'Bearer student',
  });
});
