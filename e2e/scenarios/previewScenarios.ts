import type { Page } from '@playwright/test';

import {
  BLOCK_OPERATIONS,
  setControls,
  suspendLongTimeouts,
  UNBLOCK_OPERATIONS,
} from '../support/app';
import { pinchElement } from '../support/gestures';
import { tapElement } from '../support/tap';
import type { Driver, ScreenScenario } from './driver';

const tapExactButton = ({ page }: Driver, name: string): Promise<void> =>
  tapElement(page.getByRole('button', { name, exact: true }).last());

const closeSheet = ({ page, t }: Driver): Promise<void> =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .tap({ position: { x: 20, y: 20 } });

/** Returns the flat sample page with a white spot over the middle of its MRZ. */
const createGlarePage = async (page: Page): Promise<Buffer> => {
  const dataUrl = await page.evaluate(async () => {
    const response = await fetch('/vendor/samples/passport-page.jpg');
    const image = await createImageBitmap(await response.blob());
    const { width, height } = image;
    const canvas = document.createElement('canvas');
    const context = Object.assign(canvas, { width, height }).getContext('2d')!;
    context.drawImage(image, 0, 0);
    context.filter = 'blur(12px)';
    context.fillStyle = 'white';
    context.arc(0.55 * width, 0.86 * height, 0.07 * width, 0, 2 * Math.PI);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
};

export const runVisaPreviewScenario: ScreenScenario = async (driver) => {
  const { page, t, tapButton, inspectState } = driver;
  await driver.launchApp();
  await driver.importSample('visa', 'portrait');
  await page.getByText(t('visaEditor.headOk')).waitFor();
  await driver.openPreview();
  await inspectState('preview-visa', t('checks.noProblems'));
  await tapButton(t('checks.noProblems'));
  await inspectState('preview-checks', t('checks.sharpness'));
  await tapButton(t('preview.enlarge'));
  await pinchElement(page.getByTestId('image-viewer'), 1.5);
  await inspectState('preview-full-screen', t('checks.noProblems'));
  await tapButton(t('common.close'));
  await tapExactButton(driver, t('preview.share'));
  await inspectState('preview-share-sheet', t('preview.sharePrintHint'));
  await closeSheet(driver);
  await setControls(page, { failure: 'save' });
  await tapButton(t('preview.save'));
  await inspectState('preview-save-failed', t('error.save'));
  await setControls(page, { failure: 'none', addOnly: 'denied' });
  await tapButton(t('preview.save'));
  await inspectState('preview-shared-instead', t('preview.sharedInstead'));
  await setControls(page, { addOnly: 'granted' });
  await tapButton(t('preview.save'));
  await inspectState('preview-saved', t('preview.saved'));
};

export const runPreviewProblemsScenario: ScreenScenario = async (driver) => {
  const { page, t, tapButton, inspectState } = driver;
  await driver.launchApp({ failure: 'detection' });
  await driver.importSample('visa', 'portrait');
  await driver.openPreview();
  await inspectState(
    'preview-detector-failed',
    t('checks.detectorFailed.visa'),
  );
  await setControls(page, { failure: 'none', ...BLOCK_OPERATIONS });
  await tapButton(t('common.retry'));
  await inspectState('preview-checking', t('checks.running'));
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('preview-adjust', t('remedy.adjust'));
  await driver.launchApp();
  await driver.importSample('visa', 'landscape');
  await page.getByText(t('warning.faceNotFound.title')).waitFor();
  await setControls(page, { failure: 'render', ...BLOCK_OPERATIONS });
  await tapExactButton(driver, t('common.preview'));
  await inspectState('preview-rendering', t('preview.rendering'));
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('preview-render-failed', t('preview.errorTitle'));
  await setControls(page, { failure: 'none' });
  await tapButton(t('common.retry'));
  await inspectState(
    'preview-no-face',
    t('warning.faceNotFound.advice_retake'),
  );
  await setControls(page, BLOCK_OPERATIONS);
  await tapButton(t('preview.save'));
  await inspectState('preview-saving', t('preview.save'));
  await tapExactButton(driver, t('common.back'));
  await suspendLongTimeouts(page);
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('editor-saved-toast', t('preview.saved'));
};

export const runPassportPreviewScenario: ScreenScenario = async (driver) => {
  const { page, t, tapButton, inspectState } = driver;
  const previewFile = async (file: string | Buffer): Promise<void> => {
    await driver.browseFile(file);
    await page.getByText(t('passportEditor.pageFound')).last().waitFor();
    await driver.openPreview();
  };
  await driver.launchApp();
  await tapElement(page.getByTestId('card-passport'));
  await previewFile(await createGlarePage(page));
  await inspectState('preview-mrz-unreadable', t('remedy.retake'));
  await tapButton(t('remedy.retake'));
  await previewFile('passport-expired.jpg');
  await inspectState('preview-expired', t('warning.passportExpired.title'));
  await tapButton(t('remedy.renewPassport'));
  await previewFile('passport-booklet.jpg');
  await inspectState('preview-whose-passport', t('holder.title'));
  await tapButton(t('holder.add'));
  await page.getByTestId('output-image').scrollIntoViewIfNeeded();
  await inspectState('preview-passport', t('checks.mrzRead'));
};

export const runFormGuideScenario: ScreenScenario = async (driver) => {
  const { page, t, tapButton, inspectState } = driver;
  await driver.launchApp();
  await driver.importSample('visa', 'portrait');
  await driver.openPreview();
  await tapButton(t('preview.save'));
  await tapButton(t('common.done'));
  await tapButton(t('guide.title'));
  await inspectState('guide-no-passport', t('guide.noPassport'));
  await tapButton(t('guide.create.passport'));
  await driver.browseFile('passport-booklet.jpg');
  await page.getByText(t('passportEditor.pageFound')).waitFor();
  await driver.openPreview();
  await tapButton(t('preview.save'));
  await inspectState('preview-traveler-complete', t('preview.addTraveler'));
  await tapButton(t('preview.next.formGuide'));
  await inspectState('guide', t('guide.caution'));
  await tapButton(
    t('guide.copy', { label: t('passport.surname'), value: 'SAMPLE' }),
  );
  await page.getByText(t('guide.independent')).scrollIntoViewIfNeeded();
  await inspectState('guide-copied', t('guide.independent'));
  await tapButton(t('refusal.title'));
  await inspectState('guide-refusals', t('refusal.noFace'));
};
