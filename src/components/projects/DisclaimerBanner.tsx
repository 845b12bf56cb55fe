import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/useLargeText';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconControl } from '../IconControl';

interface DisclaimerBannerProps {
  onDismiss: () => void;
}

export const DisclaimerBanner = ({
  onDismiss,
}: DisclaimerBannerProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <View
      className={`rounded-card bg-surface p-4 ${isLargeText ? 'gap-3' : 'flex-row gap-3 pr-12'}`}
    >
      <AppIcon name="information-outline" size={20} color="muted" />
      <AppText variant="detail" color="muted">
        {t('disclaimer')}
      </AppText>
      <View className="absolute right-0.5 top-0.5">
        <IconControl
          icon="close"
          color="muted"
          label={t('home.hideNotice')}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
};
