import { STORE_PRODUCT } from '@dev/billing.fake';

import { approvePendingPurchase, setControls } from '../support/app';
import type { ScreenScenario } from './driver';

/** Outlasts the scenario. */
const SLOW_STORE = { storeDelay: 600_000 };

export const runSettingsScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
}) => {
  const tapBack = () =>
    page.getByRole('button', { name: t('common.back'), exact: true }).tap();
  await launchApp();
  await tapButton(t('home.hideNotice'));
  await tapButton(t('language.title'));
  await inspectState('language', t('language.system'));
  await tapBack();
  await tapButton(t('settings.title'));
  await inspectState('settings', t('settings.appearance'));
  await tapButton(t('privacy.title'));
  await inspectState('privacy', t('privacy.detector.title'));
  await tapBack();
  await tapButton(t('paywall.restore'));
  await tapButton(t('settings.deleteAll'));
  await inspectState('settings-delete-dialog', t('settings.deleteAllTitle'));
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('common.delete') })
    .tap();
  await inspectState('settings-deleted', t('settings.deletedAll'));
};

export const runPaywallScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  tapButton,
  inspectState,
}) => {
  const unlockLabel = t('paywall.unlockFor', { price: STORE_PRODUCT.price });
  const reopenPaywall = async (): Promise<void> => {
    await tapButton(t('paywall.notNow'));
    await tapButton(t('paywall.title'));
  };
  await launchApp(SLOW_STORE, '/settings');
  await tapButton(t('paywall.title'));
  await inspectState('paywall-loading', t('paywall.loadingPrice'));
  await setControls(page, { storeDelay: 0, store: 'unavailable' });
  await reopenPaywall();
  await inspectState('paywall-unavailable', t('paywall.unavailable'));
  await setControls(page, { store: 'error' });
  await tapButton(t('common.retry'));
  await inspectState('paywall', unlockLabel);
  await tapButton(unlockLabel);
  await inspectState('paywall-error', t('paywall.error'));
  await setControls(page, SLOW_STORE);
  await tapButton(unlockLabel);
  await inspectState('paywall-busy', unlockLabel);
  await setControls(page, { storeDelay: 0, store: 'pending' });
  await reopenPaywall();
  await tapButton(t('paywall.restore'));
  await inspectState(
    'paywall-nothing-to-restore',
    t('paywall.nothingToRestore'),
  );
  await tapButton(unlockLabel);
  await inspectState('paywall-pending', t('paywall.pending'));

  await approvePendingPurchase(page);
  await inspectState('paywall-unlocked', t('paywall.unlockedBody'));
};
