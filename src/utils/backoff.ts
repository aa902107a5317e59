import { ApiError, hasErrorCode } from '../services/errors';

const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 8000;
const MIN_BUSY_DELAY_MS = 2000;
const BASE_BUSY_DELAY_MS = 10_000;
const MAX_BUSY_DELAY_MS = 60_000;
const MAX_UNAVAILABLE_RETRY_COUNT = 8;

function getRandomNumber(minimum: number, maximum: number): number {
  return minimum + Math.random() * (maximum - minimum);
}

/** Exponential backoff with jitter, so that phones that failed together do not retry together. */
export function calculateRetryDelay(failureCount: number, error?: unknown): number {
  // Quick retries from thousands of phones would keep a busy server occupied with refusing them.
  if (hasErrorCode(error, 'server_busy')) {
    const busyDelayMs = Math.min(BASE_BUSY_DELAY_MS * 2 ** failureCount, MAX_BUSY_DELAY_MS);
    return getRandomNumber(MIN_BUSY_DELAY_MS, busyDelayMs);
  }
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return getRandomNumber(delayMs / 2, delayMs);
}

export function shouldRetryUnavailable(failureCount: number, error: unknown): boolean {
  const isUnavailable = error instanceof ApiError && error.status === 503;
  return isUnavailable && failureCount < MAX_UNAVAILABLE_RETRY_COUNT;
}
