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
      className={`gap-3 rounded-button bg-raised ${isLargeText ? 'p-4' : 'min-h-14 flex-row items-center py-2 pl-3 pr-12'}`}
    >
      <AppIcon name="information-outline" size={20} color="muted" />
      <AppText variant="detail" color="muted">
        {t('home.banner')}
      </AppText>
      <View
        className={`absolute right-0 ${isLargeText ? 'top-1' : 'inset-y-0 justify-center'}`}
      >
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
