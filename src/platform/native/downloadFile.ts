import { Platform } from 'react-native';
import RNFS, { type DownloadFileOptions, type DownloadResult } from 'react-native-fs';

const CONNECTION_TIMEOUT_MS = 15_000;
const INTERRUPTION_POLL_INTERVAL_MS = 1000;

/** Resolves to null when the transfer fails or is aborted. */
export function downloadFile(
  options: DownloadFileOptions,
  signal?: AbortSignal,
): Promise<DownloadResult | null> {
  return new Promise(resolve => {
    const { jobId, promise } = RNFS.downloadFile({
      ...options,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
    });
    // On iOS, `promise` never settles when an interrupted task has resume data.
    const pollTimer = setInterval(async () => {
      if (Platform.OS === 'ios' && (await RNFS.isResumable(jobId))) {
        finishDownload(null);
      }
    }, INTERRUPTION_POLL_INTERVAL_MS);

    function stopDownload() {
      RNFS.stopDownload(jobId);
      finishDownload(null);
    }

    function finishDownload(result: DownloadResult | null) {
      clearInterval(pollTimer);
      signal?.removeEventListener('abort', stopDownload);
      resolve(result);
    }
    signal?.addEventListener('abort', stopDownload);
    promise.then(finishDownload, () => finishDownload(null));
  });
}
