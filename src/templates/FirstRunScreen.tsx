import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { FailureToast } from '@/components/FailureToast';
import { HomeHeader } from '@/components/home/HomeHeader';
import { KindCards } from '@/components/home/KindCards';
import { IconLabel } from '@/components/IconLabel';
import { Screen } from '@/components/Screen';
import { openSourcePicker } from '@/hooks/navigation';
import { useFreeSavesText } from '@/hooks/useFreeSavesText';
import { useSettings } from '@/hooks/useStores';
import type { Task } from '@/hooks/useTask';

interface FirstRunScreenProps {
  task: Task;
}

/** Home while there is no traveler. */
export const FirstRunScreen = ({ task }: FirstRunScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { freeExportsUsed } = useSettings();
  const freeSavesText = useFreeSavesText();

  const footer = (
    <>
      <AppText variant="label" isCentered>
        {t('home.emptyTitle')}
      </AppText>
      <ActionButton
        icon="camera-outline"
        label={t('home.createVisa')}
        onPress={() => openSourcePicker({ kind: 'visa' })}
      />
    </>
  );

  return (
    <Screen toast={<FailureToast task={task} />} footer={footer}>
      <HomeHeader task={task} />
      <View className="gap-4 px-4 pb-4 pt-1">
        <View className="gap-1.5">
          <AppText variant="display" role="heading">
            {t('home.headline')}
          </AppText>
          <AppText color="muted">{t('home.intro')}</AppText>
        </View>
        <KindCards />
        <View className="gap-2 px-1">
          <IconLabel
            icon="lock-outline"
            color="muted"
            label={t('home.staysOnPhone')}
          />
          {freeSavesText && (
            <IconLabel
              icon="tag-outline"
              color="muted"
              label={
                freeExportsUsed === 0 ? t('home.freeOffer') : freeSavesText
              }
            />
          )}
        </View>
      </View>
    </Screen>
  );
};
