import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { AnimatedAdjust } from '@/hooks/useAnimatedAdjust';
import { useMoveActions } from '@/hooks/useMoveActions';
import { mapQuad } from '@/imaging/geometry';
import { invertMatrix, transformPoint } from '@/imaging/matrix';
import { clampCorner } from '@/imaging/passport/corners';
import { getCorner } from '@/imaging/passport/quad';
import { MIN_TOUCH_TARGET, OVERLAY_COLORS } from '@/theme/tokens';
import type { Matrix, Point, Quad, Size } from '@/types/geometry';
import type { PassportAdjust } from '@/types/passport';

/** Viewport points per accessibility action. */
const MOVE_STEP = 4;

interface CornerHandleProps {
  index: number;
  label: string;
  sourceSize: Size;
  animatedAdjust: AnimatedAdjust<PassportAdjust>;
  viewportMatrix: DerivedValue<Matrix>;
  handleCenters: DerivedValue<Quad>;
  /** The index of the dragged corner, or null. */
  activeIndex: SharedValue<number | null>;
}

export const CornerHandle = ({
  index,
  label,
  sourceSize,
  animatedAdjust: { adjust, animateAdjust },
  viewportMatrix,
  handleCenters,
  activeIndex,
}: CornerHandleProps): ReactNode => {
  const startCorner = useSharedValue<Point>({ x: 0, y: 0 });

  /** Moves the corner from `sourcePoint` by a distance in viewport points. */
  const moveCorner = useCallback(
    (sourcePoint: Point, deltaX: number, deltaY: number): PassportAdjust => {
      'worklet';
      const { x, y } = transformPoint(viewportMatrix.get(), sourcePoint);
      const viewportPoint = { x: x + deltaX, y: y + deltaY };
      const corner = clampCorner(
        transformPoint(invertMatrix(viewportMatrix.get()), viewportPoint),
        sourceSize,
      );
      const currentAdjust = adjust.get();
      return {
        ...currentAdjust,
        corners: mapQuad(currentAdjust.corners, (otherCorner, otherIndex) =>
          otherIndex === index ? corner : otherCorner,
        ),
      };
    },
    [adjust, index, sourceSize, viewportMatrix],
  );

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`corner-${index}`)
        .minDistance(0)
        .onBegin(() => {
          startCorner.set(getCorner(adjust.get().corners, index));
          activeIndex.set(index);
        })
        .onUpdate(({ translationX, translationY }) =>
          adjust.set(moveCorner(startCorner.get(), translationX, translationY)),
        )
        .onFinalize(() => activeIndex.set(null)),
    [activeIndex, adjust, index, moveCorner, startCorner],
  );

  const moveActions = useMoveActions(({ x, y }) => {
    const corner = getCorner(adjust.get().corners, index);
    animateAdjust(moveCorner(corner, x * MOVE_STEP, y * MOVE_STEP));
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = getCorner(handleCenters.get(), index);
    // The other handles would otherwise show on top of the magnifier.
    const opacity = (activeIndex.get() ?? index) === index ? 1 : 0;
    return { opacity, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        {...moveActions}
        style={[styles.touchTarget, positionStyle]}
      >
        <View
          className="rounded-full border"
          style={{ borderColor: OVERLAY_COLORS.strokeShadow }}
        >
          <View
            className="size-7 rounded-full border-[3px]"
            style={{
              borderColor: OVERLAY_COLORS.stroke,
              backgroundColor: OVERLAY_COLORS.band,
            }}
          />
        </View>
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  touchTarget: {
    position: 'absolute',
    left: -MIN_TOUCH_TARGET / 2,
    top: -MIN_TOUCH_TARGET / 2,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
