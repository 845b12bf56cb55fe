import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';

interface ProjectListHeadingProps {
  isEmpty: boolean;
  onExportAll: () => void;
}

export const ProjectListHeading = ({
  isEmpty,
  onExportAll,
}: ProjectListHeadingProps): ReactNode => {
  const { t } = useTranslation();
  return isEmpty ? (
    <View className="p-8">
      <AppText color="muted" isCentered>
        {t('home.emptyTitle')}
      </AppText>
    </View>
  ) : (
    <View className="flex-row flex-wrap items-center justify-between pl-5 pr-2 pt-2">
      <AppText variant="title" role="heading">
        {t('home.projects')}
      </AppText>
      <ActionButton
        variant="text"
        icon="folder-zip-outline"
        label={t('exportAll.title')}
        onPress={onExportAll}
      />
    </View>
  );
};
