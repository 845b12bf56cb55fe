import { useCallback, useRef, useState } from 'react';

import type { Failure, Operation } from './useErrorMessage';

export interface Task {
  /** The operation that `runExclusive` is running. */
  busyOperation: Operation | null;
  failure: Failure | null;
  clearFailure(): void;
  /** Runs `work` and reports its failure, until the same operation succeeds. */
  runTask(operation: Operation, work: () => Promise<unknown>): void;
  /** Like `runTask`, with a busy state. A call during another, such as a double tap, is ignored. */
  runExclusive(operation: Operation, work: () => Promise<unknown>): void;
}

/** The busy and failure state of the operations that one screen starts. */
export const useTask = (): Task => {
  const [busyOperation, setBusyOperation] = useState<Operation | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);
  // Mirrors `failure`, so that a success with nothing to clear schedules no render.
  const failedOperation = useRef<Operation | null>(null);

  const clearFailure = useCallback(() => {
    failedOperation.current = null;
    setFailure(null);
  }, []);

  const runTask = useCallback<Task['runTask']>(
    (operation, work) => {
      work().then(
        () => failedOperation.current === operation && clearFailure(),
        (error: unknown) => {
          failedOperation.current = operation;
          setFailure({ operation, error });
        },
      );
    },
    [clearFailure],
  );

  const runExclusive = useCallback<Task['runExclusive']>(
    (operation, work) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusyOperation(operation);
      clearFailure();
      runTask(operation, () =>
        work().finally(() => {
          isRunning.current = false;
          setBusyOperation(null);
        }),
      );
    },
    [clearFailure, runTask],
  );

  return { busyOperation, failure, clearFailure, runTask, runExclusive };
};
