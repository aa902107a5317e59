import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createPage } from '../../../../dev/fakeApi/FakeServer';
import { pressButton, renderApp } from '../../../testing/renderApp';

test('the row for payments to confirm opens those invoices', async () => {
  await renderApp({ role: 'management' });
  await pressButton(/1 payment to confirm/);
  expect(screen.getByRole('tab', { name: 'To confirm 1' })).toBeSelected();
});

test('a classroom whose teacher is no longer active needs attention', async () => {
  const server = createFakeApi();
  server.setRoute('get', '/members', () => createPage([]));
  await renderApp({ role: 'management', server });
  expect(screen.getByText('Room 1 has no teacher')).toBeOnTheScreen();
});
