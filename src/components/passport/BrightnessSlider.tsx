import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { usePalette } from '@/hooks/useTheme';
import { MAX_BRIGHTNESS } from '@/imaging/passport/passportTargets';
import { MIN_TOUCH_TARGET } from '@/theme/tokens';
import type { PassportAdjust } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

/** Fits "+30" at a font scale of 1, so the track keeps its length while the value changes. */
const VALUE_WIDTH = 32;

interface BrightnessSliderProps {
  adjust: SharedValue<PassportAdjust>;
  initialBrightness: number;
}

export const BrightnessSlider = ({
  adjust,
  initialBrightness,
}: BrightnessSliderProps): ReactNode => {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [brightness, setBrightness] = useState(initialBrightness);

  // The state follows `adjust`, which Reset changes too. Only this component renders.
  useAnimatedReaction(
    () => adjust.get().brightness,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setBrightness, current);
    },
  );

  const valueText =
    brightness > 0 ? `+${brightness}` : String(brightness).replace('-', '−');
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <AppIcon name="brightness-6" size={20} color="muted" />
      <Slider
        accessibilityLabel={t('passportEditor.brightness')}
        aria-valuemin={-MAX_BRIGHTNESS}
        aria-valuemax={MAX_BRIGHTNESS}
        aria-valuenow={brightness}
        aria-valuetext={valueText}
        minimumValue={-MAX_BRIGHTNESS}
        maximumValue={MAX_BRIGHTNESS}
        step={1}
        value={brightness}
        onValueChange={(value) =>
          adjust.set({ ...adjust.get(), brightness: value })
        }
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.muted}
        thumbTintColor={palette.primary}
        style={{ flex: 1, height: MIN_TOUCH_TARGET }}
      />
      <AppText
        aria-hidden
        variant="detailLabel"
        style={{ width: VALUE_WIDTH * fontScale, textAlign: 'right' }}
      >
        {valueText}
      </AppText>
    </View>
  );
};
