import { UNLOCK_PRODUCT_ID } from '@/stores/entitlement.store';
import { AppError } from '@/types/errors';
import type { BillingFailure, Unsubscribe } from '@/types/services';

import type { ActionContext } from './context';

export type UnlockOutcome = 'unlocked' | 'nothingToRestore' | BillingFailure;

/** The only place that unlocks: purchases, restores and late approvals all arrive here. */
export const observePurchases = ({
  services,
  entitlement,
}: ActionContext): Unsubscribe =>
  services.billing.observePurchases(async (productId) => {
    if (productId === UNLOCK_PRODUCT_ID) await entitlement.grantUnlock();
  });

export const getUnlockPrice = ({ services }: ActionContext): Promise<string> =>
  services.billing.getProduct(UNLOCK_PRODUCT_ID);

export const purchaseUnlock = async ({
  services,
}: ActionContext): Promise<UnlockOutcome> => {
  const result = await services.billing.purchase(UNLOCK_PRODUCT_ID);
  return result.ok ? 'unlocked' : result.reason;
};

export const restoreUnlock = async ({
  services,
}: ActionContext): Promise<UnlockOutcome> => {
  try {
    const productIds = await services.billing.restore();
    return productIds.includes(UNLOCK_PRODUCT_ID)
      ? 'unlocked'
      : 'nothingToRestore';
  } catch (error) {
    // An AppError comes from storing the purchase, so going online would not help.
    return error instanceof AppError ? 'error' : 'unavailable';
  }
};
