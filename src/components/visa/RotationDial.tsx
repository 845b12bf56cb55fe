import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { interpolateValue } from '@/helpers/math';
import type { AnimatedAdjust } from '@/hooks/useAnimatedAdjust';
import { NEUTRAL_STEP } from '@/hooks/useCropGesture';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { applyVisaGesture } from '@/imaging/visa/visaCrop';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';
import type { Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/project';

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
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('visaEditor.rotation')}
        aria-valuemin={-MAX_ROTATION_DEG}
        aria-valuemax={MAX_ROTATION_DEG}
        aria-valuenow={settledDegrees}
        aria-valuetext={`${settledDegrees}°`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          rotateBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={handleLayout}
        className="min-h-12 flex-1 items-center justify-end overflow-hidden"
      >
        <DialRuler
          shownDegrees={shownDegrees}
          dialWidth={dialSize?.width ?? 0}
        />
        <View className="absolute bottom-0 h-6 w-[3px] rounded-full bg-primary" />
      </View>
    </GestureDetector>
  );
};
