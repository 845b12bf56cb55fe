import { useState } from 'react';

import {
  purchaseUnlock,
  restoreUnlock,
  type UnlockOutcome,
} from '@/actions/purchaseUnlock';

import { useActionContext } from './useActionContext';

const REQUESTS = { purchase: purchaseUnlock, restore: restoreUnlock };

type UnlockRequest = keyof typeof REQUESTS;

interface Unlock {
  busyRequest: UnlockRequest | null;
  /** The last request's outcome. A cancellation shows no message, so it gives null. */
  outcome: Exclude<UnlockOutcome, 'cancelled'> | null;
  clearOutcome(): void;
  startRequest(request: UnlockRequest): void;
}

export const useUnlock = (): Unlock => {
  const context = useActionContext();
  const [busyRequest, setBusyRequest] = useState<UnlockRequest | null>(null);
  const [outcome, setOutcome] = useState<Unlock['outcome']>(null);

  const startRequest = (request: UnlockRequest): void => {
    setBusyRequest(request);
    setOutcome(null);
    void REQUESTS[request](context).then((result) => {
      setOutcome(result === 'cancelled' ? null : result);
      setBusyRequest(null);
    });
  };

  return {
    busyRequest,
    outcome,
    clearOutcome: () => setOutcome(null),
    startRequest,
  };
};
