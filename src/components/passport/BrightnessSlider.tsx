import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { formatSignedInteger } from '@/helpers/formatSignedInteger';
import { clampValue } from '@/helpers/math';
import { useLargeText } from '@/hooks/useLargeText';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLiveValue } from '@/hooks/useLiveValue';
import { usePalette } from '@/hooks/useTheme';
import { MAX_BRIGHTNESS } from '@/imaging/passport/passportTargets';
import type { PassportAdjust } from '@/types/passport';

import { AdjustableArea, createHorizontalPan } from '../AdjustableArea';
import { AppText } from '../AppText';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_STEP = 5;

/** In points. Without a limit, a short vertical swipe would count as a tap. */
const MAX_TAP_DISTANCE = 6;

const setBrightness = (
  adjust: SharedValue<PassportAdjust>,
  value: number,
): void => {
  'worklet';
  const brightness = clampValue(
    Math.round(value),
    -MAX_BRIGHTNESS,
    MAX_BRIGHTNESS,
  );
  adjust.set({ ...adjust.get(), brightness });
};

interface BrightnessSliderProps {
  adjust: SharedValue<PassportAdjust>;
  isDisabled: boolean;
}

/** Writes `adjust` on the UI thread. A native slider would report through the JavaScript thread. */
export const BrightnessSlider = ({
  adjust,
  isDisabled,
}: BrightnessSliderProps): ReactNode => {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const isLargeText = useLargeText();
  const [trackSize, handleTrackLayout] = useLayoutSize();
  const brightness = useLiveValue(() => {
    'worklet';
    return adjust.get().brightness;
  });
  const centerX = (trackSize?.width ?? THUMB_SIZE) / 2;
  const pointsPerUnit = (centerX - THUMB_SIZE / 2) / MAX_BRIGHTNESS;

  const gesture = useMemo(() => {
    const moveThumb = ({ x }: { x: number }): void => {
      'worklet';
      setBrightness(adjust, (x - centerX) / pointsPerUnit);
    };
    return Gesture.Race(
      createHorizontalPan()
        .withTestId('brightness')
        .enabled(!isDisabled)
        .onUpdate(moveThumb),
      Gesture.Tap()
        .enabled(!isDisabled)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(moveThumb),
    );
  }, [adjust, centerX, pointsPerUnit, isDisabled]);

  const fillStyle = useAnimatedStyle(() => {
    const offset = adjust.get().brightness * pointsPerUnit;
    return { left: centerX + Math.min(0, offset), width: Math.abs(offset) };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: adjust.get().brightness * pointsPerUnit }],
  }));

  return (
    <View className={isLargeText ? 'w-full' : 'flex-1'}>
      {/* The slider's touch area extends under this row. */}
      <View aria-hidden className="-mb-2 flex-row justify-between gap-2 px-3">
        <AppText variant="caption" color="muted">
          {t('passportEditor.brightness')}
        </AppText>
        <AppText variant="caption" style={{ flexShrink: 0 }}>
          {formatSignedInteger(brightness)}
        </AppText>
      </View>
      <AdjustableArea
        label={t('passportEditor.brightness')}
        value={brightness}
        valueText={formatSignedInteger(brightness)}
        limit={MAX_BRIGHTNESS}
        gesture={gesture}
        isDisabled={isDisabled}
        onStep={(direction) =>
          setBrightness(adjust, brightness + direction * ACCESSIBILITY_STEP)
        }
        onLayout={handleTrackLayout}
      >
        <View
          className="absolute inset-x-3 rounded-full bg-muted opacity-30"
          style={{ height: TRACK_HEIGHT }}
        />
        <View className="absolute h-3 w-0.5 rounded-full bg-muted" />
        <Animated.View
          style={[styles.fill, { backgroundColor: primary }, fillStyle]}
        />
        <Animated.View
          style={[styles.thumb, { backgroundColor: primary }, thumbStyle]}
        />
      </AdjustableArea>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { position: 'absolute', height: TRACK_HEIGHT },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
});
