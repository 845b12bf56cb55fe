/** expo-iap 5.8.1 */
import type { PurchaseState } from 'expo-iap';

import { IS_IOS } from './disk';
import { createState } from './state';

export const { ErrorCode } = jest.requireActual('expo-iap');

export const PRODUCT_ID = 'com.bingkai.app.unlock';

interface StorePurchase {
  id: string;
  productId: string;
  purchaseState: PurchaseState;
  isAcknowledgedAndroid?: boolean;
  revocationDateIOS?: number;
}

type PurchaseCallback = (purchase: StorePurchase) => void;
type ErrorCallback = (error: { code: string }) => void;

export const storeState = createState(() => ({
  isReachable: true,
  isRestricted: false,
  isConnected: false,
  canFinish: true,
  /** The code with which iOS's sync rejects, such as a cancelled sign-in. */
  syncErrorCode: null as string | null,
  products: [{ id: PRODUCT_ID, displayPrice: 'Rp 49.000' }],
  /** The purchase sheet's result: `purchased`, `pending` or an error code. */
  outcome: 'purchased',
  purchases: [] as StorePurchase[],
  /** On iOS, the account's purchases that reach the device only with a sync. */
  unsyncedPurchases: [] as StorePurchase[],
  finishCount: 0,
  signInPromptCount: 0,
  emittedIds: new Set<string>(),
  purchaseListeners: new Map<PurchaseCallback, { isDeduplicated: boolean }>(),
  errorListeners: new Set<ErrorCallback>(),
}));

const createStoreError = (code: string) =>
  Object.assign(new Error(code), { code });

const assertOnline = (): void => {
  if (!storeState.isConnected) throw createStoreError(ErrorCode.NotPrepared);
  if (!storeState.isReachable) throw createStoreError(ErrorCode.NetworkError);
};

/** Replaces the account's purchase, without an event. */
export const setPurchase = (fields: Partial<StorePurchase> = {}) => {
  const purchase: StorePurchase = {
    id: 'transaction-1',
    productId: PRODUCT_ID,
    purchaseState: 'purchased',
    ...(IS_IOS ? {} : { isAcknowledgedAndroid: false }),
    ...fields,
  };
  storeState.purchases = [purchase];
  return purchase;
};

/** By default, iOS listeners do not receive a transaction twice. */
export const emitPurchase = (purchase: StorePurchase): void => {
  const isRepeat = IS_IOS && storeState.emittedIds.has(purchase.id);
  storeState.emittedIds.add(purchase.id);
  storeState.purchaseListeners.forEach(({ isDeduplicated }, listener) => {
    if (!(isRepeat && isDeduplicated)) listener(purchase);
  });
};

/** Android only emits the error and resolves; iOS also rejects. */
const failPurchase = (code: string): [] => {
  storeState.errorListeners.forEach((listener) => listener({ code }));
  if (IS_IOS) throw createStoreError(code);
  return [];
};

export const purchaseUpdatedListener = (
  listener: PurchaseCallback,
  { dedupeTransactionIOS = true } = {},
) => {
  storeState.purchaseListeners.set(listener, {
    isDeduplicated: dedupeTransactionIOS,
  });
  return { remove: () => storeState.purchaseListeners.delete(listener) };
};

export const purchaseErrorListener = (listener: ErrorCallback) => {
  storeState.errorListeners.add(listener);
  return { remove: () => storeState.errorListeners.delete(listener) };
};

export const initConnection = async (): Promise<boolean> => {
  if (IS_IOS && storeState.isRestricted) return false;
  if (!IS_IOS && (storeState.isRestricted || !storeState.isReachable)) {
    throw createStoreError(ErrorCode.InitConnection);
  }
  storeState.isConnected = true;
  return true;
};

export const fetchProducts = async ({ skus }: { skus: string[] }) => {
  assertOnline();
  return storeState.products.filter((product) => skus.includes(product.id));
};

export const getAvailablePurchases = async (): Promise<StorePurchase[]> => {
  assertOnline();
  return storeState.purchases;
};

export const restorePurchases = async (): Promise<void> => {
  assertOnline();
  if (!IS_IOS) return;
  storeState.signInPromptCount += 1;
  if (storeState.syncErrorCode)
    throw createStoreError(storeState.syncErrorCode);
  storeState.purchases.push(...storeState.unsyncedPurchases.splice(0));
};

export const requestPurchase = async () => {
  if (!storeState.isConnected) return failPurchase(ErrorCode.NotPrepared);
  if (!storeState.isReachable) return failPurchase(ErrorCode.NetworkError);
  const [existingPurchase] = storeState.purchases;
  if (existingPurchase && !IS_IOS) return failPurchase(ErrorCode.AlreadyOwned);

  const { outcome } = storeState;
  if (outcome === 'pending' && IS_IOS) {
    return failPurchase(ErrorCode.DeferredPayment);
  }
  if (outcome !== 'pending' && outcome !== 'purchased') {
    return failPurchase(outcome);
  }
  const purchase = existingPurchase ?? setPurchase({ purchaseState: outcome });
  emitPurchase(purchase);
  return IS_IOS ? purchase : [purchase];
};

export const finishTransaction = async ({
  purchase,
  isConsumable,
}: {
  purchase: StorePurchase;
  isConsumable: boolean;
}): Promise<void> => {
  if (!storeState.canFinish) throw createStoreError(ErrorCode.ServiceError);
  storeState.finishCount += 1;
  if (IS_IOS) return;
  if (isConsumable) storeState.purchases = [];
  else purchase.isAcknowledgedAndroid = true;
};
