import type { FakeBillingOptions } from '@dev/billing.fake';
import { renderPreview, waitForPaywallClose } from '@dev/testing/appFlows';
import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { seedProject, seedSettings } from '@dev/testing/seedProjects';
import { advanceTime, getButton, pressButton } from '@dev/testing/userActions';
import { act, screen, within } from '@testing-library/react-native';

const UNLOCK_LABEL = 'Unlock · $2.99';
const UNLOCKED_MESSAGE = 'Unlimited saves unlocked';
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

describe('offer', () => {
  it('disables the purchase while the price loads', async () => {
    await renderPaywall({ delayMs: STORE_DELAY_MS });

    expect(getButton('Getting the price…')).toBeDisabled();
  });

  it('shows thumbnails of the last updated traveler only', async () => {
    const services = createTestServices();
    await seedProject(services, {
      kind: 'passport',
      fields: { travelerId: 'other', updatedAt: '2020-01-01T00:00:00.000Z' },
    });
    const { id } = await seedProject(services);

    await renderApp(services, { initialUrl: '/paywall' });

    const paywall = screen.getByTestId('paywall-artwork');
    const thumbnails = within(paywall).getAllByTestId('thumbnail', {
      includeHiddenElements: true,
    });
    expect(thumbnails.map(({ props }) => JSON.stringify(props.source))).toEqual(
      [expect.stringContaining(id)],
    );
  });

  it('shows the remaining free save count', async () => {
    const services = createTestServices();
    seedSettings(services, { freeExportsUsed: 1 });

    await renderApp(services, { initialUrl: '/paywall' });

    expect(screen.getByText(/^1 free save left/)).toBeVisible();
  });
});

describe('request', () => {
  it('closes the paywall after a purchase', async () => {
    await renderPaywall();

    await pressButton(UNLOCK_LABEL);
    await waitForPaywallClose();

    expect(screen).toHavePathname('/');
  });

  it('disables every button except Not now while it is running', async () => {
    const { billing } = await renderPaywall();
    billing.delayMs = STORE_DELAY_MS;

    await pressButton(UNLOCK_LABEL);

    expect(getButton(UNLOCK_LABEL)).toBeDisabled();
    expect(getButton('Restore purchases')).toBeDisabled();
    expect(getButton('Not now')).toBeEnabled();
  });

  it.each([
    [UNLOCK_LABEL, 'error', /^The purchase didn’t go through/],
    ['Restore purchases', 'error', /^The store couldn’t restore/],
    ['Restore purchases', 'succeed', /^No earlier purchase was found/],
  ] as const)(
    'reports %s with store behavior %s inline',
    async (label, behavior, expectedMessage) => {
      await renderPaywall({ behavior });

      await pressButton(label);

      expect(screen.getByText(expectedMessage)).toBeVisible();
    },
  );
});

describe('after Not now', () => {
  it.each([
    ['succeed', UNLOCKED_MESSAGE],
    ['error', /^The purchase didn’t go through/],
  ] as const)(
    'shows a toast with the outcome of store behavior %s',
    async (behavior, expectedMessage) => {
      const { billing } = await renderPaywall({ behavior });
      billing.delayMs = STORE_DELAY_MS;
      await pressButton(UNLOCK_LABEL);
      await pressButton('Not now');

      await advanceTime(STORE_DELAY_MS);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('reports the approval of a pending purchase', async () => {
    const { billing } = await renderPaywall({ behavior: 'pending' });
    await pressButton(UNLOCK_LABEL);
    await pressButton('Not now');

    await act(billing.approvePendingPurchase);

    expect(screen.getByText(UNLOCKED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('blocked save', () => {
  it('resumes after the purchase without another tap', async () => {
    const { photoLibrary } = await renderBlockedSave();

    await pressButton(UNLOCK_LABEL);
    await waitForPaywallClose();

    expect(photoLibrary.savedPhotos).toHaveLength(1);
  });

  it('returns to Preview without saving on Not now', async () => {
    const { photoLibrary } = await renderBlockedSave();

    await pressButton('Not now');

    expect(getButton('Save JPG')).toBeEnabled();
    expect(photoLibrary.savedPhotos).toEqual([]);
  });
});

it('removes a failed restore’s message from Settings once the app is unlocked', async () => {
  const { billing } = await renderApp(
    createTestServices({ billing: { behavior: 'error' } }),
    { initialUrl: '/settings' },
  );
  await pressButton('Restore purchases');
  billing.purchaseState = 'pending';

  await act(billing.approvePendingPurchase);

  expect(screen.getByText(UNLOCKED_MESSAGE)).toBeVisible();
  expect(screen.queryByText(/^The store couldn’t restore/)).toBeNull();
});
