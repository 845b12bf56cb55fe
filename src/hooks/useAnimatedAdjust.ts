import { useCallback, useState } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION } from '@/theme/motion';

export interface AnimatedAdjust<Adjust> {
  /** The true value. Gestures write it on the UI thread. */
  adjust: SharedValue<Adjust>;
  /** The editor draws the blend from `previousAdjust` to `adjust` at `progress`, 0 to 1. */
  previousAdjust: SharedValue<Adjust>;
  progress: SharedValue<number>;
  /** The value after the last `animateTo`, for controls that React renders. */
  settledAdjust: Adjust;
  /** Changes the value from JavaScript: a button, an accessibility action or a detection. */
  animateTo(next: Adjust): void;
}

export const useAnimatedAdjust = <Adjust>(
  initialAdjust: Adjust,
): AnimatedAdjust<Adjust> => {
  const adjust = useSharedValue(initialAdjust);
  const previousAdjust = useSharedValue(initialAdjust);
  const progress = useSharedValue(1);
  const [settledAdjust, setSettledAdjust] = useState(initialAdjust);

  const animateTo = useCallback(
    (next: Adjust) => {
      previousAdjust.set(adjust.get());
      progress.set(0);
      adjust.set(next);
      progress.set(withTiming(1, TRANSITION));
      setSettledAdjust(next);
    },
    [adjust, previousAdjust, progress],
  );

  return { adjust, previousAdjust, progress, settledAdjust, animateTo };
};
