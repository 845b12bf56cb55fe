import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { STORE_PRODUCT } from '@dev/billing.fake';
import { expect, type Page, test } from '@playwright/test';
import { unzipSync } from 'fflate';

import type { Driver } from './scenarios/driver';
import { openHome } from './scenarios/launch';
import { readSavedFiles, readSharedFiles } from './support/app';
import { tapElement } from './support/tap';

/** Each traveler's passport in dev/samples, by the given name in its MRZ. */
const PASSPORT_FILES = {
  alex: 'passport-booklet.jpg',
  sam: 'passport-sam.jpg',
  robin: 'passport-robin.jpg',
  kim: 'passport-kim.jpg',
};

const getDigest = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

/** Opens Home and returns the driver and a getter of the tap count. */
const launchWithTapCounter = async (
  page: Page,
): Promise<[Driver, () => Promise<number>]> => {
  const driver = await openHome(page);
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('touchend', () => (state.tapCount += 1), true);
    return state;
  });
  return [driver, () => counter.evaluate(({ tapCount }) => tapCount)];
};

/** Navigates from the source picker to Preview and taps Save JPG. */
const saveLibraryPhoto = async (
  { page, t, tapButton, openPreview }: Driver,
  photoId: string,
): Promise<void> => {
  await tapButton(t('source.chooseFromLibraryHint'));
  await tapElement(page.getByTestId(`photo-${photoId}`));
  await openPreview();
  await tapButton(t('preview.save'));
};

const addPassportsToLibrary = async (page: Page): Promise<void> => {
  for (const name of Object.values(PASSPORT_FILES)) {
    const bytes = await readFile(join(__dirname, '../dev/samples', name));
    await page.evaluate((file) => window.preview!.addPhoto(file), {
      name,
      bytes: new Uint8Array(bytes),
    });
  }
};

test('saves one visa photo in five taps', async ({ page }) => {
  const [driver, getTapCount] = await launchWithTapCounter(page);

  await driver.tapButton('Create visa photo');
  await saveLibraryPhoto(driver, 'portrait');

  await expect.poll(() => readSavedFiles(page)).toHaveLength(1);
  expect(await getTapCount()).toBe(5);
});

test('exports twelve files of four travelers in at most 44 taps', async ({
  page,
}) => {
  test.slow();
  const [driver, getTapCount] = await launchWithTapCounter(page);
  const { t, tapButton } = driver;
  const givenNames = Object.keys(PASSPORT_FILES);
  await addPassportsToLibrary(page);

  for (const index of givenNames.keys()) {
    await tapButton(t(index === 0 ? 'home.createVisa' : 'preview.addTraveler'));
    await saveLibraryPhoto(driver, 'portrait');
    // The first traveler has used both free saves.
    if (index === 1)
      await tapButton(t('paywall.unlockFor', { price: STORE_PRODUCT.price }));
    await tapButton(t('preview.next.passport'));
    await saveLibraryPhoto(driver, `asset-${index + 1}`);
  }
  await tapButton(t('common.done'));
  await tapButton(t('exportAll.title'));
  await tapButton('Share 12 files');

  await expect.poll(() => readSharedFiles(page)).toHaveLength(1);
  const [archive] = await readSharedFiles(page);
  const entries = unzipSync(archive!.bytes);
  expect(Object.keys(entries)).toEqual(
    givenNames.flatMap((name, index) =>
      ['visa-photo.jpg', 'passport-page.jpg', 'passport-page.pdf'].map(
        (suffix) => `${index + 1}-${name}-sample-${suffix}`,
      ),
    ),
  );
  const archivedJpgs = Object.entries(entries)
    .filter(([name]) => name.endsWith('.jpg'))
    .map(([, bytes]) => getDigest(bytes));
  const savedJpgs = await readSavedFiles(page);
  expect(archivedJpgs).toEqual(savedJpgs.map(({ bytes }) => getDigest(bytes)));
  expect(await getTapCount()).toBeLessThanOrEqual(44);
});
