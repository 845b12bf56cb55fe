/** Tests the screens with the real billing service and the mock of expo-iap. */
import '@dev/testing/native/install';

import { createTestServices } from '@dev/testing/createTestServices';
import { IS_IOS } from '@dev/testing/native/disk';
import {
  emitPurchase,
  setPurchase,
  storeState,
} from '@dev/testing/native/iap.mock';
import { renderApp } from '@dev/testing/renderApp';
import { getButton, pressButton, queryButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';
import { ErrorCode } from 'expo-iap';

import { createBillingService } from './billing.service';

const UNLOCK_LABEL = 'Unlock · Rp 49.000';
const UNLOCKED_MESSAGE = 'Unlimited saves unlocked';
const PENDING_MESSAGE = /^Waiting for approval/;
const UNAVAILABLE_MESSAGE = 'Store unavailable, try again when online';

/** Passing the result of an earlier call restarts the app with its storage. */
const renderPaywall = (fakes = createTestServices()) =>
  renderApp(
    { ...fakes, billing: createBillingService(fakes.errorLog) },
    { initialUrl: '/paywall' },
  );

const renderPendingPurchase = async () => {
  storeState.outcome = 'pending';
  const services = await renderPaywall();
  await pressButton(UNLOCK_LABEL);
  return services;
};

it('unlocks after a purchase', async () => {
  await renderPaywall();

  await pressButton(UNLOCK_LABEL);

  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
});

it('unlocks after a purchase on a full disk', async () => {
  const { storage } = await renderPaywall();
  storage.isDiskFull = true;

  await pressButton(UNLOCK_LABEL);

  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
});

it('shows no message after a cancelled purchase', async () => {
  storeState.outcome = ErrorCode.UserCancelled;
  await renderPaywall();
  const textCount = screen.getAllByText(/./).length;

  await pressButton(UNLOCK_LABEL);

  expect(screen.getAllByText(/./)).toHaveLength(textCount);
  expect(getButton(UNLOCK_LABEL)).toBeEnabled();
});

describe('a pending purchase', () => {
  it('stays pending after Restore purchases', async () => {
    await renderPendingPurchase();

    await pressButton('Restore purchases');

    expect(screen.getByText(PENDING_MESSAGE)).toBeVisible();
  });

  it('replaces the price after a restart', async () => {
    await renderPaywall(await renderPendingPurchase());

    expect(screen.getByText(PENDING_MESSAGE)).toBeVisible();
    expect(queryButton(UNLOCK_LABEL)).toBeNull();
  });

  it('unlocks when it is approved', async () => {
    await renderPendingPurchase();

    await act(async () => emitPurchase(setPurchase()));

    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  });
});

describe('offline', () => {
  it('reports a purchase as unavailable', async () => {
    await renderPaywall();
    storeState.isReachable = false;

    await pressButton(UNLOCK_LABEL);

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });

  it('loads the price on Try again once the store is reachable', async () => {
    storeState.isReachable = false;
    await renderPaywall();
    storeState.isReachable = true;

    await pressButton('Try again');

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(getButton(UNLOCK_LABEL)).toBeEnabled();
  });
});

describe('after a reinstall', () => {
  it('unlocks at start when the store lists the purchase', async () => {
    setPurchase();

    await renderPaywall();

    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  });

  it('unlocks on Restore purchases when the first query did not list the purchase', async () => {
    await renderPaywall();
    setPurchase();
    if (IS_IOS) storeState.unsyncedPurchases = storeState.purchases.splice(0);

    await pressButton('Restore purchases');

    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  });

  if (IS_IOS) {
    it('shows no message after a cancelled sign-in', async () => {
      storeState.syncErrorCode = ErrorCode.UserCancelled;
      await renderPaywall();
      const textCount = screen.getAllByText(/./).length;

      await pressButton('Restore purchases');

      expect(screen.getAllByText(/./)).toHaveLength(textCount);
    });
  }
});
