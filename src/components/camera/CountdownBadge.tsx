import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { OVERLAY_COLORS } from '@/theme/tokens';

import { AppText } from '../AppText';

interface CountdownBadgeProps {
  secondsLeft: number;
}

/** Positioned below the head guide, so that it does not cover the face. */
export const CountdownBadge = ({
  secondsLeft,
}: CountdownBadgeProps): ReactNode => {
  useAnnouncement(String(secondsLeft));
  return (
    <View className="absolute inset-x-0 bottom-[8%] items-center">
      <View
        className="min-h-20 min-w-20 items-center justify-center rounded-full px-3"
        style={{ backgroundColor: OVERLAY_COLORS.label }}
      >
        <AppText variant="countdown">{secondsLeft}</AppText>
      </View>
    </View>
  );
};
