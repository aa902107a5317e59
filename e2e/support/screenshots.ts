import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import type { Account } from './api';
import { expectText } from './controls';
import { signInDemoAccount } from './demoAccounts';
import { API_URL } from './environment';
import { expect, test } from './fixtures';
import { createInstitute, type Institute } from './institute';
import { relaunchOffline } from './network';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 300;
const CACHE_WRITE_DELAY_MS = 1200;

/** Writes screenshots/<size>/<name>.png for each phone size. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${viewport.width}x${viewport.height}/${name}.png` });
  }
}

export async function waitUntilLoaded(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function scrollDown(page: Page, distance = 700) {
  await page.mouse.move(8, 450);
  await page.mouse.wheel(0, distance);
}

// The student has an institute of their own, so that the staff's lists stay empty.
const emptyInstitutes: { student?: Institute; staff?: Institute } = {};

async function signInEmptyAccount(role: Schemas['Role']): Promise<Account> {
  const audience = role === 'student' ? 'student' : 'staff';
  const emptyInstitute = (emptyInstitutes[audience] ??= await createInstitute());
  if (role === 'student') {
    return emptyInstitute.createStudent();
  }
  return role === 'teacher' ? emptyInstitute.teacher : emptyInstitute.manager;
}

interface ScreenDefinition {
  role: Schemas['Role'];
  /** A stack screen. Leave it out to open `tab`. */
  screen?: string;
  tab?: string;
  /** Finds the screen's parameters in the demo data. A screen with parameters has no empty state. */
  getParams?(account: Account): Promise<object>;
}

/** Declares a test that captures a screen's content, offline, loading, error and empty states. */
export function captureScreenStates(
  name: string,
  { role, screen = 'Tabs', tab, getParams }: ScreenDefinition,
) {
  test(name, async ({ openPhone }) => {
    const account = await signInDemoAccount(role);
    const route = { screen, params: tab ? { screen: tab } : await getParams?.(account) };

    const page = await openPhone(account, route);
    await waitUntilLoaded(page);
    await captureScreen(page, `${name}-content`);
    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
    await relaunchOffline(page);
    await expectText(page, 'You’re offline');
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await captureScreen(page, `${name}-offline`);

    let failRequests = () => {};
    const failure = new Promise<void>(resolve => (failRequests = resolve));
    const json = { code: 'internal_error', message: '', fieldErrors: [] };
    const stalledPage = await openPhone(account, {
      ...route,
      prepare: newPage =>
        newPage.route(`${API_URL}/**`, request =>
          failure.then(() => request.fulfill({ status: 500, json })),
        ),
    });
    await stalledPage.getByRole('heading').first().waitFor();
    await captureScreen(stalledPage, `${name}-loading`);
    failRequests();
    await waitUntilLoaded(stalledPage);
    await captureScreen(stalledPage, `${name}-error`);

    if (!getParams) {
      const emptyPage = await openPhone(await signInEmptyAccount(role), route);
      await waitUntilLoaded(emptyPage);
      await captureScreen(emptyPage, `${name}-empty`);
    }
  });
}
