import { expect, request } from '@playwright/test';
import { API_URL, PHONE_OPTIONS } from './environment';

// With an empty cache and few cores, the build can exceed the 5 minutes that fetch() allows.
const BUILD_TIMEOUT_MS = 15 * 60_000;

/** Waits for the API and for Metro's first build, so that no test's timeout includes them. */
export default async function waitForServers() {
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 120_000 });
  const client = await request.newContext({ timeout: BUILD_TIMEOUT_MS });
  const bundle = await client.get(
    `${PHONE_OPTIONS.baseURL}/dev/index.bundle?platform=web&dev=true`,
  );
  expect(bundle.ok(), (await bundle.text()).slice(0, 2000)).toBe(true);
  await client.dispose();
}
