import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { API_PORT, METRO_PORT, PHONE_OPTIONS } from './e2e/support/environment';

function findChromium(): string {
  const command = 'command -v chromium || command -v chromium-browser || command -v google-chrome';
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: 'utf8' }).trim();
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/waitForServers.ts',
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        // An emulated GPU uses more CPU than software compositing.
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  // The same processes as `npm run dev`, on other ports and a database of their own.
  webServer: {
    command: 'node dev/start.mjs --reset',
    env: { API_PORT, METRO_PORT, DATABASE_SUFFIX: '_e2e' },
    url: `http://localhost:${METRO_PORT}/preview`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
