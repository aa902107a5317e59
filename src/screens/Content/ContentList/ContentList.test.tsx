import { screen } from '@testing-library/react-native';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { AppError, ConnectionError } from '../../../services/errors';
import { advanceTime, pressButton, pressControl, renderApp } from '../../../testing/renderApp';
import { MEBIBYTE } from '../../../utils/fileSizes';

/** Fills in the form for a video. The default size has three chunks. */
async function fillUploadForm(sizeBytes = 10 * MEBIBYTE) {
  const app = await renderApp({ role: 'teacher', screen: 'ContentList' });
  app.platform.files.pickDocument.mockResolvedValue({ name: 'Optics.mp4', sizeBytes });
  await pressButton('New lecture');
  await pressButton(/Choose a file/);
  await pressButton('Classroom: Choose');
  await pressControl('radio', 'Room 1');
  await pressButton('Subject: Choose');
  await pressControl('radio', 'Physics');
  return app;
}

/** Starts an upload whose second chunk fails once with `error`. */
async function startFailingUpload(error) {
  const app = await fillUploadForm();
  app.platform.files.appendToForm.mockResolvedValueOnce(undefined).mockRejectedValueOnce(error);
  await pressButton('Upload');
  return app;
}

function listSentChunkIndexes(server) {
  return server.listCalls('put /content/{id}/chunks/{index}').map(({ path }) => path.index);
}

test('a file over 2 GB is refused before anything is sent', async () => {
  const { server } = await fillUploadForm(2048 * MEBIBYTE + 1);
  expect(screen.getByText(/That file is too large/)).toBeOnTheScreen();
  await pressButton('Upload');
  expect(server.listCalls('post /content')).toEqual([]);
});

test('a finished upload deletes its copy of the file', async () => {
  const { server, platform } = await fillUploadForm();
  await pressButton('Upload');
  expect(server.listCalls('post /content/{id}/complete')).toHaveLength(1);
  expect(platform.mediaFiles.filesByPath.size).toBe(0);
});

test('an upload continues from the server’s last chunk after a relaunch', async () => {
  const { server, platform } = await startFailingUpload(new ConnectionError('unreachable', 'put'));
  screen.unmount();
  await renderApp({ server, platform });
  expect(listSentChunkIndexes(server)).toEqual([0, 1, 2]);
});

test('an interrupted upload retries while another screen is open', async () => {
  const { server } = await startFailingUpload(new ConnectionError('unreachable', 'put'));
  await pressButton('Back');
  await advanceTime(1000);
  expect(listSentChunkIndexes(server)).toEqual([0, 1, 2]);
});

test('a paused upload sends nothing', async () => {
  const { server } = await startFailingUpload(new ConnectionError('unreachable', 'put'));
  await pressButton('Pause');
  await advanceTime(9000);
  expect(listSentChunkIndexes(server)).toEqual([0]);
});

test('the time left follows the measured rate', async () => {
  const { platform } = await fillUploadForm(40 * MEBIBYTE);
  platform.files.appendToForm.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 19_000)),
  );
  await pressButton('Upload');
  await advanceTime(19_000);
  expect(screen.getByText('3 min left · 4 of 40 MB')).toBeOnTheScreen();
});

test('a full server disk is shown with a retry', async () => {
  const { server } = await startFailingUpload(createApiError(507, 'storage_full'));
  expect(screen.getByText(/server is out of space/)).toBeOnTheScreen();
  await pressButton('Retry');
  expect(listSentChunkIndexes(server)).toEqual([0, 1, 2]);
});

test('cancelling an upload deletes it from the server and the phone', async () => {
  const { server, platform } = await startFailingUpload(createApiError(507, 'storage_full'));
  await pressButton('Cancel');
  await pressButton('Cancel upload');
  expect(server.listCalls('delete /content/{id}')).toHaveLength(1);
  expect(platform.mediaFiles.filesByPath.size).toBe(0);
});

test('a failed upload that was deleted elsewhere frees its copy at the next launch', async () => {
  const { server, platform } = await startFailingUpload(createApiError(507, 'storage_full'));
  screen.unmount();
  server.setRoute('get', '/content/{id}', () => Promise.reject(createApiError(404, 'not_found')));
  await renderApp({ server, platform });
  expect(platform.mediaFiles.filesByPath.size).toBe(0);
});

test('a file that cannot be copied leaves no item on the server', async () => {
  const { server, platform } = await fillUploadForm();
  platform.mediaFiles.importFile.mockRejectedValue(new AppError('import_failed', 'ENOSPC'));
  await pressButton('Upload');
  expect(server.listCalls('delete /content/{id}')).toHaveLength(1);
});
