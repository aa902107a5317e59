import { createMemoryStorage } from '../testing/testPlatform';
import { ServerClock } from './ServerClock';

const SERVER_TIME = '2030-03-01T10:00:00Z';
const HOUR_MS = 3_600_000;

let bootMs, storage, clock;

function createClock() {
  return new ServerClock({ getElapsedMs: () => bootMs }, storage);
}

function getElapsedMs() {
  return clock.getNow() - Date.parse(SERVER_TIME);
}

beforeEach(() => {
  bootMs = 50_000;
  storage = createMemoryStorage();
  clock = createClock();
  clock.setServerTime(SERVER_TIME);
});

test('changing the phone’s clock has no effect', () => {
  jest.setSystemTime(Date.now() + HOUR_MS);
  expect(getElapsedMs()).toBe(0);
});

test('time advances with the boot clock while no timer runs', () => {
  bootMs += HOUR_MS;
  expect(getElapsedMs()).toBe(HOUR_MS);
});

test('an offline relaunch ignores a changed phone clock', async () => {
  bootMs += 1000;
  jest.setSystemTime(Date.now() - HOUR_MS);
  clock = createClock();
  await clock.restoreAnchor();
  expect(getElapsedMs()).toBe(1000);
});

test('after a reboot the wall clock measures the gap', async () => {
  bootMs = 10;
  jest.setSystemTime(Date.now() + 90_000);
  clock = createClock();
  await clock.restoreAnchor();
  expect(getElapsedMs()).toBe(90_000);
});
