import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  type ComposedGesture,
  GestureDetector,
  type GestureType,
} from 'react-native-gesture-handler';

interface AdjustableAreaProps extends Pick<ViewProps, 'onLayout' | 'children'> {
  label: string;
  value: number;
  valueText: string;
  /** The range is `-limit` to `limit`. */
  limit: number;
  gesture: GestureType | ComposedGesture;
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
  onStep,
  ...viewProps
}: AdjustableAreaProps): ReactNode => (
  <GestureDetector gesture={gesture} touchAction="pan-y">
    <View
      accessible
      collapsable={false}
      // On iOS, role="slider" sets no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={-limit}
      aria-valuemax={limit}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      className="min-h-12 flex-1 items-center justify-center overflow-hidden"
      {...viewProps}
    />
  </GestureDetector>
);
