import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openSourcePicker } from '@/hooks/navigation';

import { ActionButton } from '../ActionButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FreeSavesLabel } from '../FreeSavesLabel';

export const EmptyProjects = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="grow px-6 pb-4">
      <View className="grow justify-center gap-2 py-8">
        <AppText variant="title" role="heading" isCentered>
          {t('home.emptyTitle')}
        </AppText>
        <AppText
          variant="detail"
          color="muted"
          isCentered
          style={{ paddingHorizontal: 16 }}
        >
          {t('home.emptyBody')}
        </AppText>
        <View className="mb-1 mt-3">
          <ActionButton
            icon="camera-outline"
            label={t('home.createVisa')}
            onPress={() => openSourcePicker({ kind: 'visa' })}
          />
        </View>
        <FreeSavesLabel isCentered />
      </View>
      <View className="flex-row items-center justify-center gap-2">
        <AppIcon name="lock-outline" size={16} color="muted" />
        <AppText variant="detail" color="muted">
          {t('home.staysOnPhone')}
        </AppText>
      </View>
    </View>
  );
};
