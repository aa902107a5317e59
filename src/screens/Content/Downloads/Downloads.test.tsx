import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../../../../dev/fakeApi';
import { createApiError } from '../../../../dev/fakeApi/FakeServer';
import { createContent } from '../../../../dev/fakeApi/fixtures/content';
import { registerContentRoutes } from '../../../../dev/fakeApi/routes/content';
import { advanceTime, pressButton, renderApp } from '../../../testing/renderApp';
import { MEBIBYTE } from '../../../utils/fileSizes';

function renderLibrary() {
  const server = createFakeApi();
  registerContentRoutes(server, [createContent({ sizeBytes: 10 * MEBIBYTE })]);
  return renderApp({ role: 'student', screen: 'StudentContent', server });
}

/** Starts a download of 10 MB whose connection is cut at 4 MB. */
async function startInterruptedDownload() {
  const app = await renderLibrary();
  const { appendRange } = app.platform.mediaFiles;
  const appendSuccessfully = appendRange.getMockImplementation();
  appendRange.mockImplementation(async (path, source, range, signal) =>
    range.start < 4 * MEBIBYTE ? appendSuccessfully(path, source, range, signal) : false,
  );
  await pressButton('Download: Torque');
  const restoreConnection = () => appendRange.mockClear().mockImplementation(appendSuccessfully);
  return { ...app, appendRange, restoreConnection };
}

test('a download cut at 4 of 10 MB is shown as paused', async () => {
  await startInterruptedDownload();
  expect(screen.getByText('Paused · 4 of 10 MB')).toBeOnTheScreen();
});

test('a cut download resumes from its stored bytes after a relaunch', async () => {
  const { server, platform, appendRange, restoreConnection } = await startInterruptedDownload();
  screen.unmount();
  restoreConnection();
  await renderApp({ server, platform });
  expect(appendRange.mock.calls.map(([, , range]) => range.start / MEBIBYTE)).toEqual([4, 6, 8]);
});

test('a download that the student paused stays paused', async () => {
  const { appendRange } = (await renderLibrary()).platform.mediaFiles;
  appendRange.mockImplementationOnce(
    (_path, _source, _range, signal) =>
      new Promise(resolve => signal.addEventListener('abort', () => resolve(false))),
  );
  await pressButton('Download: Torque');
  await pressButton('Pause download: Torque');
  await advanceTime(20_000);
  expect(appendRange).toHaveBeenCalledTimes(1);
});

test('a download that does not fit is refused', async () => {
  const { mediaFiles } = (await renderLibrary()).platform;
  mediaFiles.getFreeBytes.mockResolvedValue(5 * MEBIBYTE);
  await pressButton('Download: Torque');
  expect(screen.getByText(/doesn’t have enough space/)).toBeOnTheScreen();
  expect(mediaFiles.appendRange).not.toHaveBeenCalled();
});

test('the storage used is shown', async () => {
  await renderLibrary();
  await pressButton('Download: Torque');
  await pressButton('Downloads');
  expect(screen.getByText('10 MB used')).toBeOnTheScreen();
});

test('deleting a download deletes its file', async () => {
  const { platform } = await renderLibrary();
  await pressButton('Download: Torque');
  await pressButton('Delete download: Torque');
  await pressButton('Delete');
  expect(platform.mediaFiles.filesByPath.size).toBe(0);
});

test.each([
  ['member_inactive', 0],
  ['session_ended', 1],
])('a session that ends with %s leaves %i files', async (code, expectedCount) => {
  const { server, platform } = await renderLibrary();
  await pressButton('Download: Torque');
  screen.unmount();
  server.setRoute('get', '/auth/session', () => Promise.reject(createApiError(401, code)));
  await renderApp({ server, platform });
  expect(platform.mediaFiles.filesByPath.size).toBe(expectedCount);
});

test('another member on the same phone has no downloads', async () => {
  const { server, platform } = await renderLibrary();
  await pressButton('Download: Torque');
  screen.unmount();
  await renderApp({ role: 'teacher', screen: 'Downloads', server, platform });
  expect(screen.queryByText('Torque')).toBeNull();
});
