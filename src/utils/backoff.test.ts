import { ApiError } from '../services/errors';
import { calculateRetryDelay, shouldRetryUnavailable } from './backoff';

const BUSY_ERROR = new ApiError(503, { code: 'server_busy', message: '', fieldErrors: [] });

test('the first retry comes within half a second', () => {
  expect(calculateRetryDelay(0)).toBeLessThanOrEqual(500);
});

test('the delay stops growing at 8 seconds', () => {
  expect(calculateRetryDelay(30)).toBeLessThanOrEqual(8000);
});

test('a busy server gets at least 2 seconds', () => {
  expect(calculateRetryDelay(0, BUSY_ERROR)).toBeGreaterThanOrEqual(2000);
});

test('the longest delay for a busy server doubles up to a minute', () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const delaysMs = [0, 1, 2, 30].map(count => calculateRetryDelay(count, BUSY_ERROR));
  random.mockRestore();
  expect(delaysMs).toEqual([10_000, 20_000, 40_000, 60_000]);
});

test('a 503 is retried 8 times', () => {
  expect([7, 8].map(count => shouldRetryUnavailable(count, BUSY_ERROR))).toEqual([true, false]);
});
