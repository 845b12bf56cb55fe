import { damageStoredData, setControls } from '../support/app';
import type { ScreenScenario } from './driver';

/** Keeps each operation busy. Setting either value lets the waiting operations finish. */
const HELD = { operationDelay: 600_000 };
const RELEASED = { operationDelay: 0 };

export const runSourcesScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
}) => {
  await launchApp({
    camera: 'denied',
    library: 'denied',
    cameraError: 'start',
    librarySize: 0,
  });
  await tapButton(t('home.createVisa'));
  await tapButton(t('source.takePhotoHint'));
  await inspectState('source-camera-denied', t('source.cameraDenied'));
  await tapButton(t('source.chooseFromLibraryHint'));
  await inspectState('source-library-denied', t('source.libraryDenied'));
  await setControls(page, { camera: 'granted' });
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-unavailable', t('camera.unavailableTitle'));
  await tapButton(t('source.chooseFromLibrary'));
  await inspectState('library-denied', t('library.deniedTitle'));
  await setControls(page, { library: 'granted', ...HELD });
  await inspectState('library-loading', t('library.loading'));
  await setControls(page, { failure: 'photoList', ...RELEASED });
  await inspectState('library-failed', t('library.errorTitle'));
  await setControls(page, { failure: 'none' });
  await tapButton(t('common.retry'));
  await inspectState('library-empty', t('library.emptyTitle'));
  await setControls(page, { library: 'limited', librarySize: 60 });
  await inspectState('library-limited', t('library.limited'));
  await setControls(page, { library: 'granted', failure: 'diskFull' });
  await inspectState('library-grid', t('library.title'));
  await page.getByTestId('photo-portrait').tap();
  await inspectState('library-import-failed', t('error.storageFull'));
};

export const runBusyStatesScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
  openPreview,
}) => {
  await launchApp({}, '/library?kind=visa');
  const photo = page.getByTestId('photo-portrait');
  await photo.waitFor();
  await setControls(page, HELD);
  await photo.tap();
  await inspectState('library-importing', t('source.importing'));
  await setControls(page, HELD);
  await inspectState('editor-opening', t('editor.opening'));
  await setControls(page, HELD);
  await inspectState('editor-detecting', t('visaEditor.detecting'));
  await setControls(page, RELEASED);
  await page.getByText(t('visaEditor.headOk')).waitFor();
  await setControls(page, { failure: 'render', ...HELD });
  await tapButton(t('common.preview'));
  await inspectState('preview-rendering', t('preview.rendering'));
  await setControls(page, HELD);
  await inspectState('preview-failed', t('preview.errorTitle'));
  await setControls(page, { failure: 'none', ...RELEASED });
  await tapButton(t('preview.backToEdit'));
  await openPreview();
  await setControls(page, HELD);
  await tapButton(t('preview.save'));
  await inspectState('preview-saving', t('preview.save'));
};

export const runDamagedDataScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  importSample,
  inspectState,
}) => {
  await launchApp({}, '/no-such-page');
  await inspectState('not-found', t('failure.notFoundTitle'));
  await tapButton(t('common.goHome'));
  await importSample('visa', 'landscape');
  await page.getByText(t('warning.faceNotFound.title')).waitFor();
  await launchApp({ failure: 'storageLoad' });
  await inspectState('load-failed', t('failure.loadTitle'));
  await damageStoredData(page);
  await launchApp();
  await inspectState('home-damaged-record', t('home.unreadable'));
  await page.getByTestId('project-row').tap();
  await inspectState('editor-source-missing', t('error.sourceMissing'));
};
