import '@dev/testing/native/install';

import { PRODUCT_ID, storeState } from '@dev/testing/native/iap.mock';
import {
  returnToForeground,
  startBilling,
} from '@dev/testing/native/startBilling';
import { ErrorCode } from 'expo-iap';

import { yieldToEventLoop } from '@/helpers/scheduling';

describe('getProduct', () => {
  it('returns the localized price', async () => {
    const { billing } = await startBilling();

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });

  it('rejects when the store lacks the product', async () => {
    storeState.products = [];
    const { billing } = await startBilling();

    await expect(billing.getProduct(PRODUCT_ID)).rejects.toThrow(PRODUCT_ID);
  });

  it('reconnects after an offline start', async () => {
    storeState.isReachable = false;
    const { billing } = await startBilling();
    storeState.isReachable = true;

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });

  it('reconnects after the store has disconnected', async () => {
    const { billing } = await startBilling();
    storeState.isConnected = false;
    await Promise.allSettled([billing.getProduct(PRODUCT_ID)]);

    expect(await billing.getProduct(PRODUCT_ID)).toBe('Rp 49.000');
  });
});

describe('purchase', () => {
  it('calls onOwned once before it returns ok', async () => {
    const { billing, onOwned } = await startBilling();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
    expect(onOwned.mock.calls).toEqual([[PRODUCT_ID]]);
  });

  it('finishes the transaction only after onOwned resolves', async () => {
    const { billing, onOwned } = await startBilling();
    const finishCounts: number[] = [];
    onOwned.mockImplementation(async () => {
      await yieldToEventLoop();
      finishCounts.push(storeState.finishCount);
    });

    await billing.purchase(PRODUCT_ID);

    expect([...finishCounts, storeState.finishCount]).toEqual([0, 1]);
  });

  it('returns ok and leaves the transaction unfinished when onOwned rejects', async () => {
    const { billing, onOwned } = await startBilling();
    onOwned.mockRejectedValue(new Error('Disk full'));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
    expect(storeState.finishCount).toBe(0);
  });

  it('finishes an undelivered transaction on the next return to the foreground', async () => {
    const { billing, onOwned } = await startBilling();
    onOwned.mockRejectedValueOnce(new Error('Disk full'));
    await billing.purchase(PRODUCT_ID);

    await returnToForeground();

    expect(storeState.finishCount).toBe(1);
  });

  it('logs a rejection of finishTransaction', async () => {
    const { billing, errorLog } = await startBilling();
    storeState.canFinish = false;

    await billing.purchase(PRODUCT_ID);

    expect(errorLog.getEntries()).toMatchObject([
      { operation: 'billing.deliver', code: ErrorCode.ServiceError },
    ]);
  });

  it('returns ok when finishTransaction rejects', async () => {
    const { billing } = await startBilling();
    storeState.canFinish = false;

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: true });
  });

  it('returns ok for a product that is already purchased', async () => {
    const { billing } = await startBilling();
    await billing.purchase(PRODUCT_ID);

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
    'maps outcome %s to reason %s without calling onOwned',
    async (outcome, reason) => {
      const { billing, onOwned } = await startBilling();
      storeState.outcome = outcome;

      expect(await billing.purchase(PRODUCT_ID)).toEqual({ ok: false, reason });
      expect(onOwned).not.toHaveBeenCalled();
    },
  );

  it('returns pending for a repeated request', async () => {
    const { billing } = await startBilling();
    storeState.outcome = 'pending';
    await billing.purchase(PRODUCT_ID);

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      ok: false,
      reason: 'pending',
    });
  });

  it('returns unavailable when the device forbids purchases', async () => {
    storeState.isRestricted = true;
    const { billing } = await startBilling();

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      ok: false,
      reason: 'unavailable',
    });
  });
});
