import { useCallback, useRef, useState } from 'react';

import { useActionContext } from './useActionContext';
import { useAppToast } from './useAppToast';
import {
  type Failure,
  type Operation,
  useErrorMessage,
} from './useErrorMessage';
import { useFocusRef } from './useFocusRef';

export interface Task {
  /** The operation that `runExclusive` is running. */
  busyOperation: Operation | null;
  failure: Failure | null;
  clearFailure(): void;
  /** Runs `runOperation` and reports its failure, until the same operation succeeds. */
  runTask(operation: Operation, runOperation: () => Promise<unknown>): void;
  /** Like `runTask`, with a busy state. A call during another, such as a double tap, is ignored. */
  runExclusive(
    operation: Operation,
    runOperation: () => Promise<unknown>,
  ): void;
}

/**
 * The busy and failure state of the operations that one screen starts. Every failure is logged, and
 * one that arrives after the screen has lost focus goes to the app's toast.
 */
export const useTask = (): Task => {
  const { errorLog } = useActionContext().services;
  const showToast = useAppToast();
  const getErrorMessage = useErrorMessage();
  const isFocused = useFocusRef();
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
    (operation, runOperation) => {
      runOperation().then(
        () => failedOperation.current === operation && clearFailure(),
        (error: unknown) => {
          errorLog.recordError(operation, error);
          if (isFocused.current) {
            failedOperation.current = operation;
            setFailure({ operation, error });
          } else {
            const message = getErrorMessage({ operation, error });
            showToast({ tone: 'error', message });
          }
        },
      );
    },
    [clearFailure, errorLog, getErrorMessage, isFocused, showToast],
  );

  const runExclusive = useCallback<Task['runExclusive']>(
    (operation, runOperation) => {
      if (isRunning.current) return;
      isRunning.current = true;
      setBusyOperation(operation);
      clearFailure();
      runTask(operation, () =>
        runOperation().finally(() => {
          isRunning.current = false;
          setBusyOperation(null);
        }),
      );
    },
    [clearFailure, runTask],
  );

  return { busyOperation, failure, clearFailure, runTask, runExclusive };
};
