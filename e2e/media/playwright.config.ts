/** `npm run test:media` runs this in the network namespace that dev/media/run-isolated.sh makes. */
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const { launchOptions } = baseConfig.use!;

export default defineConfig({
  ...baseConfig,
  workers: 1,
  globalSetup: '../support/waitForServers.ts',
  outputDir: '../../test-results/media',
  projects: [
    { name: 'media', testMatch: 'media.spec.ts' },
    { name: 'benchmark', testMatch: 'firstFrame.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  use: {
    ...baseConfig.use,
    launchOptions: {
      ...launchOptions,
      args: [
        ...launchOptions!.args!,
        // A low frame rate keeps video encoding from saturating two cores.
        '--use-fake-device-for-media-stream=fps=5',
        '--use-fake-ui-for-media-stream',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  webServer: {
    ...baseConfig.webServer,
    command: 'node dev/start.mjs --reset --no-seed',
    cwd: '../..',
  },
});
