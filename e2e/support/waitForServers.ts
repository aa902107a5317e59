import { expect } from '@playwright/test';
import { API_URL, PHONE_OPTIONS } from './environment';

/** Waits for the API and for Metro's first build, so that no test's timeout includes them. */
export default async function waitForServers() {
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 60_000 });
  const bundle = await fetch(`${PHONE_OPTIONS.baseURL}/dev/index.bundle?platform=web&dev=true`);
  const text = await bundle.text();
  expect(bundle.ok, text.slice(0, 2000)).toBe(true);
}
