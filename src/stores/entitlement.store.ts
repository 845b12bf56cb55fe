import * as z from 'zod/mini';

import type { Entitlement } from '@/types/settings';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import type { StoreServices } from './recordStorage';

export const UNLOCK_PRODUCT_ID = 'com.bingkai.app.unlock';

interface EntitlementState {
  unlock: Entitlement;
}

/** There is no operation that revokes: a store query that fails or is empty proves nothing. */
export interface EntitlementStore extends ReadableStore<EntitlementState> {
  grantUnlock(): Promise<void>;
}

const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: z.string(),
  lastVerifiedAt: z.nullable(z.iso.datetime()),
});

export const createEntitlementStore = (
  services: StoreServices,
): EntitlementStore => {
  const { store, commitUpdate } = createPersistedStore<EntitlementState>(
    services,
    {
      name: 'entitlement',
      defaults: {
        unlock: {
          unlocked: false,
          productId: UNLOCK_PRODUCT_ID,
          lastVerifiedAt: null,
        },
      },
      parseRecord: (_id, value) => entitlementSchema.parse(value),
    },
  );

  return {
    ...store,
    grantUnlock: () =>
      commitUpdate(() => ({
        unlock: {
          unlocked: true,
          productId: UNLOCK_PRODUCT_ID,
          lastVerifiedAt: new Date().toISOString(),
        },
      })),
  };
};
