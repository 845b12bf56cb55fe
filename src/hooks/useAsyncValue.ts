import { useCallback, useEffect, useState } from 'react';

type AsyncState<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = AsyncState<Value> & { retry(): void };

/** Calls `load` on mount, when its identity changes and on `retry`. */
export const useAsyncValue = <Value>(
  load: () => Promise<Value>,
): AsyncValue<Value> => {
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const retry = useCallback(() => {
    setState({ status: 'loading' });
    setAttemptCount((count) => count + 1);
  }, []);

  return { ...state, retry };
};
