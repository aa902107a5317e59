import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { typography } from '../../src/theme/typography';
import { expectAccessibleControls } from './accessibility';
import type { Account } from './api';
import { expectText } from './controls';
import { signInDemoAccount } from './demoAccounts';
import { API_URL, PHONE_OPTIONS } from './environment';
import { expect, test, type PhoneOptions } from './fixtures';
import { createEmptyInstitute, createInstitute } from './institute';
import { relaunchOffline } from './network';

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_TEXT_SCALE = 1.3;
const LAYOUT_DELAY_MS = 300;
const CACHE_WRITE_DELAY_MS = 1200;

// react-native-web has no font scale, and ignores maxFontSizeMultiplier and adjustsFontSizeToFit.
const LARGE_TEXT_CSS = Object.values(typography)
  .map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * LARGE_TEXT_SCALE}px !important;
        line-height: ${lineHeight * LARGE_TEXT_SCALE}px !important;
      }`,
  )
  .concat(
    `input, textarea { font-size: ${typography.input.fontSize * LARGE_TEXT_SCALE}px !important }`,
  )
  .join('\n');

async function writeScreenshot(page: Page, directory: string, name: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${directory}/${name}.png` });
}

/** Writes screenshots/<size>/<name>.png for both phone sizes, and for 130% text on the smaller. */
export async function captureScreen(page: Page, name: string) {
  await page.setViewportSize(SMALL_VIEWPORT);
  await writeScreenshot(page, '360x640', name);

  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await writeScreenshot(page, '360x640-large-text', name);
  await largeTextStyle.evaluate(element => (element as Element).remove());

  await page.setViewportSize(PHONE_OPTIONS.viewport);
  await writeScreenshot(page, '390x844', name);
  await expectAccessibleControls(page, name);
}

export async function waitUntilLoaded(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function scrollDown(page: Page, distance = 700) {
  await page.mouse.move(8, 450);
  await page.mouse.wheel(0, distance);
}

async function signInEmptyAccount(role: Schemas['Role']): Promise<Account> {
  if (role === 'management') {
    return createEmptyInstitute();
  }
  const institute = await createInstitute();
  return role === 'student' ? institute.createStudent() : institute.teacher;
}

/** Captures a screen while its requests are pending, and again after they fail. */
export async function captureLoadFailure(
  name: string,
  openScreen: (prepare: PhoneOptions['prepare']) => Promise<Page>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  const json = { code: 'internal_error', message: '', fieldErrors: [] };
  const page = await openScreen(newPage =>
    newPage.route(`${API_URL}/**`, request =>
      failure.then(() => request.fulfill({ status: 500, json })),
    ),
  );
  await page.getByRole('heading').first().waitFor();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await waitUntilLoaded(page);
  await captureScreen(page, `${name}-error`);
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

    await captureLoadFailure(name, prepare => openPhone(account, { ...route, prepare }));

    if (!getParams) {
      const emptyPage = await openPhone(await signInEmptyAccount(role), route);
      await waitUntilLoaded(emptyPage);
      await captureScreen(emptyPage, `${name}-empty`);
    }
  });
}
