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
  /** The store request that is running. It is not stored. */
  openRequest: UnlockRequest | null;
}

/**
 * A change takes effect before it is stored, so that a full disk cannot withhold a paid unlock.
 * There is no operation that revokes: a store query that fails or is empty proves nothing.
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
  const persisted = createPersistedStore(services, {
    name: 'entitlement',
    defaults: DEFAULT_RECORDS,
    parseRecord: (id, value) =>
      (id === 'approval' ? approvalSchema : entitlementSchema).parse(value),
  });
  const { setState, ...readers } = createStore<EntitlementState>(() => ({
    ...DEFAULT_RECORDS,
    openRequest: null,
  }));

  const applyRecords = (
    records: Partial<EntitlementRecords>,
  ): Promise<void> => {
    setState(records);
    return persisted.commitUpdate((stored) => ({ ...stored, ...records }));
  };

  return {
    ...readers,
    load: async () => {
      await persisted.store.load();
      setState(persisted.store.getState());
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
      if (reportedAt === readers.getState().approval.reportedAt) return;
      await applyRecords({ approval: { reportedAt } });
    },
    setOpenRequest: (openRequest) => setState({ openRequest }),
  };
};
