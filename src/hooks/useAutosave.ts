import { useCallback, useEffect, useRef } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Calls `save` 500 ms after the first unsaved change of `value`. Later changes do not restart the
 * delay, so a long gesture is saved as it goes, and crosses to JavaScript only twice a second.
 * `save` must read `value` on the UI thread, so that every change after its read schedules a save.
 */
export const useAutosave = <Value>(
  value: SharedValue<Value>,
  save: () => void,
): void => {
  const isScheduled = useSharedValue(false);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleSave = useCallback(() => {
    timeout.current = setTimeout(() => {
      isScheduled.set(false);
      save();
    }, AUTOSAVE_DELAY_MS);
  }, [isScheduled, save]);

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
