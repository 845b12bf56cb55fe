import '@dev/testing/native/install';

import { IS_IOS } from '@dev/testing/native/disk';
import {
  emitPurchase,
  PRODUCT_ID,
  setPurchase,
  storeState,
} from '@dev/testing/native/iap.mock';
import {
  returnToForeground,
  startBilling,
} from '@dev/testing/native/startBilling';
import { ErrorCode } from 'expo-iap';

describe('restore', () => {
  it('returns the owned product ids', async () => {
    const { billing } = await startBilling();
    setPurchase();

    expect(await billing.restore()).toEqual([PRODUCT_ID]);
  });

  it('calls onOwned for an owned product', async () => {
    const { billing, onOwned } = await startBilling();
    setPurchase();

    await billing.restore();

    expect(onOwned).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('omits a pending purchase', async () => {
    const { billing } = await startBilling();
    setPurchase({ purchaseState: 'pending' });

    expect(await billing.restore()).toEqual([]);
  });

  it('rejects when the store is unreachable', async () => {
    const { billing } = await startBilling();
    storeState.isReachable = false;

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  if (IS_IOS) {
    it.each([
      [ErrorCode.UserCancelled, 'cancelled'],
      [ErrorCode.NetworkError, 'unavailable'],
      [ErrorCode.ServiceError, 'error'],
    ])(
      'rejects after the sync error %s with %s',
      async (syncErrorCode, code) => {
        const { billing } = await startBilling();
        storeState.syncErrorCode = syncErrorCode;

        await expect(billing.restore()).rejects.toMatchObject({ code });
      },
    );

    it('returns an owned product although the sign-in was cancelled', async () => {
      const { billing } = await startBilling();
      storeState.syncErrorCode = ErrorCode.UserCancelled;
      setPurchase();

      expect(await billing.restore()).toEqual([PRODUCT_ID]);
    });
  }
});

describe('observePurchases', () => {
  it('delivers an unfinished purchase at start', async () => {
    setPurchase();

    const { onOwned } = await startBilling();

    expect(onOwned).toHaveBeenCalledWith(PRODUCT_ID);
    expect(storeState.finishCount).toBe(1);
  });

  it('shows no sign-in prompt at start', async () => {
    await startBilling();

    expect(storeState.signInPromptCount).toBe(0);
  });

  it('calls onOwned when a pending purchase is approved', async () => {
    const { billing, onOwned } = await startBilling();
    storeState.outcome = 'pending';
    await billing.purchase(PRODUCT_ID);

    emitPurchase(setPurchase());

    expect(onOwned).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('calls onOwned for a purchase that completed in the background', async () => {
    const { onOwned } = await startBilling();
    setPurchase();

    await returnToForeground();

    expect(onOwned).toHaveBeenCalledWith(PRODUCT_ID);
  });

  it('does not call onOwned after unsubscribe', async () => {
    const { onOwned, unsubscribe } = await startBilling();
    unsubscribe();

    emitPurchase(setPurchase());

    expect(onOwned).not.toHaveBeenCalled();
  });

  if (IS_IOS) {
    it('does not clear a pending purchase, which the query cannot list', async () => {
      const { onPendingChange } = await startBilling();

      expect(onPendingChange).not.toHaveBeenCalled();
    });

    it('ignores a refunded transaction', async () => {
      const { onOwned } = await startBilling();

      emitPurchase(setPurchase({ revocationDateIOS: 1 }));

      expect(onOwned).not.toHaveBeenCalled();
    });
  } else {
    it('clears a pending purchase that the query no longer lists', async () => {
      setPurchase({ purchaseState: 'pending' });
      const { onPendingChange } = await startBilling();
      storeState.purchases = [];

      await returnToForeground();

      expect(onPendingChange.mock.calls).toEqual([[[PRODUCT_ID]], [[]]]);
    });

    it('does not acknowledge a purchase twice', async () => {
      setPurchase({ isAcknowledgedAndroid: true });

      await startBilling();

      expect(storeState.finishCount).toBe(0);
    });
  }
});
