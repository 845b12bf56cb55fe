import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';
import type { ProjectKind } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const TIPS = {
  visa: [
    { name: 'wall', icon: 'account-box-outline' },
    { name: 'light', icon: 'lightbulb-on-outline' },
    { name: 'neutral', icon: 'emoticon-neutral-outline' },
  ],
  passport: [
    { name: 'flat', icon: 'book-open-outline' },
    { name: 'glare', icon: 'flash-off-outline' },
    { name: 'corners', icon: 'crop-free' },
  ],
} as const;

interface PhotoTipsProps {
  kind: ProjectKind;
}

export const PhotoTips = ({ kind }: PhotoTipsProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <View className={isLargeText ? 'gap-2 px-1' : 'flex-row gap-2'}>
      {TIPS[kind].map(({ name, icon }) => (
        <View
          key={name}
          className={`items-center ${isLargeText ? 'flex-row gap-3' : 'flex-1 gap-1'}`}
        >
          <AppIcon name={icon} color="muted" />
          <AppText variant="detail" color="muted" isCentered={!isLargeText}>
            {t(`source.tips.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};
