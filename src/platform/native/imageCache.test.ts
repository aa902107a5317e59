import RNFS from 'react-native-fs';
import { imageCache } from './imageCache';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  downloadFile: jest.fn(),
  isResumable: jest.fn(),
}));

function getLocalUri({ isCached = false, statusCode = 200 } = {}) {
  RNFS.exists.mockResolvedValue(isCached);
  RNFS.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode }) });
  return imageCache.getLocalUri('https://example.com/images/1', { Authorization: 'Bearer token' });
}

test('a download is moved to the returned URI', async () => {
  const uri = await getLocalUri();
  expect(RNFS.moveFile).toHaveBeenCalledWith(
    RNFS.downloadFile.mock.calls[0][0].toFile,
    uri.replace('file://', ''),
  );
});

test('a cached image is not downloaded again', async () => {
  await getLocalUri({ isCached: true });
  expect(RNFS.downloadFile).not.toHaveBeenCalled();
});

test('an error response is not cached', async () => {
  await expect(getLocalUri({ statusCode: 404 })).rejects.toThrow('statusCode=404');
  expect(RNFS.moveFile).not.toHaveBeenCalled();
});

test('a download fails when iOS reports only that it is resumable', async () => {
  RNFS.exists.mockResolvedValue(false);
  RNFS.downloadFile.mockReturnValue({ promise: new Promise(() => {}) });
  RNFS.isResumable.mockResolvedValueOnce(true);
  const result = imageCache.getLocalUri('https://example.com/images/1', {}).catch(error => error);
  await jest.advanceTimersByTimeAsync(1000);
  expect((await result).message).toContain('Image download failed');
});
