import { screen } from '@testing-library/react-native';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { pressButton, renderApp } from '../../../testing/renderApp';

test.each([
  ['in_use_by_batch_members', /This batch still has students/],
  ['in_use_by_unlisted_table', /This is still in use/],
])('a deletion refused with %s gives the reason', async (code, expectedText) => {
  const { server } = await renderApp({ role: 'management', screen: 'Batches' });
  server.setRoute('delete', '/institutes/{id}/batches/{record_id}', () =>
    Promise.reject(createApiError(409, code)),
  );
  await pressButton(/JEE A/);
  await pressButton('Delete batch');
  await pressButton('Delete');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
