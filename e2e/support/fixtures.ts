import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Account } from './api';
import { PHONE_OPTIONS } from './environment';
import { createInstitute, type Institute } from './institute';

export interface PhoneOptions {
  screen?: string;
  params?: object;
  permissions?: string[];
  usesFakeApi?: boolean;
  /** Runs before the app loads. */
  prepare?(page: Page): Promise<unknown>;
}

interface Fixtures {
  institute: Institute;
  /** Opens the app on a new phone, signed in as `account` if one is given. */
  openPhone(account?: Account, options?: PhoneOptions): Promise<Page>;
}

// Chromium logs each failed request, which tests of errors and of offline use cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

async function storeSession(page: Page, { session }: Account) {
  await page.addInitScript(
    secret => {
      // Only the first launch is signed in by the test, so that a sign-out survives a reload.
      if (!sessionStorage.getItem('hasLaunched')) {
        sessionStorage.setItem('hasLaunched', 'true');
        localStorage.setItem('chalkline.secret', secret);
      }
    },
    JSON.stringify({ formatVersion: 1, session }),
  );
}

function buildPreviewPath({ screen, params = {}, usesFakeApi }: PhoneOptions): string {
  const query = new URLSearchParams({
    ...(screen && { screen, params: JSON.stringify(params) }),
    ...(usesFakeApi && { api: 'fake' }),
  });
  return `/preview?${query}`;
}

/** A test fails if the app logs a warning or an error. */
export const test = base.extend<Fixtures>({
  institute: async ({}, provide) => provide(await createInstitute()),

  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const consoleProblems: string[] = [];

    await provide(async (account, options = {}) => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        permissions: options.permissions,
        reducedMotion: 'reduce',
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
      page.on('console', message => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !NETWORK_LOG_PATTERN.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      if (account) {
        await storeSession(page, account);
      }
      await options.prepare?.(page);
      await page.goto(buildPreviewPath(options));
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
