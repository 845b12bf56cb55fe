import { useCallback, useRef, useState } from 'react';

import type { Failure, Operation } from './useErrorMessage';

export interface Task {
  /** The operation that `runExclusive` is running. */
  busyOperation: Operation | null;
  failure: Failure | null;
  clearFailure(): void;
  /** Runs `work` and reports its failure. */
  runTask(operation: Operation, work: () => Promise<unknown>): void;
  /** Like `runTask`, with a busy state. A call during another, such as a double tap, is ignored. */
  runExclusive(operation: Operation, work: () => Promise<unknown>): void;
}

/** The busy and failure state of the operations that one screen starts. */
export const useTask = (): Task => {
  const [busyOperation, setBusyOperation] = useState<Operation | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);

  const clearFailure = useCallback(() => setFailure(null), []);

  const runTask = useCallback<Task['runTask']>((operation, work) => {
    work().catch((error: unknown) => setFailure({ operation, error }));
  }, []);

  const runExclusive = useCallback<Task['runExclusive']>(
    (operation, work) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusyOperation(operation);
      setFailure(null);
      runTask(operation, () =>
        work().finally(() => {
          isRunning.current = false;
          setBusyOperation(null);
        }),
      );
    },
    [runTask],
  );

  return { busyOperation, failure, clearFailure, runTask, runExclusive };
};
