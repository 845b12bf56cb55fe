import { setControls } from '../support/app';
import { dragElement, pinchElement } from '../support/gestures';
import type { ScreenScenario } from './driver';

export const runVisaScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
  openPreview,
}) => {
  await launchApp();
  await inspectState('home-empty', t('home.emptyTitle'));
  await tapButton(t('home.createVisa'));
  await inspectState('source-visa', t('source.takePhotoHint'));
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-visa', t('camera.visaHint'));
  await tapButton(t('camera.timerOff'));
  await tapButton(t('camera.timerOn', { seconds: 3 }));
  await tapButton(t('camera.shutter'));
  await inspectState('camera-countdown', t('camera.seconds', { seconds: 10 }));
  await inspectState('editor-visa', t('visaEditor.headOk'));
  await pinchElement(page.getByTestId('viewport'), 2);
  await inspectState('editor-visa-warning', t('warning.headTooLarge.title'));
  await tapButton(t('common.reset'));
  await openPreview();
  await inspectState('preview-visa', t('checks.framing'));
  await page
    .getByRole('button', { name: t('preview.share'), exact: true })
    .tap();
  await inspectState('share-sheet', t('preview.sharePrintHint'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .tap({ position: { x: 20, y: 20 } });
  await setControls(page, { failure: 'save' });
  await tapButton(t('preview.save'));
  await inspectState('preview-save-failed', t('error.save'));
  await setControls(page, { failure: 'none', addOnly: 'denied' });
  await tapButton(t('preview.save'));
  await inspectState('preview-shared-instead', t('preview.sharedInstead'));
};

export const runPassportScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  getButton,
  tapButton,
  importSample,
  inspectState,
  openPreview,
}) => {
  await launchApp();
  await importSample('visa', 'portrait');
  await openPreview();
  await page.getByRole('textbox').fill('Alex');
  await tapButton(t('preview.save'));
  await inspectState('preview-saved', t('preview.saved'));
  await tapButton(t('preview.next.passport'));
  await inspectState('source-passport', t('source.tips.corners'));
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-passport', t('camera.passportHint'));
  await tapButton(t('camera.shutter'));
  await inspectState('editor-passport', t('passportEditor.mrzInside'));
  const corner = getButton(t('passportEditor.corners.bottomRight'));
  await dragElement(corner, { x: -34, y: -40 }, () =>
    inspectState('editor-passport-magnifier', t('warning.mrzCropped.title')),
  );
  // Three quarters of the way to the opposite corner, the shape is concave on any screen.
  const from = await corner.boundingBox();
  const to = await getButton(t('passportEditor.corners.topLeft')).boundingBox();
  await dragElement(corner, {
    x: 0.75 * (to!.x - from!.x),
    y: 0.75 * (to!.y - from!.y),
  });
  await inspectState(
    'editor-passport-invalid',
    t('passportEditor.notConvex.title'),
  );
  await tapButton(t('common.reset'));
  await openPreview();
  await inspectState('preview-passport', t('checks.mrz'));
  await tapButton(t('preview.backToEdit'));
  await page.getByRole('button', { name: t('common.back'), exact: true }).tap();
  await tapButton(t('home.hideNotice'));
  await inspectState('home-projects', t('home.projects'));
  await dragElement(page.getByTestId('project-row').first(), { x: -120, y: 0 });
  await inspectState('home-swiped', t('home.projects'));
  await page.getByTestId('swipe-delete').first().tap();
  await inspectState('home-delete-dialog', t('home.deleteTitle'));
};

export const runWarningsScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  importSample,
  inspectState,
  openPreview,
}) => {
  await launchApp();
  await importSample('visa', 'group');
  await inspectState('editor-multiple-faces', t('warning.multipleFaces.title'));
  await tapButton(t('common.retake'));
  await tapButton(t('source.chooseFromLibraryHint'));
  await page.getByTestId('photo-landscape').tap();
  await inspectState('editor-no-face', t('warning.faceNotFound.title'));
  await openPreview();
  await inspectState('preview-warnings', t('checks.skipped'));
  await launchApp();
  await importSample('passport', 'landscape');
  await inspectState('editor-no-page', t('warning.pageNotFound.title'));
};
