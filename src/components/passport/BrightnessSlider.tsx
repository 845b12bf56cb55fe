import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { formatSigned } from '@/helpers/formatSigned';
import { clampValue } from '@/helpers/math';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePalette } from '@/hooks/useTheme';
import { MAX_BRIGHTNESS } from '@/imaging/passport/passportTargets';
import type { PassportAdjust } from '@/types/passport';

import { AdjustableArea } from '../AdjustableArea';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 4;
const ACCESSIBILITY_STEP = 5;

/** Fits "+30" at a font scale of 1, so the track keeps its length while the value changes. */
const VALUE_WIDTH = 32;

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
  initialBrightness: number;
}

/** A system slider reports to JavaScript. This one changes the picture on the UI thread. */
export const BrightnessSlider = ({
  adjust,
  initialBrightness,
}: BrightnessSliderProps): ReactNode => {
  const { t } = useTranslation();
  const { primary } = usePalette();
  const { fontScale } = useWindowDimensions();
  const [trackSize, handleTrackLayout] = useLayoutSize();
  const [shownBrightness, setShownBrightness] = useState(initialBrightness);
  const centerX = (trackSize?.width ?? THUMB_SIZE) / 2;
  const pointsPerUnit = (centerX - THUMB_SIZE / 2) / MAX_BRIGHTNESS;

  useAnimatedReaction(
    () => adjust.get().brightness,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setShownBrightness, current);
    },
  );

  const gesture = useMemo(() => {
    const moveThumb = ({ x }: { x: number }): void => {
      'worklet';
      setBrightness(adjust, (x - centerX) / pointsPerUnit);
    };
    return Gesture.Race(
      Gesture.Pan()
        .withTestId('brightness')
        .activeOffsetX([-2, 2])
        .onUpdate(moveThumb),
      Gesture.Tap().onStart(moveThumb),
    );
  }, [adjust, centerX, pointsPerUnit]);

  const fillStyle = useAnimatedStyle(() => {
    const offset = adjust.get().brightness * pointsPerUnit;
    return { left: centerX + Math.min(0, offset), width: Math.abs(offset) };
  });
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: adjust.get().brightness * pointsPerUnit }],
  }));

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <AppIcon name="brightness-6" size={20} color="muted" />
      <AdjustableArea
        label={t('passportEditor.brightness')}
        value={shownBrightness}
        valueText={formatSigned(shownBrightness)}
        limit={MAX_BRIGHTNESS}
        gesture={gesture}
        onStep={(direction) =>
          setBrightness(
            adjust,
            shownBrightness + direction * ACCESSIBILITY_STEP,
          )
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
      <AppText
        aria-hidden
        variant="detailLabel"
        style={{ width: VALUE_WIDTH * fontScale, textAlign: 'right' }}
      >
        {formatSigned(shownBrightness)}
      </AppText>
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
