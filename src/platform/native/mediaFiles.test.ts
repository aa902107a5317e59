import { keepLocalCopy } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';
import { mediaFiles } from './mediaFiles';

jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ fs: { appendFile: jest.fn(), slice: jest.fn() } }));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  isResumable: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));

const SOURCE = { uri: '/content/1/file', headers: { Authorization: 'Bearer token' } };

function appendRange(promise, signal = new AbortController().signal) {
  RNFS.downloadFile.mockReturnValue({ jobId: 7, promise });
  return mediaFiles.appendRange('item/video.mp4', SOURCE, { start: 10, end: 30 }, signal);
}

test('appendRange requests an inclusive range with the token', async () => {
  await appendRange(Promise.resolve({ statusCode: 206, bytesWritten: 20 }));
  const [{ headers }] = RNFS.downloadFile.mock.lastCall;
  expect(headers).toEqual({ ...SOURCE.headers, Range: 'bytes=10-29' });
});

test('appendRange appends from file to file', async () => {
  await appendRange(Promise.resolve({ statusCode: 206, bytesWritten: 20 }));
  const [{ toFile }] = RNFS.downloadFile.mock.lastCall;
  expect(BlobUtil.fs.appendFile).toHaveBeenCalledWith(
    '/documents/media/item/video.mp4',
    toFile,
    'uri',
  );
});

test.each([
  { statusCode: 200, bytesWritten: 20 },
  { statusCode: 206, bytesWritten: 5 },
  { statusCode: 401, bytesWritten: 0 },
])('appendRange appends nothing for %j', async result => {
  expect(await appendRange(Promise.resolve(result))).toBe(false);
  expect(BlobUtil.fs.appendFile).not.toHaveBeenCalled();
});

test('appendRange settles when iOS reports only that the task is resumable', async () => {
  const result = appendRange(new Promise(() => {}));
  RNFS.isResumable.mockResolvedValueOnce(true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await result).toBe(false);
});

test('an abort stops the native download', () => {
  const controller = new AbortController();
  appendRange(new Promise(() => {}), controller.signal);
  controller.abort();
  expect(RNFS.stopDownload).toHaveBeenCalledWith(7);
});

test('importFile moves the copy out of the caches directory', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/1/import' }]);
  await mediaFiles.importFile('item/source', { uri: 'content://picked' });
  expect(RNFS.moveFile).toHaveBeenCalledWith(
    'file:///caches/1/import',
    '/documents/media/item/source',
  );
});

test('importFile rejects when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
  await expect(mediaFiles.importFile('item/source', {})).rejects.toMatchObject({
    code: 'import_failed',
  });
});

test('sliceFile returns the URI of a file that holds the range', async () => {
  const slice = await mediaFiles.sliceFile('item/source', { start: 4, end: 8 }, 0);
  const slicePath = slice.uri.replace('file://', '');
  expect(BlobUtil.fs.slice).toHaveBeenCalledWith('/documents/media/item/source', slicePath, 4, 8);
});
