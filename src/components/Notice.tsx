import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import { usePalette } from '@/hooks/useTheme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  tone: Tone;
  message: string;
  /** The action that resolves the notice. */
  children?: ReactNode;
}

export const Notice = ({ tone, message, children }: NoticeProps): ReactNode => {
  const { icon, content, container } = TONES[tone];
  const isLargeText = useLargeText();
  useAnnouncement(message);
  return (
    <View
      className="gap-3 rounded-button p-4"
      style={{ backgroundColor: usePalette()[container] }}
    >
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-3'}>
        <AppIcon name={icon} size={20} color={content} />
        <AppText variant="detail">{message}</AppText>
      </View>
      {children}
    </View>
  );
};
