import {
  BLOCK_OPERATIONS,
  setControls,
  suspendLongTimeouts,
  UNBLOCK_OPERATIONS,
} from '../support/app';
import { tapElement } from '../support/tap';
import type { ScreenScenario } from './driver';

export const runCameraScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
}) => {
  await launchApp({}, '/source?kind=passport');
  await inspectState('source-passport', t('source.tips.flat'));
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-passport', t('camera.passportHint'));
  await tapButton(t('common.close'));
  await tapButton(t('home.createVisa'));
  await inspectState('source-visa', t('source.tips.neutral'));
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-visa', t('camera.visaHint'));
  await tapButton(t('camera.timerOff'));
  await tapButton(t('camera.timerOn', { seconds: 3 }));
  await suspendLongTimeouts(page);
  await tapButton(t('camera.shutter'));
  await inspectState('camera-countdown', t('camera.seconds', { seconds: 10 }));
};

export const runLibraryScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
}) => {
  await launchApp(
    {
      camera: 'denied',
      library: 'denied',
      cameraError: 'start',
      librarySize: 0,
    },
    '/source?kind=visa',
  );
  await tapButton(t('source.chooseFromLibraryHint'));
  await inspectState('source-denied', t('source.libraryDenied'));
  await setControls(page, { camera: 'granted' });
  await tapButton(t('source.takePhotoHint'));
  await inspectState('camera-unavailable', t('camera.unavailableTitle'));
  await tapButton(t('source.chooseFromLibrary'));
  await inspectState('library-denied', t('library.deniedTitle'));
  await setControls(page, { library: 'granted', ...BLOCK_OPERATIONS });
  await inspectState('library-loading', t('library.loading'));
  await setControls(page, { failure: 'photoList', ...UNBLOCK_OPERATIONS });
  await inspectState('library-failed', t('library.errorTitle'));
  await setControls(page, { failure: 'none' });
  await tapButton(t('common.retry'));
  await inspectState('library-empty', t('library.emptyTitle'));
  await setControls(page, { library: 'limited', librarySize: 400 });
  await inspectState('library-limited', t('library.limited'));
  await setControls(page, { library: 'granted', failure: 'diskFull' });
  await inspectState('library-grid', t('library.allAlbums'));
  await tapButton(t('library.allYears'));
  await inspectState('library-years', t('library.choose.year'));
  await tapButton(t('library.allYears'));
  await tapButton(t('library.allAlbums'));
  await inspectState('library-albums', 'Holidays');
  await tapButton(t('library.allAlbums'));
  await setControls(page, BLOCK_OPERATIONS);
  await tapElement(page.getByTestId('photo-portrait'));
  await inspectState('library-importing', t('source.importing'));
  await setControls(page, UNBLOCK_OPERATIONS);
  await inspectState('library-import-failed', t('error.storageFull'));
};
