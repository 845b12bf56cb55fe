import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './support/chromium';

/** Not the port of `npm run dev`, so that both can run at once. */
const TEST_PORT = '8190';

const repositoryRoot = join(__dirname, '..');
const testServerUrl = `http://localhost:${TEST_PORT}`;

// The timeouts allow for two cores and an empty Metro cache.
export default defineConfig({
  outputDir: join(repositoryRoot, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  // Some tests depend on short intervals, such as a double tap, which a stalled machine can miss.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: process.env.BASE_URL ?? testServerUrl,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'bundle', testMatch: 'support/bundle.setup.ts', timeout: 600_000 },
    { name: 'phone', testMatch: '*.e2e.ts', dependencies: ['bundle'] },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      dependencies: ['bundle'],
    },
  ],
  webServer: process.env.BASE_URL
    ? undefined
    : {
        command: 'node dev/start.mjs',
        cwd: repositoryRoot,
        env: { PORT: TEST_PORT },
        url: testServerUrl,
        timeout: 180_000,
      },
});
