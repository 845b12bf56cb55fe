import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useActionContext } from '@/hooks/useActionContext';
import { useLargeText } from '@/hooks/useLargeText';

/** Keep these topics in sync with landing/privacy.html. */
export const PrivacyScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { platform } = useActionContext().services.device;
  const isLargeText = useLargeText();
  const topics = [
    { name: 'photos', icon: 'cellphone-lock', body: t('privacy.photos.body') },
    {
      name: 'passportText',
      icon: 'passport',
      body: t('privacy.passportText.body'),
    },
    {
      name: 'backups',
      icon: 'cloud-off-outline',
      body: t(`privacy.backups.${platform}`),
    },
    {
      name: 'clipboard',
      icon: 'content-copy',
      body: t(`privacy.clipboard.${platform}`),
    },
    {
      name: 'detector',
      icon: 'face-recognition',
      body: t('privacy.detector.body'),
    },
    {
      name: 'diagnostics',
      icon: 'text-box-outline',
      body: t('privacy.diagnostics.body'),
    },
    {
      name: 'purchases',
      icon: 'tag-outline',
      body: t(`privacy.purchases.${platform}`),
    },
    {
      name: 'deletion',
      icon: 'trash-can-outline',
      body: t('privacy.deletion.body'),
    },
  ] as const;

  return (
    <Screen header={<ScreenHeader title={t('privacy.title')} />}>
      {/* With no control to focus, a keyboard could not scroll the text. */}
      <View tabIndex={0} className="gap-3 px-4 pb-4 pt-1">
        {topics.map(({ name, icon, body }) => (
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
              {body}
            </AppText>
          </View>
        ))}
      </View>
    </Screen>
  );
};
