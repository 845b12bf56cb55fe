import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

export interface PillProps {
  label: string;
  tone: Tone;
  /** Replaces the tone's icon; null shows none. */
  icon?: IconName | null;
  isFullWidth?: boolean;
}

/** A status chip. Unlike Paper's chip, its label wraps at large text sizes. */
export const Pill = ({
  label,
  tone,
  icon = TONES[tone].icon,
  isFullWidth = false,
}: PillProps): ReactNode => {
  const isLargeText = useLargeText();
  const wrapClass = isLargeText ? 'flex-wrap' : '';
  const { content, container } = TONES[tone];
  return (
    <View
      testID="pill"
      className={`max-w-full flex-row items-center gap-x-1.5 rounded-button px-2.5 py-1.5 ${isFullWidth ? 'w-full' : wrapClass}`}
      style={{ backgroundColor: usePalette()[container] }}
    >
      {icon && (
        <AppIcon name={icon} size={isLargeText ? 28 : 16} color={content} />
      )}
      <AppText variant="caption" color={content}>
        {label}
      </AppText>
    </View>
  );
};
