import { useCallback } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION } from '@/theme/motion';

export interface AnimatedAdjust<Adjust> {
  /** The current value. Gestures write it on the UI thread. */
  adjust: SharedValue<Adjust>;
  /** The editor interpolates from `previousAdjust` to `adjust` by `progress`, 0 to 1. */
  previousAdjust: SharedValue<Adjust>;
  progress: SharedValue<number>;
  /** Changes the value from JavaScript: a button, an accessibility action or a detection. */
  animateAdjust(nextAdjust: Adjust): void;
}

export const useAnimatedAdjust = <Adjust>(
  initialAdjust: Adjust,
): AnimatedAdjust<Adjust> => {
  const adjust = useSharedValue(initialAdjust);
  const previousAdjust = useSharedValue(initialAdjust);
  const progress = useSharedValue(1);

  const animateAdjust = useCallback(
    (nextAdjust: Adjust) => {
      previousAdjust.set(adjust.get());
      progress.set(0);
      adjust.set(nextAdjust);
      progress.set(withTiming(1, TRANSITION));
    },
    [adjust, previousAdjust, progress],
  );

  return { adjust, previousAdjust, progress, animateAdjust };
};
