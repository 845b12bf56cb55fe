import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActionContext } from '@/hooks/useActionContext';
import { useLargeText } from '@/hooks/useLargeText';
import { useSettings } from '@/hooks/useStores';
import type { Project } from '@/types/project';

import { AppText } from '../AppText';
import { FreeSavesLabel } from '../FreeSavesLabel';
import { IconControl } from '../IconControl';
import { Notice } from '../Notice';
import { DisclaimerBanner } from './DisclaimerBanner';
import { KindCard } from './KindCard';

interface HomeHeaderProps {
  projects: Project[];
  onDismissDisclaimer: () => void;
}

/** Everything on Home above the project rows. */
export const HomeHeader = ({
  projects,
  onDismissDisclaimer,
}: HomeHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const { disclaimerDismissed } = useSettings();
  const isLargeText = useLargeText();
  const hasUnreadableProjects =
    useActionContext().projects.getUnreadableIds().length > 0;

  return (
    <View className="gap-3 px-4 pt-2">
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
        <DisclaimerBanner onDismiss={onDismissDisclaimer} />
      )}
      {hasUnreadableProjects && (
        <Notice tone="warning" message={t('home.unreadable')} />
      )}
      <View className={isLargeText ? 'gap-3' : 'flex-row gap-3'}>
        {(['visa', 'passport'] as const).map((kind) => (
          <KindCard
            key={kind}
            kind={kind}
            latestProject={projects.find((project) => project.kind === kind)}
          />
        ))}
      </View>
      {projects.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-2 pt-3">
          <AppText variant="title" role="heading">
            {t('home.projects')}
          </AppText>
          <FreeSavesLabel />
        </View>
      )}
    </View>
  );
};
