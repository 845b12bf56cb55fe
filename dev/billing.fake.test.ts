import {
  createFakeBilling,
  type FakeBillingOptions,
  STORE_PRODUCT,
} from './billing.fake';

const observeBilling = (options?: FakeBillingOptions) => {
  const billing = createFakeBilling(options);
  const listener = jest.fn(async () => undefined);
  billing.observePurchases(listener);
  return { billing, listener };
};

describe('createFakeBilling', () => {
  it('reports an error when the listener cannot persist the purchase', async () => {
    const { billing, listener } = observeBilling();
    listener.mockRejectedValue(new Error('setItem failed'));
    expect(await billing.purchase(STORE_PRODUCT.id)).toEqual({
      ok: false,
      reason: 'error',
    });
  });

  it('delivers a pending purchase only after approval', async () => {
    const { billing, listener } = observeBilling({ behavior: 'pending' });
    await billing.purchase(STORE_PRODUCT.id);
    expect(listener).not.toHaveBeenCalled();
    await billing.approvePendingPurchase();
    expect(listener).toHaveBeenCalledWith(STORE_PRODUCT.id);
  });

  it('delivers a restorable purchase only on restore', async () => {
    const { billing, listener } = observeBilling({
      purchaseState: 'restorable',
    });
    expect(listener).not.toHaveBeenCalled();
    await billing.restore();
    expect(listener).toHaveBeenCalledWith(STORE_PRODUCT.id);
  });

  it('delivers a synced purchase at launch', () => {
    const { listener } = observeBilling({ purchaseState: 'synced' });
    expect(listener).toHaveBeenCalledWith(STORE_PRODUCT.id);
  });
});
