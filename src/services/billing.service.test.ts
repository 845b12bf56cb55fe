import '@dev/testing/native/install';

import { PRODUCT_ID, setPurchase, store } from '@dev/testing/native/iap.mock';
import {
  flushPromises,
  returnToForeground,
  startBilling,
} from '@dev/testing/native/startBilling';
import { ErrorCode } from 'expo-iap';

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
    const { billing, onOwned } = await startBilling();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
    expect(onOwned.mock.calls).toEqual([[PRODUCT_ID]]);
  });

  it('finishes the transaction only after the product is persisted', async () => {
    const { billing, onOwned } = await startBilling();
    const finishCounts: number[] = [];
    onOwned.mockImplementation(async () => {
      await flushPromises();
      finishCounts.push(store.finishCount);
    });

    await billing.purchase(PRODUCT_ID);

    expect([...finishCounts, store.finishCount]).toEqual([0, 1]);
  });

  it('succeeds and leaves the transaction unfinished when onOwned rejects', async () => {
    const { billing, onOwned } = await startBilling();
    onOwned.mockRejectedValue(new Error('Disk full'));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
    expect(store.finishCount).toBe(0);
  });

  it('finishes an undelivered transaction on the next return to the foreground', async () => {
    const { billing, onOwned } = await startBilling();
    onOwned.mockRejectedValueOnce(new Error('Disk full'));
    await billing.purchase(PRODUCT_ID);

    await returnToForeground();

    expect(store.finishCount).toBe(1);
  });

  it('logs a failure to finish', async () => {
    const { billing, errorLog } = await startBilling();
    store.canFinish = false;

    await billing.purchase(PRODUCT_ID);

    expect(errorLog.getEntries()).toMatchObject([
      { operation: 'billing.deliver', code: ErrorCode.ServiceError },
    ]);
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
      const { billing, onOwned } = await startBilling();
      store.outcome = outcome;

      expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: false, reason });
      expect(onOwned).not.toHaveBeenCalled();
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
