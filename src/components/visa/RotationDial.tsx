import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { formatSignedInteger } from '@/helpers/formatSignedInteger';
import { interpolateValue } from '@/helpers/math';
import { applyGestureStep } from '@/hooks/useCropGesture';
import type { EditorSession } from '@/hooks/useEditorSession';
import { useLiveValue } from '@/hooks/useLiveValue';
import { MAX_ROTATION_DEG } from '@/imaging/visa/visaTargets';
import type { Size } from '@/types/geometry';
import type { VisaProject } from '@/types/project';
import type { VisaAdjust } from '@/types/visa';

import { AdjustableArea, createHorizontalPan } from '../AdjustableArea';
import { AppText } from '../AppText';
import { DialRuler, POINTS_PER_DEGREE } from './DialRuler';

interface RotationDialProps {
  sourceSize: Size;
  session: EditorSession<VisaProject>;
}

/** A ruler that moves under a fixed indicator on the UI thread. React renders only the angle. */
export const RotationDial = ({
  sourceSize,
  session: { adjust, previousAdjust, progress, animateAdjust, isLocked },
}: RotationDialProps): ReactNode => {
  const { t } = useTranslation();
  const startAdjust = useSharedValue<VisaAdjust | null>(null);
  const roundedRotationDeg = useLiveValue(() => {
    'worklet';
    return Math.round(adjust.get().rotationDeg);
  });
  const angleText = `${formatSignedInteger(roundedRotationDeg)}°`;

  // A rotation zooms in to cover the window. Each step starts from `startAdjust`, so it is reversible.
  const gesture = useMemo(
    () =>
      createHorizontalPan()
        .withTestId('rotation-dial')
        .enabled(!isLocked)
        .onStart(() => {
          'worklet';
          startAdjust.set(adjust.get());
        })
        .onUpdate(({ translationX }) => {
          'worklet';
          adjust.set(
            applyGestureStep(startAdjust.get() ?? adjust.get(), sourceSize, {
              rotationDeg: -translationX / POINTS_PER_DEGREE,
            }),
          );
        }),
    [adjust, startAdjust, sourceSize, isLocked],
  );

  const animatedRotationDeg = useDerivedValue(() =>
    interpolateValue(
      previousAdjust.get().rotationDeg,
      adjust.get().rotationDeg,
      progress.get(),
    ),
  );

  const applyRotation = (rotationDeg: number): void =>
    animateAdjust(applyGestureStep(adjust.get(), sourceSize, { rotationDeg }));

  return (
    <View className="flex-1">
      <AdjustableArea
        label={t('visaEditor.rotation')}
        value={roundedRotationDeg}
        valueText={angleText}
        limit={MAX_ROTATION_DEG}
        gesture={gesture}
        isDisabled={isLocked}
        onStep={applyRotation}
      >
        <AppText variant="detailLabel">{angleText}</AppText>
        <DialRuler rotationDeg={animatedRotationDeg} />
        <View className="absolute bottom-0.5 h-6 w-[3px] rounded-full bg-primary" />
      </AdjustableArea>
    </View>
  );
};
