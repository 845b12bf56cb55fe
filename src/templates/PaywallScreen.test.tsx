import type { FakeBillingOptions } from '@dev/billing.fake';
import { renderPreview, waitForPaywallClose } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { seedSettings } from '@dev/testing/seedProjects';
import {
  advanceTime,
  getButton,
  pressButton,
  queryButton,
} from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

const UNLOCK_LABEL = 'Unlock · $2.99';
const UNAVAILABLE_MESSAGE = 'Store unavailable, try again when online';
const STORE_DELAY_MS = 5000;

const renderPaywall = (billing?: FakeBillingOptions) =>
  renderApp(createTestServices({ billing }), { initialUrl: '/paywall' });

const renderBlockedSave = async (billing?: FakeBillingOptions) => {
  const services = createTestServices({ billing });
  seedSettings(services, { freeExportsUsed: 2 });
  await renderPreview({ services });
  await pressButton('Save JPG');
  return services;
};

describe('price', () => {
  it('shows the benefits and the store’s price', async () => {
    await renderPaywall();

    expect(screen.getByText('Save as many files as you need')).toBeVisible();
    expect(getButton(UNLOCK_LABEL)).toBeEnabled();
  });

  it('allows no purchase while the price loads', async () => {
    await renderPaywall({ delayMs: STORE_DELAY_MS });

    expect(getButton('Getting the price…')).toBeDisabled();
    expect(getButton('Not now')).toBeEnabled();
  });

  it('reports an unreachable store and recovers on Try again', async () => {
    const { billing } = await renderPaywall({ behavior: 'unavailable' });
    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

    billing.behavior = 'succeed';
    await pressButton('Try again');

    expect(screen.queryByText(UNAVAILABLE_MESSAGE)).toBeNull();
    expect(getButton(UNLOCK_LABEL)).toBeEnabled();
  });
});

describe('purchase', () => {
  it('confirms a purchase and then closes', async () => {
    await renderPaywall();

    await pressButton(UNLOCK_LABEL);
    expect(screen.getByText('Unlimited saves unlocked')).toBeVisible();

    await waitForPaywallClose();
    expect(screen).toHavePathname('/');
  });

  it('disables everything but Not now while the store is slow', async () => {
    const { billing } = await renderPaywall();
    billing.delayMs = STORE_DELAY_MS;

    await pressButton(UNLOCK_LABEL);

    expect(getButton(UNLOCK_LABEL)).toBeBusy();
    expect(getButton(UNLOCK_LABEL)).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
    expect(getButton('Not now')).toBeEnabled();
  });

  it('changes nothing on a cancellation', async () => {
    await renderPaywall({ behavior: 'cancel' });
    const textCount = screen.getAllByText(/./).length;

    await pressButton(UNLOCK_LABEL);

    expect(screen.getAllByText(/./)).toHaveLength(textCount);
    expect(getButton(UNLOCK_LABEL)).toBeEnabled();
  });

  it.each([
    ['unavailable', UNAVAILABLE_MESSAGE],
    ['error', /The purchase didn’t go through/],
    ['pending', /Waiting for approval/],
  ] as const)(
    'reports the %s outcome inline and stays locked',
    async (behavior, expectedMessage) => {
      const { billing } = await renderPaywall();
      billing.behavior = behavior;

      await pressButton(UNLOCK_LABEL);

      expect(screen.getByText(expectedMessage)).toBeVisible();
      expect(getButton(UNLOCK_LABEL)).toBeEnabled();
    },
  );
});

describe('restore', () => {
  it('unlocks with an earlier purchase', async () => {
    await renderPaywall({ purchaseState: 'restorable' });

    await pressButton('Restore purchases');

    expect(screen.getByText('Unlimited saves unlocked')).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/No earlier purchase was found/)).toBeVisible();
  });

  it('reports an unreachable store', async () => {
    const { billing } = await renderPaywall();
    billing.behavior = 'unavailable';

    await pressButton('Restore purchases');

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  });
});

describe('blocked save', () => {
  it('resumes after the purchase without another tap', async () => {
    const { photoLibrary } = await renderBlockedSave();

    await pressButton(UNLOCK_LABEL);
    await waitForPaywallClose();

    expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();
    expect(photoLibrary.savedPhotos).toHaveLength(1);
  });

  it('returns to Preview without saving on Not now', async () => {
    const { photoLibrary } = await renderBlockedSave();

    await pressButton('Not now');

    expect(getButton('Save JPG')).toBeEnabled();
    expect(photoLibrary.savedPhotos).toEqual([]);
  });

  it('stays on Preview when a slow purchase ends after Not now', async () => {
    const { billing } = await renderBlockedSave();
    billing.delayMs = STORE_DELAY_MS;
    await pressButton(UNLOCK_LABEL);
    await pressButton('Not now');

    await advanceTime(STORE_DELAY_MS);
    await waitForPaywallClose();

    expect(screen.queryByText('No free saves left')).toBeNull();
    expect(getButton('Save JPG')).toBeEnabled();
  });
});

describe('pending purchase', () => {
  it('unlocks when it is approved after Not now', async () => {
    const { billing, photoLibrary } = await renderBlockedSave({
      behavior: 'pending',
    });
    await pressButton(UNLOCK_LABEL);
    await pressButton('Not now');

    await act(billing.approvePendingPurchase);
    await pressButton('Save JPG');

    expect(photoLibrary.savedPhotos).toHaveLength(1);
  });

  it('unlocks at the next launch when it is approved while the app is closed', async () => {
    const services = await renderPaywall({ behavior: 'pending' });
    await pressButton(UNLOCK_LABEL);
    services.billing.purchaseState = 'synced';

    await renderApp(services, { initialUrl: '/settings' });

    expect(screen.getByText('Unlimited saves unlocked')).toBeVisible();
    expect(queryButton('Unlock unlimited saves')).toBeNull();
  });
});

it('stays unlocked after a restart without a network', async () => {
  const services = await renderPaywall();
  await pressButton(UNLOCK_LABEL);
  services.billing.behavior = 'unavailable';

  await renderApp(services, { initialUrl: '/settings' });

  expect(screen.getByText('Unlimited saves unlocked')).toBeVisible();
});
