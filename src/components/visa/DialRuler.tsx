import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { createRange } from '@/helpers/math';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';

export const POINTS_PER_DEGREE = 10;

const MAJOR_TICK_INTERVAL_DEG = 5;

const TICK_ANGLES = createRange(2 * MAX_ROTATION_DEG + 1).map(
  (index) => index - MAX_ROTATION_DEG,
);

interface DialRulerProps {
  /** The angle at the indicator. */
  rotationDeg: DerivedValue<number>;
}

/** The dial's ticks, one per degree. */
export const DialRuler = memo(function DialRuler({
  rotationDeg,
}: DialRulerProps): ReactNode {
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -rotationDeg.get() * POINTS_PER_DEGREE }],
  }));
  return (
    <Animated.View style={translationStyle}>
      <View className="h-6 flex-row items-center">
        {TICK_ANGLES.map((angle) => (
          <View
            key={angle}
            className="items-center"
            style={{ width: POINTS_PER_DEGREE }}
          >
            <View
              className={`w-px bg-muted ${angle % MAJOR_TICK_INTERVAL_DEG === 0 ? 'h-4' : 'h-2'}`}
            />
          </View>
        ))}
      </View>
    </Animated.View>
  );
});
