import { damageStoredData } from '../support/app';
import type { ScreenScenario } from './driver';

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
