import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  GestureDetector,
  type GestureType,
  type PanGesture,
} from 'react-native-gesture-handler';

/** The distance in points after which a touch counts as horizontal or as vertical. */
const DIRECTION_THRESHOLD = 6;

/** Returns a pan that fails on a vertical swipe, so the enclosing scroll view receives it. */
export const createHorizontalPan = (): PanGesture =>
  Gesture.Pan()
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD]);

interface AdjustableAreaProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  label: string;
  value: number;
  valueText: string;
  /** The range is `-limit` to `limit`. */
  limit: number;
  gesture: GestureType | ComposedGesture;
  isDisabled: boolean;
  /** A screen reader's alternative to `gesture`. */
  onStep: (direction: 1 | -1) => void;
}

/** The touch area and the screen reader behavior of a horizontal dial or slider. */
export const AdjustableArea = ({
  label,
  value,
  valueText,
  limit,
  gesture,
  isDisabled,
  onStep,
  ...viewProps
}: AdjustableAreaProps): ReactNode => (
  <GestureDetector gesture={gesture}>
    <View
      accessible
      collapsable={false}
      // On iOS, role="slider" sets no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-disabled={isDisabled}
      aria-valuemin={-limit}
      aria-valuemax={limit}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (!isDisabled) onStep(actionName === 'increment' ? 1 : -1);
      }}
      className={`min-h-12 items-center justify-center overflow-hidden ${isDisabled ? 'opacity-40' : ''}`}
      {...viewProps}
    />
  </GestureDetector>
);
