import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../dev/fakeApi';
import { pressButton, renderApp } from '../../testing/renderApp';

test('Home shows the latest score and its change', async () => {
  await renderApp({ role: 'student' });
  expect(screen.getByRole('button', { name: /Your last 3 tests/ })).toHaveTextContent(/72%\+8/);
});

test('the summary opens the weakest topics', async () => {
  await renderApp({ role: 'student' });
  await pressButton(/Your last 3 tests/);
  expect(screen.getByText('Physics · 2 of 8 correct')).toBeOnTheScreen();
});

test('a student without results sees the empty state', async () => {
  const server = createFakeApi();
  server.setRoute('get', '/progress/scores', () => ({ points: [] }));
  await renderApp({ role: 'student', screen: 'Progress', server });
  expect(screen.getByText(/Finish a test/)).toBeOnTheScreen();
});
