import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createAttempt } from '../../../../dev/fakeApi/fixtures/exams';
import { registerAttemptRoutes } from '../../../../dev/fakeApi/routes/attempts';
import { advanceTime, pressButton, renderApp } from '../../../testing/renderApp';

const { announceForAccessibility } = AccessibilityInfo;

function renderPlayer(remainingSeconds = 3600) {
  const deadline = new Date(Date.now() + remainingSeconds * 1000).toISOString();
  const attempt = createAttempt({ deadline });
  const server = createFakeApi();
  registerAttemptRoutes(server, attempt);
  const params = { attemptId: attempt.id };
  return renderApp({ role: 'student', screen: 'ExamPlayer', params, server });
}

test('a question change is announced', async () => {
  await renderPlayer();
  await pressButton('Next');
  expect(announceForAccessibility).toHaveBeenLastCalledWith('Question 2 of 3');
});

test.each([
  [302, 'Less than five minutes left'],
  [62, 'Less than one minute left'],
])('the timer announces its next warning when it runs down from %i s', async (seconds, warning) => {
  await renderPlayer(seconds);
  expect(announceForAccessibility).not.toHaveBeenCalledWith(warning);
  await advanceTime(3000);
  expect(announceForAccessibility).toHaveBeenLastCalledWith(warning);
});

test('the timer is labelled in whole minutes', async () => {
  await renderPlayer(42 * 60 + 18);
  expect(screen.getByRole('timer')).toHaveAccessibleName('Time left: 42 minutes');
});

test('the keypad announces the number so far', async () => {
  await renderPlayer();
  for (const name of ['Next', 'Next', 'Minus', '4']) {
    await pressButton(name);
  }
  expect(announceForAccessibility).toHaveBeenLastCalledWith('minus 4');
});

test('the submit dialog is announced with its counts', async () => {
  await renderPlayer();
  await pressButton('All questions');
  await pressButton('Submit test');
  expect(announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Answered: 0 of 3'),
  );
});
