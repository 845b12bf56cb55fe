import { expect, type Page, test } from '@playwright/test';

import type { Driver } from './scenarios/driver';
import { openEditor, openHome } from './scenarios/launch';
import { readSavedFiles, readSharedFiles, restartApp } from './support/app';
import { dragElement, pinchElement, rotateElement } from './support/gestures';
import { tapElement } from './support/tap';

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

test('saves a library portrait as a 400 × 600 JPG', async ({ page }) => {
  await saveJpg(await openEditor(page, 'visa'));

  expect(await readSavedSize(page)).toEqual({ width: 400, height: 600 });
});

test('saves a booklet photo as a landscape JPG 1,600 px wide', async ({
  page,
}) => {
  await saveJpg(await openEditor(page, 'passport'));

  const { width, height } = await readSavedSize(page);
  expect(width).toBe(1600);
  expect(width / height).toBeCloseTo(1.42, 1);
});

test('saves a visa photo while the browser is offline (acceptance 9)', async ({
  page,
  context,
}) => {
  // The preview loads the samples and the face detector from its server; on a phone both are local.
  const driver = await openEditor(page, 'visa');
  await context.setOffline(true);

  await saveJpg(driver);

  expect(await readSavedFiles(page)).toHaveLength(1);
});

test('requests no other origin while exporting both kinds', async ({
  page,
  context,
  baseURL,
}) => {
  const origins = new Set<string>();
  context.on('request', (request) =>
    origins.add(new URL(request.url()).origin),
  );

  const driver = await openEditor(page, 'visa');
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
  const { openPreview } = await openEditor(page, 'visa');
  await pinchElement(page.getByTestId('viewport'), 2);
  await openPreview();

  await restartApp(page);
  await page.getByTestId('project-row').tap();

  await expect(page.getByText('Head too large')).toBeVisible();
});

test.describe('touch gestures', () => {
  test('a drag moves the face off center', async ({ page }) => {
    await openEditor(page, 'visa');
    await dragElement(page.getByTestId('viewport'), { x: 80, y: 0 });

    await expect(page.getByText('Off-center')).toBeVisible();
  });

  test('a clockwise two-finger rotation increases the angle', async ({
    page,
  }) => {
    await openEditor(page, 'visa');
    await rotateElement(page.getByTestId('viewport'), 40);

    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuenow',
      '15',
    );
  });

  test('dragging the brightness slider to its end sets +30', async ({
    page,
  }) => {
    await openEditor(page, 'passport');
    await dragElement(page.getByRole('slider'), { x: 130, y: 0 });

    await expect(page.getByText('+30')).toBeVisible();
  });

  test('a downward drag closes the source picker', async ({ page }) => {
    const { tapButton } = await openHome(page);
    await tapButton('Create visa photo');
    await dragElement(page.getByText('Neutral face'), { x: 0, y: 160 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
