import {
  BillingError,
  type BillingFailure,
  type BillingService,
  type PurchaseListener,
} from '@/types/billing';

import { waitForDelay } from './delay';

/** The only product in the fake store's catalog. */
export const STORE_PRODUCT = { id: 'com.bingkai.app.unlock', price: '$2.99' };

export const STORE_BEHAVIORS = [
  'succeed',
  'cancel',
  'unavailable',
  'error',
  'pending',
] as const;

type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

/**
 * The product's state in the user's store account. Only `restore` returns a `restorable`
 * purchase; a `synced` one is also passed to the listener at launch.
 */
export const PURCHASE_STATES = [
  'none',
  'pending',
  'restorable',
  'synced',
] as const;

export type PurchaseState = (typeof PURCHASE_STATES)[number];

export interface FakeBillingOptions {
  behavior?: StoreBehavior;
  delayMs?: number;
  purchaseState?: PurchaseState;
  onPurchaseStateChange?: (purchaseState: PurchaseState) => void;
}

interface FakeBilling extends BillingService {
  behavior: StoreBehavior;
  delayMs: number;
  purchaseState: PurchaseState;
  /** The number of calls to `purchase`. */
  purchaseCount: number;
  /** Completes a pending purchase and passes it to the listener. Without one it does nothing. */
  approvePendingPurchase(): Promise<void>;
}

const FAILURES: Record<Exclude<StoreBehavior, 'succeed'>, BillingFailure> = {
  cancel: 'cancelled',
  unavailable: 'unavailable',
  error: 'error',
  pending: 'pending',
};

export const createFakeBilling = ({
  behavior = 'succeed',
  delayMs = 0,
  purchaseState = 'none',
  onPurchaseStateChange,
}: FakeBillingOptions = {}): FakeBilling => {
  let listener: PurchaseListener | null = null;

  const setPurchaseState = (state: PurchaseState): void => {
    billing.purchaseState = state;
    onPurchaseStateChange?.(state);
  };

  const isOwned = (): boolean =>
    billing.purchaseState === 'restorable' ||
    billing.purchaseState === 'synced';

  /** As in the real service, a listener's rejection is ignored and the next launch delivers again. */
  const deliverPurchase = async (): Promise<void> => {
    setPurchaseState('synced');
    await Promise.allSettled([listener?.onOwned(STORE_PRODUCT.id)]);
  };

  /** Also reports an empty list after a declined purchase, as Google Play does. */
  const reportPendingProducts = async (): Promise<void> => {
    const productIds =
      billing.purchaseState === 'pending' ? [STORE_PRODUCT.id] : [];
    await Promise.allSettled([listener?.onPendingChange(productIds)]);
  };

  const billing: FakeBilling = {
    behavior,
    delayMs,
    purchaseState,
    purchaseCount: 0,
    getProduct: async (productId) => {
      await waitForDelay(billing.delayMs);
      if (billing.behavior === 'unavailable') {
        throw new Error('The store is unreachable');
      }
      if (productId !== STORE_PRODUCT.id) {
        throw new Error(`The store has no productId ${productId}`);
      }
      return STORE_PRODUCT.price;
    },
    purchase: async (productId) => {
      billing.purchaseCount += 1;
      await waitForDelay(billing.delayMs);
      if (productId !== STORE_PRODUCT.id) {
        return { ok: false, reason: 'unavailable' };
      }
      if (billing.behavior === 'pending' && !isOwned()) {
        setPurchaseState('pending');
        await reportPendingProducts();
      }
      if (billing.behavior !== 'succeed') {
        return { ok: false, reason: FAILURES[billing.behavior] };
      }
      await deliverPurchase();
      return { ok: true };
    },
    restore: async () => {
      await waitForDelay(billing.delayMs);
      if (billing.behavior === 'unavailable' || billing.behavior === 'error') {
        throw new BillingError(billing.behavior);
      }
      await reportPendingProducts();
      if (!isOwned()) return [];
      await deliverPurchase();
      return [STORE_PRODUCT.id];
    },
    observePurchases: (purchaseListener) => {
      listener = purchaseListener;
      if (billing.behavior !== 'unavailable') {
        void (billing.purchaseState === 'synced'
          ? deliverPurchase()
          : reportPendingProducts());
      }
      return () => {
        if (listener === purchaseListener) listener = null;
      };
    },
    approvePendingPurchase: async () => {
      if (billing.purchaseState === 'pending') await deliverPurchase();
    },
  };
  return billing;
};
