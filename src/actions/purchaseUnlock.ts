import {
  isAwaitingApproval,
  UNLOCK_PRODUCT_ID,
} from '@/stores/entitlement.store';
import { BillingError, type BillingFailure } from '@/types/billing';
import type { Unsubscribe } from '@/types/services';

import type { ActionContext } from './context';

export type UnlockOutcome =
  | 'unlocked'
  | 'alreadyUnlocked'
  | 'nothingToRestore'
  | 'restoreFailed'
  | BillingFailure;

/** Calls `grantUnlock` for each purchase, restore and deferred approval. No other code calls it. */
export const observePurchases = ({
  services,
  entitlement,
}: ActionContext): Unsubscribe =>
  services.billing.observePurchases({
    onOwned: async (productId) => {
      if (productId === UNLOCK_PRODUCT_ID) await entitlement.grantUnlock();
    },
    onPendingChange: (productIds) =>
      entitlement.setAwaitingApproval(productIds.includes(UNLOCK_PRODUCT_ID)),
  });

export const getUnlockPrice = ({ services }: ActionContext): Promise<string> =>
  services.billing.getProduct(UNLOCK_PRODUCT_ID);

export const purchaseUnlock = async ({
  services,
  entitlement,
}: ActionContext): Promise<UnlockOutcome> => {
  entitlement.setOpenRequest('purchase');
  const result = await services.billing.purchase(UNLOCK_PRODUCT_ID);
  entitlement.setOpenRequest(null);
  return result.ok ? 'unlocked' : result.reason;
};

const requestRestore = async ({
  services,
}: ActionContext): Promise<UnlockOutcome> => {
  try {
    const productIds = await services.billing.restore();
    return productIds.includes(UNLOCK_PRODUCT_ID)
      ? 'unlocked'
      : 'nothingToRestore';
  } catch (error) {
    services.errorLog.recordError('restoreUnlock', error);
    return error instanceof BillingError && error.code !== 'error'
      ? error.code
      : 'restoreFailed';
  }
};

export const restoreUnlock = async (
  context: ActionContext,
): Promise<UnlockOutcome> => {
  const { entitlement } = context;
  entitlement.setOpenRequest('restore');
  const outcome = await requestRestore(context);
  entitlement.setOpenRequest(null);

  const state = entitlement.getState();
  if (outcome !== 'unlocked' && state.unlock.unlocked) return 'alreadyUnlocked';
  return outcome === 'nothingToRestore' && isAwaitingApproval(state)
    ? 'pending'
    : outcome;
};
