import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  purchaseUnlock,
  restoreUnlock,
  type UnlockOutcome,
} from '@/actions/purchaseUnlock';
import {
  isAwaitingApproval,
  type UnlockRequest,
} from '@/stores/entitlement.store';

import { useActionContext } from './useActionContext';
import { useAppToast } from './useAppToast';
import { useFocusRef } from './useFocusRef';

/** A cancellation has no message. */
export type ReportedOutcome = Exclude<UnlockOutcome, 'cancelled'>;

export const UNLOCK_OUTCOME_TONES = {
  unlocked: 'success',
  alreadyUnlocked: 'success',
  nothingToRestore: 'neutral',
  pending: 'neutral',
  unavailable: 'warning',
  error: 'error',
  restoreFailed: 'error',
} as const satisfies Record<ReportedOutcome, string>;

const REQUESTS = { purchase: purchaseUnlock, restore: restoreUnlock };

export interface UnlockController {
  /** The running request, also one that another screen started. */
  openRequest: UnlockRequest | null;
  isPending: boolean;
  /** The outcome of this screen's last request while it matches the entitlement, or else `pending`. */
  outcome: ReportedOutcome | null;
  clearOutcome(): void;
  startRequest(request: UnlockRequest): void;
}

/** An outcome that arrives after the screen has lost focus is shown as a toast. */
export const useUnlock = (): UnlockController => {
  const { t } = useTranslation();
  const context = useActionContext();
  const showToast = useAppToast();
  const state = useStore(context.entitlement);
  const [lastOutcome, setLastOutcome] = useState<ReportedOutcome | null>(null);
  const isFocused = useFocusRef();

  useFocusEffect(useCallback(() => () => setLastOutcome(null), []));

  const runRequest = async (request: UnlockRequest): Promise<void> => {
    setLastOutcome(null);
    // Hides the toast of the previous request.
    showToast(null);
    const outcome = await REQUESTS[request](context);
    if (outcome === 'cancelled') return;
    if (isFocused.current) {
      // `pending` is read from the entitlement, which also records the approval.
      if (outcome !== 'pending') setLastOutcome(outcome);
    } else {
      showToast({
        tone: UNLOCK_OUTCOME_TONES[outcome],
        message: t(
          outcome === 'unlocked'
            ? 'paywall.unlockedTitle'
            : `paywall.${outcome}`,
        ),
      });
    }
  };

  const isPending = isAwaitingApproval(state);
  const isCurrent =
    lastOutcome !== null &&
    (!state.unlock.unlocked || UNLOCK_OUTCOME_TONES[lastOutcome] === 'success');
  const pendingOutcome = isPending ? 'pending' : null;

  return {
    openRequest: state.openRequest,
    isPending,
    outcome: isCurrent ? lastOutcome : pendingOutcome,
    clearOutcome: () => setLastOutcome(null),
    startRequest: (request) => void runRequest(request),
  };
};
