import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGS, findChromium } from './support/chromium';

/** Not the default port of `npm run dev`, so that both can run at once. */
const BUILD_PORT = Number(process.env.PORT ?? 8190);
const DEV_SERVER_PORT = BUILD_PORT + 1;

/** Allows for two busy cores and an empty Metro cache. */
const BUNDLE_TIMEOUT_MS = 600_000;

const repositoryRoot = join(__dirname, '..');

const getBaseUrl = (port: number): string =>
  process.env.BASE_URL ?? `http://localhost:${port}`;

const createWebServer = (command: string, port: number) => ({
  command,
  cwd: repositoryRoot,
  env: { PORT: `${port}` },
  url: getBaseUrl(port),
  timeout: BUNDLE_TIMEOUT_MS,
});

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
    baseURL: getBaseUrl(BUILD_PORT),
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    {
      name: 'dev-server',
      testMatch: 'devServer.e2e.ts',
      // The dev server bundles on the first request, and further workers would only wait for it.
      workers: 1,
      timeout: BUNDLE_TIMEOUT_MS,
      use: {
        baseURL: getBaseUrl(DEV_SERVER_PORT),
        actionTimeout: BUNDLE_TIMEOUT_MS,
      },
    },
    { name: 'phone', testMatch: '*.e2e.ts', testIgnore: 'devServer.e2e.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: process.env.BASE_URL
    ? undefined
    : [
        createWebServer('npm run dev', DEV_SERVER_PORT),
        createWebServer('node dev/serveBuild.mjs', BUILD_PORT),
      ],
});
