import type { Locator } from '@playwright/test';

import type { Point } from '@/types/geometry';

import {
  BLOCK_OPERATIONS,
  setControls,
  UNBLOCK_OPERATIONS,
} from '../support/app';
import { dragElement, rotateElement } from '../support/gestures';
import { tapElement } from '../support/tap';
import type { ScreenScenario } from './driver';

/** Returns `fraction` of the vector from `from` to `to`, two elements of the same size. */
const getOffset = async (
  from: Locator,
  to: Locator,
  fraction: number,
): Promise<Point> => {
  const start = (await from.boundingBox())!;
  const end = (await to.boundingBox())!;
  return { x: fraction * (end.x - start.x), y: fraction * (end.y - start.y) };
};

export const runVisaEditorScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  importSample,
  inspectState,
}) => {
  const viewport = page.getByTestId('viewport');
  await launchApp({ failure: 'detection' });
  await importSample('visa', 'portrait');
  await inspectState('editor-visa-failed', t('visaEditor.failed.title'));
  await setControls(page, { failure: 'none', ...BLOCK_OPERATIONS });
  await tapButton(t('common.retry'));
  await inspectState('editor-visa-detecting', t('visaEditor.detecting'));
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('editor-visa', t('visaEditor.headOk'));

  await dragElement(viewport, { x: 0, y: 30 });
  await inspectState('editor-visa-margin', t('visaEditor.margin.moveUp.title'));
  await rotateElement(viewport, 25);
  await inspectState('editor-visa-warnings', t('warning.headTilted.title'));

  await tapButton(t('editor.rotate'));
  // The preview's face detector may or may not find a sideways face.
  await page
    .getByText(t('visaEditor.sideways.title'))
    .or(page.getByText(t('warning.faceNotFound.title')))
    .waitFor();
  await inspectState('editor-visa-sideways', t('kind.visa'));
};

export const runVisaSubjectsScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  importSample,
  inspectState,
}) => {
  await launchApp();
  await importSample('visa', 'group');
  await inspectState('editor-multiple-faces', t('warning.multipleFaces.title'));
  await tapButton(t('common.retake'));
  await tapButton(t('source.chooseFromLibraryHint'));
  await page.getByTestId('photo-landscape').waitFor();
  await setControls(page, BLOCK_OPERATIONS);
  await tapElement(page.getByTestId('photo-landscape'));
  await page.getByText(t('source.importing')).waitFor();
  await setControls(page, BLOCK_OPERATIONS);
  await inspectState('editor-opening', t('editor.opening'));
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('editor-no-face', t('visaEditor.noFaceAdvice'));
};

export const runPassportEditorScenario: ScreenScenario = async ({
  t,
  launchApp,
  getButton,
  tapButton,
  importSample,
  inspectState,
}) => {
  const corner = getButton(t('passportEditor.corners.bottomRight'));
  const topRight = getButton(t('passportEditor.corners.topRight'));
  await launchApp();
  await importSample('passport', 'passport');
  await inspectState('editor-passport', t('passportEditor.passedAdvice'));

  await dragElement(corner, await getOffset(corner, topRight, 0.3), () =>
    inspectState('editor-passport-magnifier', t('warning.mrzCropped.title')),
  );
  await dragElement(corner, await getOffset(corner, topRight, 0.95));
  await inspectState(
    'editor-passport-overlap',
    t('passportEditor.sideTooShort.title'),
  );

  await tapButton(t('common.reset'));
  await tapButton(t('passportEditor.showWholePhoto'));
  await inspectState('editor-passport-whole', t('passportEditor.passedAdvice'));
  await tapButton(t('passportEditor.zoomToPage'));
  await tapButton(t('editor.rotate'));
  await inspectState(
    'editor-passport-rotated',
    t('warning.pageNotUpright.title'),
  );

  await launchApp();
  await importSample('passport', 'landscape');
  await inspectState('editor-no-page', t('warning.pageNotFound.title'));
};
