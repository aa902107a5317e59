import { sendChunks } from './sendChunks';

const STATE = { nextChunkIndex: 0, chunkSizeBytes: 10, sizeBytes: 195 };

function listIndexes(sendChunk) {
  return sendChunk.mock.calls.map(([request]) => request.index);
}

test('a long upload keeps three chunks in flight', () => {
  const sendChunk = jest.fn(() => new Promise(() => {}));
  sendChunks(STATE, sendChunk, jest.fn());
  expect(listIndexes(sendChunk)).toEqual([0, 1, 2]);
});

test('an upload resumes from the first missing chunk', async () => {
  const sendChunk = jest.fn(async () => {});
  await sendChunks({ ...STATE, nextChunkIndex: 16 }, sendChunk, jest.fn());
  expect(listIndexes(sendChunk)).toEqual([16, 17, 18, 19]);
});

test('progress ends at the file’s size', async () => {
  const reportProgress = jest.fn();
  await sendChunks(STATE, async ({ onProgress }) => onProgress(0.5), reportProgress);
  expect(reportProgress).toHaveBeenLastCalledWith(195);
});

test('a failure stops further chunks', async () => {
  const sendChunk = jest.fn(async () => {}).mockRejectedValueOnce(new Error('offline'));
  await expect(sendChunks(STATE, sendChunk, jest.fn())).rejects.toThrow('offline');
  expect(listIndexes(sendChunk)).toEqual([0, 1, 2]);
});
