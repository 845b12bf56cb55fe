import { type Controls, DEFAULT_CONTROLS } from '@dev/browser/controls';
import type { LaunchAction } from '@dev/browser/launchOptions';
import type { PreviewState } from '@dev/browser/previewApi';
import type { NamedFile } from '@dev/fileSystem.fake';
import type { SharedFile } from '@dev/sharing.fake';
import type { Page } from '@playwright/test';

/** Completes the waiting operations and blocks each later one. */
export const BLOCK_OPERATIONS = { operationDelay: 600_000 };
export const UNBLOCK_OPERATIONS = { operationDelay: 0 };

const waitForApp = async (page: Page): Promise<void> => {
  const loadingPage = page.locator('#loading');
  const loadingError = page.locator('#loading-error:not(:empty)');
  await page
    .locator('body:not(:has(#loading))')
    .or(loadingError)
    .waitFor({ state: 'attached' });
  if (await loadingPage.isVisible()) {
    throw new Error(`The app did not start: ${await loadingError.innerText()}`);
  }
};

/** Opens `path` with `controls` and every other control at its default. Stored data is kept. */
export const openApp = async (
  page: Page,
  controls: Partial<Controls> = {},
  path = '/',
): Promise<void> => {
  const query = new URLSearchParams(
    Object.entries({ ...DEFAULT_CONTROLS, ...controls }).map(
      ([name, value]) => [name, String(value)],
    ),
  );
  // Without the hot-reload socket, an edit during a run cannot restart the app.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await waitForApp(page);
};

/** Launches the app again at Home, with the same controls. */
export const restartApp = async (
  page: Page,
  action?: LaunchAction,
): Promise<void> => {
  await page.goto(action ? `/?${action}=1` : '/');
  await waitForApp(page);
};

/** Changes controls while the app runs. */
export const setControls = (
  page: Page,
  changes: Partial<Controls>,
): Promise<void> =>
  page.evaluate((argument) => window.preview!.setControls(argument), changes);

export const approvePendingPurchase = (page: Page): Promise<void> =>
  page.evaluate(() => window.preview!.approvePendingPurchase());

export const damageStoredData = (page: Page): Promise<void> =>
  page.evaluate(() => window.preview!.damageStoredData());

const readPreviewState = (page: Page): Promise<PreviewState> =>
  page.evaluate(() => window.preview!.getState());

export const readSavedFiles = async (page: Page): Promise<NamedFile[]> =>
  (await readPreviewState(page)).savedFiles;

export const readSharedFiles = async (page: Page): Promise<SharedFile[]> =>
  (await readPreviewState(page)).sharedFiles;

/** Keeps a timed state on screen: a later `setTimeout` of 1,000 ms or more never fires. */
export const suspendLongTimeouts = (page: Page): Promise<void> =>
  page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs >= 1000 ? 0 : setTimeout(handler, delayMs, ...args),
    });
  });
