import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createResult } from '../../../../dev/fakeApi/fixtures/exams';
import { pressButton, pressControl, renderApp } from '../../../testing/renderApp';

function renderResult(fields = {}) {
  const server = createFakeApi();
  server.setRoute('get', '/attempts/{id}/result', () => createResult(fields));
  return renderApp({
    role: 'student',
    screen: 'Result',
    params: { attemptId: 'attempt-1' },
    server,
  });
}

test('before release, the screen says when the solutions open', async () => {
  await renderResult({ questions: [], solutionsAt: '2030-01-15T13:00:00+05:30' });
  expect(screen.getByText(/Solutions open today, 1:00 pm/)).toBeOnTheScreen();
});

test('an outcome filter keeps the questions’ numbers', async () => {
  await renderResult();
  await pressControl('tab', 'Wrong 1');
  expect(screen.getByText(/^Q\d$/)).toHaveTextContent('Q2');
});

test('See solution shows the explanation', async () => {
  await renderResult();
  await pressControl('tab', 'Correct 1');
  await pressButton('See solution');
  expect(screen.getByText(/about 700 nm/)).toBeOnTheScreen();
});
