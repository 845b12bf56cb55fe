import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { useSettings } from '@/hooks/useStores';
import type { Task } from '@/hooks/useTask';

import { AppText } from '../AppText';
import { IconControl } from '../IconControl';
import { Notice } from '../Notice';
import { DisclaimerBanner } from './DisclaimerBanner';

interface HomeHeaderProps {
  task: Task;
}

/** The app's name, the Language and Settings controls, and the notices. */
export const HomeHeader = ({ task }: HomeHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const { projects, settings } = useActionContext();
  const { disclaimerDismissed } = useSettings();
  const dismissDisclaimer = (): void =>
    task.runTask('autosave', () => settings.setDisclaimerDismissed(true));

  return (
    <View className="gap-3 px-4 pb-3 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="display" role="heading">
          Bingkai
        </AppText>
        <View className="flex-row gap-2">
          <IconControl
            icon="web"
            container="surface"
            label={t('language.title')}
            onPress={() => router.navigate('/language')}
          />
          <IconControl
            icon="cog-outline"
            container="surface"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
          />
        </View>
      </View>
      {!disclaimerDismissed && (
        <DisclaimerBanner onDismiss={dismissDisclaimer} />
      )}
      {projects.getUnreadableIds().length > 0 && (
        <Notice tone="warning" message={t('home.unreadable')} />
      )}
    </View>
  );
};
