import { screen } from '@testing-library/react-native';
import { advanceTime, pressControl, renderApp } from '../../../testing/renderApp';

test('a closed exam with no attempt shows as missed under Completed', async () => {
  await renderApp({ role: 'student', screen: 'StudentExams' });
  await pressControl('tab', 'Completed');
  expect(screen.getByText('Missed')).toBeOnTheScreen();
});

test('an offline launch shows the cached list with a retry', async () => {
  const { server, platform } = await renderApp({ role: 'student', screen: 'StudentExams' });
  await advanceTime(2000);
  screen.unmount();
  server.isReachable.setState(false);

  await renderApp({ screen: 'StudentExams', server, platform });
  await advanceTime(2000);

  expect(screen.getByText('Physics unit test')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
