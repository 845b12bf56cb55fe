import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import type { AnimatedAdjust } from '@/hooks/useAnimatedAdjust';
import { NEUTRAL_STEP } from '@/hooks/useCropGesture';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { applyVisaGesture } from '@/imaging/visa/visaCrop';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';
import type { Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/visa';

import { AdjustableArea } from '../AdjustableArea';
import { DialRuler, POINTS_PER_DEGREE } from './DialRuler';

interface RotationDialProps {
  sourceSize: Size;
  animatedAdjust: AnimatedAdjust<VisaAdjust>;
}

/** A ruler that slides under a fixed needle, so the angle shows without a React render. */
export const RotationDial = ({
  sourceSize,
  animatedAdjust,
}: RotationDialProps): ReactNode => {
  const { t } = useTranslation();
  const { adjust, previousAdjust, progress, settledAdjust, animateTo } =
    animatedAdjust;
  const startAdjust = useSharedValue(settledAdjust);
  const [dialSize, handleLayout] = useLayoutSize();
  const settledDegrees = Math.round(settledAdjust.rotationDeg);

  // Rotating zooms in to keep the window covered. Measuring from the start undoes that on return.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('rotation-dial')
        .activeOffsetX([-2, 2])
        .onStart(() => startAdjust.set(adjust.get()))
        .onUpdate(({ translationX }) => {
          const rotationDeg = -translationX / POINTS_PER_DEGREE;
          adjust.set(
            applyVisaGesture(startAdjust.get(), sourceSize, {
              ...NEUTRAL_STEP,
              rotationDeg,
            }),
          );
        }),
    [adjust, startAdjust, sourceSize],
  );

  const shownDegrees = useDerivedValue(() =>
    interpolateValue(
      previousAdjust.get().rotationDeg,
      adjust.get().rotationDeg,
      progress.get(),
    ),
  );

  const rotateBy = (rotationDeg: number): void =>
    animateTo(
      applyVisaGesture(adjust.get(), sourceSize, {
        ...NEUTRAL_STEP,
        rotationDeg,
      }),
    );

  return (
    <AdjustableArea
      label={t('visaEditor.rotation')}
      value={settledDegrees}
      valueText={`${settledDegrees}°`}
      limit={MAX_ROTATION_DEG}
      gesture={gesture}
      onStep={rotateBy}
      onLayout={handleLayout}
    >
      <DialRuler shownDegrees={shownDegrees} dialWidth={dialSize?.width ?? 0} />
      <View className="absolute bottom-0 h-6 w-[3px] rounded-full bg-primary" />
    </AdjustableArea>
  );
};
