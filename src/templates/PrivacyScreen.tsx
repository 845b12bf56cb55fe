import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useLargeText } from '@/hooks/useLargeText';

const TOPICS = [
  { name: 'photos', icon: 'cellphone-lock' },
  { name: 'backups', icon: 'cloud-off-outline' },
  { name: 'detector', icon: 'face-recognition' },
  { name: 'purchases', icon: 'tag-outline' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

/** Keep in step with landing/privacy.html. */
export const PrivacyScreen = (): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      <View className="gap-3 px-4 pb-4 pt-1">
        {TOPICS.map(({ name, icon }) => (
          <View key={name} className="gap-2 rounded-card bg-surface p-4">
            <View
              className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}
            >
              <AppIcon name={icon} color="primary" />
              <AppText variant="label" role="heading">
                {t(`privacy.${name}.title`)}
              </AppText>
            </View>
            <AppText variant="detail" color="muted">
              {t(`privacy.${name}.body`)}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
};
