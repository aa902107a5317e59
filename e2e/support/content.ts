import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { chooseFile, pressButton, pressChoice } from './controls';

const MEBIBYTE = 1024 * 1024;

/** A playable MP4 of one minute, padded to `mebibyteCount`. */
export function createVideoFile(mebibyteCount: number) {
  // An MP4 "free" box of size 0 extends to the end of the file.
  const parts = [readFileSync('dev/fakeApi/fixtures/lecture.mp4'), Buffer.from('\0\0\0\0free')];
  const sizeBytes = mebibyteCount * MEBIBYTE;
  const buffer = Buffer.concat([...parts, randomBytes(sizeBytes)], sizeBytes);
  return { name: 'Torque.mp4', mimeType: 'video/mp4', buffer };
}

export const HTML_FILE = {
  name: 'Optics.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from('<!doctype html><title>Not a video</title>'),
};

/** Starts on the Content screen, as the teacher of a test's own institute. */
export async function uploadVideo(page: Page, file: typeof HTML_FILE) {
  await pressButton(page, 'New lecture');
  await chooseFile(page, () => pressButton(page, /Choose a file/), file);
  await pressButton(page, 'Classroom: Choose');
  await pressChoice(page, 'Room 1');
  await pressButton(page, 'Subject: Choose');
  await pressChoice(page, 'Physics');
  await pressButton(page, 'Upload');
}

/** Fails the range that starts at 4 MB. `page.unrouteAll()` undoes it. */
export function interruptDownloads(page: Page) {
  return page.route('**/file', route =>
    route
      .request()
      .headers()
      .range?.startsWith(`bytes=${4 * MEBIBYTE}-`)
      ? route.abort()
      : route.continue(),
  );
}

export function readPlaybackPosition(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}
