import { expect, type Page, test } from '@playwright/test';

import { openApp, restartApp } from './support/app';

const readControls = (page: Page) =>
  page.evaluate(() => window.preview?.getControls());

const getAppFrame = (page: Page) => page.getByTitle('Bingkai').contentFrame();

const getAppTitle = (page: Page) =>
  getAppFrame(page).getByText('Bingkai', { exact: true });

test.describe('in a phone-sized viewport', () => {
  test('shows the app without the control panel', async ({ page }) => {
    await openApp(page);
    await expect(page.getByText('Bingkai', { exact: true })).toBeVisible();
    await expect(page.getByLabel('Preview controls')).toHaveCount(0);
  });

  test('keeps the controls after a restart', async ({ page }) => {
    await openApp(page, { camera: 'denied', librarySize: 0 });
    await restartApp(page);
    expect(await readControls(page)).toMatchObject({
      camera: 'denied',
      librarySize: 0,
    });
  });
});

test.describe('on a desktop', () => {
  test.use({
    viewport: { width: 1440, height: 960 },
    isMobile: false,
    hasTouch: false,
  });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await getAppTitle(page).waitFor();
  });

  test("sets the app's window to 390 × 844", async ({ page }) => {
    const windowSize = await getAppTitle(page).evaluate(() => ({
      width: window.innerWidth,
      height: window.innerHeight,
    }));
    expect(windowSize).toEqual({ width: 390, height: 844 });
  });

  test('writes a changed control to the URL', async ({ page }) => {
    await page.getByLabel('Camera permission').selectOption('Denied');
    await expect(page).toHaveURL('/?camera=denied');
  });

  test('enlarges the text with the font scale', async ({ page }) => {
    const getTitleHeight = async () =>
      (await getAppTitle(page).boundingBox())?.height;
    const initialHeight = Number(await getTitleHeight());
    await page.getByLabel('Font scale').selectOption('200%');
    await expect.poll(getTitleHeight).toBeGreaterThan(initialHeight * 1.2);
  });

  test('approves a pending purchase', async ({ page }) => {
    await page.getByLabel('Prior purchase').selectOption('Pending');
    await page.getByRole('button', { name: 'Approve pending' }).click();
    const purchaseState = await getAppTitle(page).evaluate(
      () => window.preview?.getState().purchaseState,
    );
    expect(purchaseState).toBe('synced');
  });
});
