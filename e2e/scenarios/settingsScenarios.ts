import { STORE_PRODUCT } from '@dev/billing.fake';

import {
  approvePendingPurchase,
  setControls,
  suspendLongTimeouts,
} from '../support/app';
import type { ScreenScenario } from './driver';

/** The delay exceeds the test timeout. */
const BLOCK_STORE = { storeDelay: 600_000 };

export const runPrivacyScenario: ScreenScenario = async ({
  page,
  t,
  launchApp,
  inspectState,
}) => {
  await launchApp({}, '/privacy');
  await inspectState('privacy', t('privacy.photos.title'));
  await page.getByText(t('privacy.deletion.body')).scrollIntoViewIfNeeded();
  await inspectState('privacy-end', t('privacy.deletion.title'));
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
  await launchApp(BLOCK_STORE, '/settings');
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
  await setControls(page, { store: 'pending' });
  await tapButton(t('paywall.restore'));
  await inspectState(
    'paywall-nothing-to-restore',
    t('paywall.nothingToRestore'),
  );
  await tapButton(unlockLabel);
  await inspectState('paywall-pending', t('paywall.pending'));
  await tapButton(t('paywall.notNow'));
  await inspectState('settings-pending', t('paywall.pending'));
  await tapButton(t('paywall.title'));
  await setControls(page, BLOCK_STORE);
  await tapButton(t('paywall.askAgain'));
  await inspectState('paywall-busy', t('paywall.askAgain'));

  await suspendLongTimeouts(page);
  await approvePendingPurchase(page);
  await inspectState('paywall-unlocked', t('paywall.unlockedBody'));
};
