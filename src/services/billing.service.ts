import type { Purchase } from 'expo-iap';
import {
  fetchProducts,
  getAvailablePurchases,
  purchaseUpdatedListener,
  restorePurchases,
} from 'expo-iap';
import { AppState } from 'react-native';

import type { BillingService, PurchaseListener } from '@/types/services';

import { toBillingFailure } from './billing/storeErrors';
import {
  createStoreConnection,
  finishPurchase,
  isOwned,
  obtainPurchase,
} from './billing/storeRequests';

/** A failed background delivery needs no report: the purchase stays unfinished for the next query. */
const runInBackground = (task: Promise<unknown>): void =>
  void Promise.allSettled([task]);

export const createBillingService = (): BillingService => {
  const withConnection = createStoreConnection();
  let openRequestCount = 0;
  let purchaseListener: PurchaseListener | null = null;

  const deliverPurchase = async (purchase: Purchase): Promise<void> => {
    if (!purchaseListener) throw new Error('observePurchases was not called');
    await purchaseListener(purchase.productId);
    await finishPurchase(purchase);
  };

  const deliverOwnedPurchases = async (): Promise<string[]> => {
    const purchases = await withConnection(() => getAvailablePurchases());
    const ownedPurchases = purchases.filter(isOwned);
    await Promise.all(ownedPurchases.map(deliverPurchase));
    return ownedPurchases.map((purchase) => purchase.productId);
  };

  return {
    getProduct: async (productId) => {
      const products = await withConnection(() =>
        fetchProducts({ skus: [productId], type: 'in-app' }),
      );
      const product = products?.[0];
      if (!product) throw new Error(`The store has no product ${productId}`);
      return product.displayPrice;
    },

    purchase: async (productId) => {
      openRequestCount += 1;
      try {
        const purchase = await withConnection(() => obtainPurchase(productId));
        if (!isOwned(purchase)) {
          const isPending = purchase.purchaseState === 'pending';
          return { ok: false, reason: isPending ? 'pending' : 'error' };
        }
        await deliverPurchase(purchase);
        return { ok: true };
      } catch (error) {
        return { ok: false, reason: toBillingFailure(error) };
      } finally {
        openRequestCount -= 1;
      }
    },

    restore: async () => {
      await withConnection(() => restorePurchases());
      return deliverOwnedPurchases();
    },

    observePurchases: (listener) => {
      purchaseListener = listener;
      const subscriptions = [
        purchaseUpdatedListener((purchase) => {
          // An open request receives the same event and delivers it.
          if (openRequestCount > 0 || !isOwned(purchase)) return;
          runInBackground(deliverPurchase(purchase));
        }),
        // Google Play may send no event for a payment that completes in the background.
        AppState.addEventListener('change', (state) => {
          if (state === 'active') runInBackground(deliverOwnedPurchases());
        }),
      ];
      runInBackground(deliverOwnedPurchases());

      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        purchaseListener = null;
      };
    },
  };
};
