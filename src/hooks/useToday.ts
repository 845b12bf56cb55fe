import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useMemo, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

const getStartOfTodayMs = (): number => startOfToday().getTime();

/** Returns the start of the local day. It changes at midnight and on returning to the app. */
export const useToday = (): Date => {
  const [startOfTodayMs, setStartOfTodayMs] = useState(getStartOfTodayMs);
  useAppStateChange(() => setStartOfTodayMs(getStartOfTodayMs()));
  useEffect(() => {
    const timeout = setTimeout(
      () => setStartOfTodayMs(getStartOfTodayMs()),
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [startOfTodayMs]);
  return useMemo(() => new Date(startOfTodayMs), [startOfTodayMs]);
};
