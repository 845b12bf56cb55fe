import { useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getBounds } from '@/imaging/geometry';
import { TRANSITION } from '@/theme/motion';
import type { Matrix, Quad, Rect, Size } from '@/types/geometry';
import type { PassportAdjust } from '@/types/passport';

import { getViewportMatrix } from './viewportGeometry';

/** A `Rect` in the form that `withTiming` accepts. */
type Bounds = Record<keyof Rect, number>;

interface ViewportOptions {
  adjust: SharedValue<PassportAdjust>;
  /** The index of the dragged corner, or null. */
  activeIndex: SharedValue<number | null>;
  visibleArea: Quad;
  viewportSize: Size;
}

/**
 * Maps source pixels to the viewport so that `visibleArea` and the outline fit it. The mapping is
 * constant during a drag and follows the outline after it.
 */
export const useViewportMatrix = ({
  adjust,
  activeIndex,
  visibleArea,
  viewportSize,
}: ViewportOptions): DerivedValue<Matrix> => {
  const [initialBounds] = useState<Bounds>(() =>
    getBounds([...visibleArea, ...adjust.get().corners]),
  );
  const bounds = useSharedValue(initialBounds);

  useAnimatedReaction(
    () =>
      activeIndex.get() === null
        ? getBounds([...visibleArea, ...adjust.get().corners])
        : null,
    (target: Bounds | null) => {
      if (target) bounds.set(withTiming(target, TRANSITION));
    },
  );

  return useDerivedValue(() =>
    getViewportMatrix(bounds.get(), viewportSize, adjust.get().quarterTurns),
  );
};
