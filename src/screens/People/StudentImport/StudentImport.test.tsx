import { screen } from '@testing-library/react-native';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { pressButton, renderApp } from '../../../testing/renderApp';

async function renderImport() {
  const app = await renderApp({ role: 'management', screen: 'StudentImport' });
  app.platform.files.pickDocument.mockResolvedValue({
    uri: 'file:///list.csv',
    name: 'list.csv',
    mimeType: 'text/csv',
    sizeBytes: 80,
  });
  return app;
}

test('an unreadable file names the cause', async () => {
  const { server } = await renderImport();
  server.setRoute('post', '/members/imports', () =>
    Promise.reject(createApiError(422, 'table_password_protected', 'file')),
  );
  await pressButton('Choose a file');
  expect(screen.getByText(/That file has a password/)).toBeOnTheScreen();
});

test('choosing the same file again reads it again', async () => {
  const { server } = await renderImport();
  await pressButton('Choose a file');
  await pressButton('Other file');
  expect(server.listCalls('post /members/imports')).toHaveLength(2);
});

test('the shared template starts with a byte-order mark', async () => {
  const { platform } = await renderImport();
  await pressButton(/Share the template/);
  expect(platform.files.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ text: '\uFEFFName,Email,Phone,Batch\r\n' }),
  );
});
