import { expect, test } from '@playwright/test';

import { openEditor } from './scenarios/launch';
import { readSavedFiles } from './support/app';
import { doubleTapElement } from './support/tap';

/** Longer than a save or a navigation that a second tap would have started. */
const REACTION_TIMEOUT_MS = 1500;

test('a double tap on Preview does not save', async ({ page }) => {
  const { getButton, openPreview, tapButton } = await openEditor(page, 'visa');
  // With a stored output, Save JPG appears between the taps.
  await openPreview();
  await tapButton('Back to edit');

  await doubleTapElement(getButton('Preview'));

  await expect(getButton('Save JPG')).toBeVisible();
  await page.waitForTimeout(REACTION_TIMEOUT_MS);
  expect(await readSavedFiles(page)).toEqual([]);
});

test('a double tap on Save JPG does not open the next step', async ({
  page,
}) => {
  const { getButton, openPreview } = await openEditor(page, 'visa');
  await openPreview();

  await doubleTapElement(getButton('Save JPG'));

  await page.waitForTimeout(REACTION_TIMEOUT_MS);
  await expect(page.getByText('Saved to your photos')).toBeVisible();
});

test('a double tap on Share leaves its sheet open', async ({ page }) => {
  const { getButton, openPreview } = await openEditor(page, 'visa');
  await openPreview();

  await doubleTapElement(getButton('Share'));

  await page.waitForTimeout(REACTION_TIMEOUT_MS);
  await expect(getButton('Share JPG')).toBeVisible();
});

test("a double tap on a dialog's Delete does not press the control under it", async ({
  page,
}) => {
  const { getButton, tapButton } = await openEditor(page, 'visa');
  await tapButton('Back');
  await page.getByTestId('project-options').tap();
  await tapButton('Delete');
  await page.getByRole('alertdialog').waitFor();

  await doubleTapElement(getButton('Delete'));

  await page.waitForTimeout(REACTION_TIMEOUT_MS);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('project-row')).toHaveCount(0);
});

test('a double tap on an unchanged control presses it twice', async ({
  page,
}) => {
  const { getButton, openPreview } = await openEditor(page, 'passport');

  await doubleTapElement(getButton('Rotate right'));

  // A single 90° rotation would give a portrait output, whose height is 1,600 px.
  await openPreview();
  await expect(page.getByText(/^1600 × \d+ px/)).toBeVisible();
});
