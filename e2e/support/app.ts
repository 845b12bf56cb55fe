import { type Controls, DEFAULT_CONTROLS } from '@dev/browser/controls';
import type { LaunchAction } from '@dev/browser/launchOptions';
import type { PreviewApi, PreviewState } from '@dev/browser/previewApi';
import type { NamedFile } from '@dev/fileSystem.fake';
import type { SharedFile } from '@dev/sharing.fake';
import type { JSHandle, Page } from '@playwright/test';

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

const getPreview = async (page: Page): Promise<JSHandle<PreviewApi>> =>
  (await page.waitForFunction(() => window.preview)) as JSHandle<PreviewApi>;

/** Opens `path` with `controls` and every other control at its default. Stored data stays. */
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
export const setControls = async (
  page: Page,
  changes: Partial<Controls>,
): Promise<void> =>
  (await getPreview(page)).evaluate(
    (preview, argument) => preview.setControls(argument),
    changes,
  );

export const approvePendingPurchase = async (page: Page): Promise<void> =>
  (await getPreview(page)).evaluate((preview) =>
    preview.approvePendingPurchase(),
  );

export const damageStoredData = async (page: Page): Promise<void> =>
  (await getPreview(page)).evaluate((preview) => preview.damageStoredData());

const readPreviewState = async (page: Page): Promise<PreviewState> =>
  (await getPreview(page)).evaluate((preview) => preview.getState());

export const readSavedFiles = async (page: Page): Promise<NamedFile[]> =>
  (await readPreviewState(page)).savedFiles;

export const readSharedFiles = async (page: Page): Promise<SharedFile[]> =>
  (await readPreviewState(page)).sharedFiles;

/** Keeps a timed state on screen: from now on, a timeout of a second or more never fires. */
export const suspendLongTimeouts = (page: Page): Promise<void> =>
  page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs >= 1000 ? 0 : setTimeout(handler, delayMs, ...args),
    });
  });
