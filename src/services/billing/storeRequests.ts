import type { Purchase } from 'expo-iap';
import {
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';

import { isAlreadyOwnedError } from './storeErrors';

type WithConnection = <Result>(
  sendRequest: () => Promise<Result>,
) => Promise<Result>;

const openConnection = async (): Promise<void> => {
  // iOS resolves false when the device's restrictions forbid purchases.
  if (!(await initConnection())) {
    throw Object.assign(new Error('initConnection resolved false'), {
      code: ErrorCode.InitConnection,
    });
  }
};

/** Returns a function that connects before its first request, and again after a failed one. */
export const createStoreConnection = (): WithConnection => {
  let connection: Promise<void> | null = null;
  return async (sendRequest) => {
    try {
      connection ??= openConnection();
      await connection;
      return await sendRequest();
    } catch (error) {
      connection = null;
      throw error;
    }
  };
};

/**
 * Opens the store's purchase sheet. The outcome comes from the first event or rejection, because
 * on Android `requestPurchase` also resolves after a cancellation or a failure.
 */
const requestNewPurchase = (productId: string): Promise<Purchase> => {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener(
        (purchase) => {
          if (purchase.productId === productId) resolve(purchase);
        },
        // Buying an owned product again repeats its transaction, which iOS would filter out.
        { dedupeTransactionIOS: false },
      ),
      purchaseErrorListener(reject),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: productId }, google: { skus: [productId] } },
    }).catch(reject);
  }).finally(() =>
    subscriptions.forEach((subscription) => subscription.remove()),
  );
};

/** Buys the product, or returns the purchase that the store already holds for it. */
export const obtainPurchase = async (productId: string): Promise<Purchase> => {
  try {
    return await requestNewPurchase(productId);
  } catch (error) {
    if (!isAlreadyOwnedError(error)) throw error;
    const purchases = await getAvailablePurchases();
    const purchase = purchases.find(
      (candidate) => candidate.productId === productId,
    );
    if (!purchase) throw error;
    return purchase;
  }
};

/** A refunded iOS transaction keeps the state `purchased`. */
export const isOwned = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'purchased' &&
  !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

export const isPending = (purchase: Purchase): boolean =>
  purchase.purchaseState === 'pending';

export const finishPurchase = async (purchase: Purchase): Promise<void> => {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) {
    return;
  }
  await finishTransaction({ purchase, isConsumable: false });
};
