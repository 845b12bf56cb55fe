import { useCallback, useEffect, useRef } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `saveValue` 500 ms after the first unsaved change of `value`. Later changes do not restart
 * the delay, so a long gesture is saved with at most two calls to JavaScript per second.
 * `saveValue` must read `value` on the UI thread, so that any later change schedules a save.
 */
export const useAutosave = <Value>(
  value: SharedValue<Value>,
  saveValue: () => void,
): void => {
  const isScheduled = useSharedValue(false);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleSave = useCallback(() => {
    timeout.current = setTimeout(() => {
      isScheduled.set(false);
      saveValue();
    }, AUTOSAVE_DELAY_MS);
  }, [isScheduled, saveValue]);

  useAnimatedReaction(
    () => value.get(),
    (current, previous) => {
      if (previous === null || current === previous || isScheduled.get())
        return;
      isScheduled.set(true);
      scheduleOnRN(scheduleSave);
    },
  );

  useEffect(() => () => clearTimeout(timeout.current), []);
};
