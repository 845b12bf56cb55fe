import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { formatSigned } from '@/helpers/formatSigned';
import { useLargeText } from '@/hooks/useLargeText';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';

import { AppText } from '../AppText';

export const POINTS_PER_DEGREE = 10;

const MAJOR_TICK_DEGREES = 5;

/** A number whose center is nearer than this to the dial's edge would be cut off, so it hides. */
const MIN_EDGE_DISTANCE = 14;

const listDegrees = (step: number): number[] =>
  Array.from(
    { length: (2 * MAX_ROTATION_DEG) / step + 1 },
    (_, index) => index * step - MAX_ROTATION_DEG,
  );

interface DialRulerProps {
  /** The angle under the needle. */
  shownDegrees: DerivedValue<number>;
  dialWidth: number;
}

interface DialNumberProps extends DialRulerProps {
  degrees: number;
  width: number;
}

const DialNumber = ({
  degrees,
  width,
  shownDegrees,
  dialWidth,
}: DialNumberProps): ReactNode => {
  const visibilityStyle = useAnimatedStyle(() => {
    const edgeDistance =
      dialWidth / 2 -
      Math.abs(degrees - shownDegrees.get()) * POINTS_PER_DEGREE;
    return { opacity: edgeDistance < MIN_EDGE_DISTANCE ? 0 : 1 };
  });
  return (
    <Animated.View style={[{ width }, visibilityStyle]}>
      <AppText variant="caption" color="muted" isCentered>
        {`${formatSigned(degrees)}°`}
      </AppText>
    </Animated.View>
  );
};

/** The dial's ticks and numbers. Large text leaves room for fewer numbers. */
export const DialRuler = memo(function DialRuler({
  shownDegrees,
  dialWidth,
}: DialRulerProps): ReactNode {
  const numberStep = useLargeText() ? MAX_ROTATION_DEG : MAJOR_TICK_DEGREES;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -shownDegrees.get() * POINTS_PER_DEGREE }],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[{ alignItems: 'center', gap: 8 }, slideStyle]}
    >
      <View className="flex-row">
        {listDegrees(numberStep).map((degrees) => (
          <DialNumber
            key={degrees}
            degrees={degrees}
            width={numberStep * POINTS_PER_DEGREE}
            shownDegrees={shownDegrees}
            dialWidth={dialWidth}
          />
        ))}
      </View>
      <View className="flex-row items-end pb-1">
        {listDegrees(1).map((degrees) => (
          <View
            key={degrees}
            className="items-center"
            style={{ width: POINTS_PER_DEGREE }}
          >
            <View
              className={`w-px bg-muted ${degrees % MAJOR_TICK_DEGREES === 0 ? 'h-4' : 'h-2'}`}
            />
          </View>
        ))}
      </View>
    </Animated.View>
  );
});
