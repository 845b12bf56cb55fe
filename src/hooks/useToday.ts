import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useMemo, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

const getTodayTime = (): number => startOfToday().getTime();

/** Returns the start of the local day. It changes at midnight and on returning to the app. */
export const useToday = (): Date => {
  const [todayTime, setTodayTime] = useState(getTodayTime);
  useAppStateChange(() => setTodayTime(getTodayTime()));
  useEffect(() => {
    const timeout = setTimeout(
      () => setTodayTime(getTodayTime()),
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [todayTime]);
  return useMemo(() => new Date(todayTime), [todayTime]);
};
