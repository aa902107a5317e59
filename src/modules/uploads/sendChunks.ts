import type { Schemas } from '../../api/types';
import type { ByteRange } from '../../platform/mediaFiles';

// A long upload keeps the link busy while the server writes a chunk. A short one gains little from
// that, and would lose more to a dropped connection.
const MIN_PARALLEL_CHUNK_COUNT = 16;
const PARALLEL_SLOT_COUNT = 3;

export interface ChunkRequest {
  index: number;
  range: ByteRange;
  /** No two requests in flight have the same slot. */
  slotIndex: number;
  onProgress(ratio: number): void;
}

/** Sends every chunk from the first that the server lacks. It settles once none is in flight. */
export async function sendChunks(
  { nextChunkIndex, chunkSizeBytes, sizeBytes }: Schemas['UploadState'],
  sendChunk: (request: ChunkRequest) => Promise<unknown>,
  reportProgress: (sentBytes: number) => void,
): Promise<void> {
  const chunkCount = Math.ceil(sizeBytes / chunkSizeBytes);
  let nextIndex = nextChunkIndex ?? chunkCount;
  let totalSentBytes = Math.min(nextIndex * chunkSizeBytes, sizeBytes);
  const errors: unknown[] = [];

  function createRequest(index: number, slotIndex: number): ChunkRequest {
    const start = index * chunkSizeBytes;
    const end = Math.min(start + chunkSizeBytes, sizeBytes);
    let reportedBytes = 0;
    function onProgress(ratio: number) {
      const sentBytes = Math.round(ratio * (end - start));
      totalSentBytes += sentBytes - reportedBytes;
      reportedBytes = sentBytes;
      reportProgress(totalSentBytes);
    }
    return { index, range: { start, end }, slotIndex, onProgress };
  }

  async function runSlot(slotIndex: number) {
    while (nextIndex < chunkCount && errors.length === 0) {
      const request = createRequest(nextIndex++, slotIndex);
      await sendChunk(request).then(
        () => request.onProgress(1),
        error => errors.push(error),
      );
    }
  }

  reportProgress(totalSentBytes);
  const slotCount = chunkCount >= MIN_PARALLEL_CHUNK_COUNT ? PARALLEL_SLOT_COUNT : 1;
  await Promise.all(Array.from({ length: slotCount }, (_, slotIndex) => runSlot(slotIndex)));
  if (errors.length > 0) {
    throw errors[0];
  }
}
