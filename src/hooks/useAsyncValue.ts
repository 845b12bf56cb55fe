import { use, useCallback, useEffect, useState } from 'react';

import { AppContext } from './useActionContext';

type AsyncState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = AsyncState<Value> & { retry(): void };

/** Calls `loadValue` on mount, when its identity changes and on `retry`. Logs a failure as `operation`. */
export const useAsyncValue = <Value>(
  loadValue: () => Promise<Value>,
  operation = 'load',
): AsyncValue<Value> => {
  // `AppProviders` loads the stores above the context.
  const errorLog = use(AppContext)?.services.errorLog;
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => {
        errorLog?.recordError(operation, error);
        if (isCurrent) setState({ status: 'failed', error });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount, errorLog, operation]);

  const retry = useCallback(() => {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }, []);

  return { ...state, retry };
};
