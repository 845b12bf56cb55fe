import type { Purchase } from 'expo-iap';
import {
  fetchProducts,
  getAvailablePurchases,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { AppState, Platform } from 'react-native';

import {
  BillingError,
  type BillingService,
  type PurchaseListener,
  type PurchaseResult,
} from '@/types/billing';
import type { ErrorLogService } from '@/types/services';

import { toBillingFailure } from './billing/storeErrors';
import {
  createStoreConnection,
  finishPurchase,
  isOwned,
  isPending,
  obtainPurchase,
} from './billing/storeRequests';

export const createBillingService = (
  errorLog: ErrorLogService,
): BillingService => {
  const withConnection = createStoreConnection();
  let openRequestCount = 0;
  let listener: PurchaseListener | null = null;

  /** Never rejects: the store keeps an unfinished purchase, so the next query delivers it again. */
  const deliverPurchase = async (purchase: Purchase): Promise<void> => {
    try {
      if (!listener)
        throw new Error('listener is null: observePurchases was not called');
      await listener.onOwned(purchase.productId);
      await finishPurchase(purchase);
    } catch (error) {
      errorLog.recordError('billing.deliver', error);
    }
  };

  const reportPending = async (productIds: string[]): Promise<void> =>
    listener
      ?.onPendingChange(productIds)
      .catch((error: unknown) =>
        errorLog.recordError('billing.reportPending', error),
      );

  /** Passes the account's purchases to the listener and returns the owned product ids. */
  const queryPurchases = async (): Promise<string[]> => {
    const purchases = await withConnection(() => getAvailablePurchases());
    if (Platform.OS === 'android') {
      await reportPending(
        purchases.filter(isPending).map(({ productId }) => productId),
      );
    }
    const ownedPurchases = purchases.filter(isOwned);
    await Promise.all(ownedPurchases.map(deliverPurchase));
    return ownedPurchases.map(({ productId }) => productId);
  };

  const queryInBackground = (): void =>
    void queryPurchases().catch((error: unknown) =>
      errorLog.recordError('billing.query', error),
    );

  const requestProduct = async (productId: string): Promise<PurchaseResult> => {
    openRequestCount += 1;
    try {
      const purchase = await withConnection(() => obtainPurchase(productId));
      if (!isOwned(purchase)) {
        return { ok: false, reason: isPending(purchase) ? 'pending' : 'error' };
      }
      await deliverPurchase(purchase);
      return { ok: true };
    } catch (error) {
      errorLog.recordError('billing.purchase', error);
      return { ok: false, reason: toBillingFailure(error) };
    } finally {
      openRequestCount -= 1;
    }
  };

  const syncAndQueryPurchases = async (): Promise<string[]> => {
    try {
      await withConnection(() => restorePurchases());
    } catch (syncError) {
      // After a cancelled sign-in or offline, the device's own records may hold the purchase.
      const productIds = await queryPurchases();
      if (productIds.length === 0) throw syncError;
      errorLog.recordError('billing.sync', syncError);
      return productIds;
    }
    return queryPurchases();
  };

  return {
    getProduct: async (productId) => {
      const products = await withConnection(() =>
        fetchProducts({ skus: [productId], type: 'in-app' }),
      );
      const product = products?.[0];
      if (!product)
        throw new Error(
          `fetchProducts returned no product for productId ${productId}`,
        );
      return product.displayPrice;
    },

    purchase: async (productId) => {
      const result = await requestProduct(productId);
      if (!result.ok && result.reason === 'pending')
        await reportPending([productId]);
      return result;
    },

    restore: () =>
      syncAndQueryPurchases().catch((cause: unknown) => {
        errorLog.recordError('billing.restore', cause);
        throw new BillingError(toBillingFailure(cause), { cause });
      }),

    observePurchases: (purchaseListener) => {
      listener = purchaseListener;
      const subscriptions = [
        purchaseUpdatedListener((purchase) => {
          // An open request receives the same event and delivers it.
          if (openRequestCount === 0 && isOwned(purchase))
            void deliverPurchase(purchase);
        }),
        // Google Play may send no event for a payment that completes in the background.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') queryInBackground();
        }),
      ];
      queryInBackground();

      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        listener = null;
      };
    },
  };
};
