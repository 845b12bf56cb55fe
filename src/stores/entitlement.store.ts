import * as z from 'zod/mini';
import { createStore } from 'zustand';

import type { Entitlement } from '@/types/settings';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import type { StoreServices } from './recordStorage';

export const UNLOCK_PRODUCT_ID = 'com.bingkai.app.unlock';

/** Ask to Buy expires after a day. Google Play's queries renew `reportedAt` or clear it. */
const APPROVAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

export type UnlockRequest = 'purchase' | 'restore';

interface EntitlementRecords {
  unlock: Entitlement;
  /** When the store last reported that the purchase awaits approval. */
  approval: { reportedAt: string | null };
}

export interface EntitlementState extends EntitlementRecords {
  /** The billing request in progress. It is not stored. */
  openRequest: UnlockRequest | null;
}

/**
 * The state changes before it is stored, so a paid unlock also applies on a full disk.
 * No operation revokes the unlock, because a failed or empty query does not imply a refund.
 */
export interface EntitlementStore extends ReadableStore<EntitlementState> {
  grantUnlock(): Promise<void>;
  setAwaitingApproval(isAwaiting: boolean): Promise<void>;
  setOpenRequest(request: UnlockRequest | null): void;
}

const DEFAULT_RECORDS: EntitlementRecords = {
  unlock: {
    unlocked: false,
    productId: UNLOCK_PRODUCT_ID,
    lastVerifiedAt: null,
  },
  approval: { reportedAt: null },
};

const entitlementSchema = z.object({
  unlocked: z.boolean(),
  productId: z.string(),
  lastVerifiedAt: z.nullable(z.iso.datetime()),
});

const approvalSchema = z.object({ reportedAt: z.nullable(z.iso.datetime()) });

export const isAwaitingApproval = ({
  unlock,
  approval: { reportedAt },
}: EntitlementState): boolean =>
  !unlock.unlocked &&
  reportedAt !== null &&
  Date.now() - Date.parse(reportedAt) < APPROVAL_TIMEOUT_MS;

export const createEntitlementStore = (
  services: StoreServices,
): EntitlementStore => {
  const persistedStore = createPersistedStore(services, {
    name: 'entitlement',
    defaults: DEFAULT_RECORDS,
    parseRecord: (id, value) =>
      (id === 'approval' ? approvalSchema : entitlementSchema).parse(value),
  });
  const { setState, ...readMethods } = createStore<EntitlementState>(() => ({
    ...DEFAULT_RECORDS,
    openRequest: null,
  }));

  const applyRecords = (
    records: Partial<EntitlementRecords>,
  ): Promise<void> => {
    setState(records);
    return persistedStore.commitUpdate((storedRecords) => ({
      ...storedRecords,
      ...records,
    }));
  };

  return {
    ...readMethods,
    load: async () => {
      await persistedStore.store.load();
      setState(persistedStore.store.getState());
    },
    grantUnlock: () =>
      applyRecords({
        unlock: {
          unlocked: true,
          productId: UNLOCK_PRODUCT_ID,
          lastVerifiedAt: new Date().toISOString(),
        },
      }),
    setAwaitingApproval: async (isAwaiting) => {
      const reportedAt = isAwaiting ? new Date().toISOString() : null;
      if (reportedAt === readMethods.getState().approval.reportedAt) return;
      await applyRecords({ approval: { reportedAt } });
    },
    setOpenRequest: (openRequest) => setState({ openRequest }),
  };
};
