import '@dev/testing/native/install';

import { IS_IOS } from '@dev/testing/native/disk';
import {
  emitPurchase,
  PRODUCT_ID,
  setPurchase,
  store,
} from '@dev/testing/native/iap.mock';
import { ErrorCode } from 'expo-iap';
import { AppState } from 'react-native';

import type { PurchaseListener } from '@/types/services';

import { createBillingService } from './billing.service';

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const startBilling = async () => {
  const billing = createBillingService();
  const persist = jest.fn<ReturnType<PurchaseListener>, [string]>();
  const unsubscribe = billing.observePurchases(persist);
  await flushPromises();
  return { billing, persist, unsubscribe };
};

const returnToForeground = async () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await flushPromises();
};

describe('getProduct', () => {
  it('returns the localized price', async () => {
    const { billing } = await startBilling();

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });

  it('rejects when the store lacks the product', async () => {
    store.products = [];
    const { billing } = await startBilling();

    await expect(billing.getProduct(PRODUCT_ID)).rejects.toThrow(PRODUCT_ID);
  });

  it('connects again after an offline start', async () => {
    store.isReachable = false;
    const { billing } = await startBilling();
    store.isReachable = true;

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });

  it('connects again after the store has disconnected', async () => {
    const { billing } = await startBilling();
    store.isConnected = false;
    await Promise.allSettled([billing.getProduct(PRODUCT_ID)]);

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });
});

describe('purchase', () => {
  it('persists the product once before it reports success', async () => {
    const { billing, persist } = await startBilling();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
    expect(persist.mock.calls).toEqual([[PRODUCT_ID]]);
  });

  it('finishes the transaction only after the product is persisted', async () => {
    const { billing, persist } = await startBilling();
    const finishCounts: number[] = [];
    persist.mockImplementation(async () => {
      await flushPromises();
      finishCounts.push(store.finishCount);
    });

    await billing.purchase(PRODUCT_ID);

    expect([...finishCounts, store.finishCount]).toEqual([0, 1]);
  });

  it('fails and leaves the transaction unfinished when persisting fails', async () => {
    const { billing, persist } = await startBilling();
    persist.mockRejectedValue(new Error('Disk full'));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      ok: false,
      reason: 'error',
    });
    expect(store.finishCount).toBe(0);
  });

  it('succeeds on a second attempt after persisting failed', async () => {
    const { billing, persist } = await startBilling();
    persist.mockRejectedValue(new Error('Disk full'));
    await billing.purchase(PRODUCT_ID);
    persist.mockResolvedValue();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
  });

  it('succeeds when only finishing fails', async () => {
    const { billing } = await startBilling();
    store.canFinish = false;

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
  });

  it('succeeds for a product that the account already owns', async () => {
    const { billing } = await startBilling();
    setPurchase();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.NetworkError, 'unavailable'],
    [ErrorCode.SkuNotFound, 'unavailable'],
    [ErrorCode.DeveloperError, 'error'],
    [ErrorCode.AlreadyOwned, 'error'],
    ['pending', 'pending'],
  ])(
    'reports %s without an owned purchase as %s and persists nothing',
    async (outcome, reason) => {
      const { billing, persist } = await startBilling();
      store.outcome = outcome;

      expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: false, reason });
      expect(persist).not.toHaveBeenCalled();
    },
  );

  it('stays pending when it is requested again', async () => {
    const { billing } = await startBilling();
    store.outcome = 'pending';
    await billing.purchase(PRODUCT_ID);

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      ok: false,
      reason: 'pending',
    });
  });

  it('is unavailable when the device forbids purchases', async () => {
    store.isRestricted = true;
    const { billing } = await startBilling();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      ok: false,
      reason: 'unavailable',
    });
  });
});

describe('restore', () => {
  it('persists and returns the owned products', async () => {
    const { billing, persist } = await startBilling();
    setPurchase();

    expect(await billing.restore()).toEqual([PRODUCT_ID]);
    expect(persist).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('omits a pending purchase', async () => {
    const { billing } = await startBilling();
    setPurchase({ purchaseState: 'pending' });

    expect(await billing.restore()).toEqual([]);
  });

  it('rejects when the store is unreachable', async () => {
    const { billing } = await startBilling();
    store.isReachable = false;

    await expect(billing.restore()).rejects.toMatchObject({
      code: ErrorCode.NetworkError,
    });
  });
});

describe('observePurchases', () => {
  it('persists and finishes a leftover purchase at start', async () => {
    setPurchase();

    const { persist } = await startBilling();

    expect(persist).toHaveBeenCalledWith(PRODUCT_ID);
    expect(store.finishCount).toBe(1);
  });

  it('shows no sign-in prompt at start', async () => {
    await startBilling();

    expect(store.signInPromptCount).toBe(0);
  });

  it('persists a pending purchase when its approval arrives', async () => {
    const { billing, persist } = await startBilling();
    store.outcome = 'pending';
    await billing.purchase(PRODUCT_ID);

    emitPurchase(setPurchase());

    expect(persist).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('persists a purchase that completed in the background', async () => {
    const { persist } = await startBilling();
    setPurchase();

    await returnToForeground();

    expect(persist).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('stops after unsubscribing', async () => {
    const { persist, unsubscribe } = await startBilling();
    unsubscribe();

    emitPurchase(setPurchase());

    expect(persist).not.toHaveBeenCalled();
  });

  if (IS_IOS) {
    it('ignores a refunded transaction', async () => {
      const { persist } = await startBilling();

      emitPurchase(setPurchase({ revocationDateIOS: 1 }));

      expect(persist).not.toHaveBeenCalled();
    });
  } else {
    it('does not acknowledge a purchase twice', async () => {
      setPurchase({ isAcknowledgedAndroid: true });

      await startBilling();

      expect(store.finishCount).toBe(0);
    });
  }
});
