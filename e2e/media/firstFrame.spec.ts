/** A benchmark: it prints the time from a student's tap on Join to the first video frame. */
import type { Page } from '@playwright/test';
import { confirmDialog, pressButton } from '../support/controls';
import { test } from './support';

const RUN_COUNT = 5;

function measureFirstFrameMs(page: Page): Promise<number> {
  return page.getByRole('button', { name: /^Join: / }).evaluate(async (button: HTMLElement) => {
    const startTime = performance.now();
    button.click();
    while (!document.querySelector('video')?.videoWidth) {
      await new Promise(resolve => setTimeout(resolve, 10));
    }
    return Math.round(performance.now() - startTime);
  });
}

test('time to the first frame', async ({ runningClass: { studentPage } }) => {
  const durationsMs: number[] = [];
  while (durationsMs.length < RUN_COUNT) {
    await pressButton(studentPage, 'Back');
    await confirmDialog(studentPage, 'Leave');
    durationsMs.push(await measureFirstFrameMs(studentPage));
  }
  durationsMs.sort((first, second) => first - second);
  const medianMs = durationsMs[Math.floor(RUN_COUNT / 2)];
  console.log(`Join to first frame: median ${medianMs} ms (${durationsMs.join(', ')})`);
});
