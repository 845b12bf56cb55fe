import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatSigned } from '@/helpers/formatSigned';
import { useLargeText } from '@/hooks/useLargeText';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';

import { AppText } from '../AppText';

export const POINTS_PER_DEGREE = 10;

const MAJOR_TICK_DEGREES = 5;

const listDegrees = (step: number): number[] =>
  Array.from(
    { length: (2 * MAX_ROTATION_DEG) / step + 1 },
    (_, index) => index * step - MAX_ROTATION_DEG,
  );

/** The dial's ticks and numbers, centered on 0°. Large text leaves room for fewer numbers. */
export const DialRuler = memo(function DialRuler(): ReactNode {
  const labelStep = useLargeText() ? MAX_ROTATION_DEG : MAJOR_TICK_DEGREES;
  return (
    <View aria-hidden className="items-center gap-2">
      <View className="flex-row">
        {listDegrees(labelStep).map((degrees) => (
          <View key={degrees} style={{ width: labelStep * POINTS_PER_DEGREE }}>
            <AppText variant="caption" color="muted" isCentered>
              {`${formatSigned(degrees)}°`}
            </AppText>
          </View>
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
    </View>
  );
});
