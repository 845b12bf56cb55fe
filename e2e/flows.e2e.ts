import { expect, type Page, test } from '@playwright/test';

import { createDriver, type Driver } from './scenarios/driver';
import { readSavedFiles, readSharedFiles, restartApp } from './support/app';
import { dragElement, pinchElement, twistElement } from './support/gestures';
import { tapElement } from './support/tap';

const launchDriver = async (page: Page): Promise<Driver> => {
  const driver = await createDriver(page, {
    language: 'en',
    fontScale: 1,
    inspectState: async () => undefined,
  });
  await driver.launchApp();
  return driver;
};

const openVisaEditor = async (page: Page): Promise<Driver> => {
  const driver = await launchDriver(page);
  await driver.importSample('visa', 'portrait');
  await page.getByText('Head size OK').waitFor();
  return driver;
};

const openPassportEditor = async (page: Page): Promise<Driver> => {
  const driver = await launchDriver(page);
  await driver.importSample('passport', 'passport');
  await page.getByText('Page found').waitFor();
  return driver;
};

const saveJpg = async ({
  page,
  openPreview,
  tapButton,
}: Driver): Promise<void> => {
  await openPreview();
  await tapButton('Save JPG');
  await page.getByText('Saved to your photos').waitFor();
};

/** Decodes with the browser, which shares no code with the encoder. */
const readSavedSize = async (page: Page) => {
  const [file] = await readSavedFiles(page);
  return page.evaluate(async (bytes) => {
    const { width, height } = await createImageBitmap(
      new Blob([new Uint8Array(bytes)]),
    );
    return { width, height };
  }, file!.bytes);
};

test('a library portrait becomes a 400 × 600 JPG', async ({ page }) => {
  await saveJpg(await openVisaEditor(page));

  expect(await readSavedSize(page)).toEqual({ width: 400, height: 600 });
});

test('a photographed booklet becomes a landscape page of 1,600 px', async ({
  page,
}) => {
  await saveJpg(await openPassportEditor(page));

  const { width, height } = await readSavedSize(page);
  expect(width).toBe(1600);
  expect(width / height).toBeCloseTo(1.42, 1);
});

test('a visa photo is saved while the browser is offline (acceptance 9)', async ({
  page,
  context,
}) => {
  // The preview loads the samples and the stand-in detector from its server; a phone has both on board.
  const driver = await openVisaEditor(page);
  await context.setOffline(true);

  await saveJpg(driver);

  expect(await readSavedFiles(page)).toHaveLength(1);
});

test('a whole run makes no request to another origin', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) =>
    origins.add(new URL(request.url()).origin),
  );

  const driver = await openVisaEditor(page);
  await saveJpg(driver);
  await driver.tapButton('Next: passport page');
  await driver.tapButton('Take photo, ');
  await tapElement(
    page.getByRole('button', { name: 'Take photo', exact: true }),
  );
  await page.getByText('Page found').waitFor();
  await saveJpg(driver);
  await driver.tapButton('Share as PDF');
  await expect.poll(() => readSharedFiles(page)).toHaveLength(1);

  expect([...origins]).toEqual([baseURL]);
});

test('an adjustment persists after a restart', async ({ page }) => {
  const { openPreview } = await openVisaEditor(page);
  await pinchElement(page.getByTestId('viewport'), 2);
  await openPreview();

  await restartApp(page);
  await page.getByTestId('project-row').tap();

  await expect(page.getByText('Head too large')).toBeVisible();
});

test.describe('real touches', () => {
  test('a drag moves the face off center', async ({ page }) => {
    await openVisaEditor(page);
    await dragElement(page.getByTestId('viewport'), { x: 80, y: 0 });

    await expect(page.getByText('Off-center')).toBeVisible();
  });

  test('a clockwise twist rotates the photo clockwise', async ({ page }) => {
    await openVisaEditor(page);
    await twistElement(page.getByTestId('viewport'), 40);

    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuenow',
      '15',
    );
  });

  test('dragging the brightness slider to its end gives +30', async ({
    page,
  }) => {
    await openPassportEditor(page);
    await dragElement(page.getByRole('slider'), { x: 130, y: 0 });

    await expect(page.getByText('+30')).toBeVisible();
  });

  test('a downward drag closes the source picker', async ({ page }) => {
    const { tapButton } = await launchDriver(page);
    await tapButton('Create visa photo');
    await dragElement(page.getByText('Neutral face'), { x: 0, y: 160 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
