import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppIcon, type IconName } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { FailureToast } from '@/components/FailureToast';
import { FreeSavesLabel } from '@/components/FreeSavesLabel';
import { HomeHeader } from '@/components/home/HomeHeader';
import { KindCards } from '@/components/home/KindCards';
import { Screen } from '@/components/Screen';
import { openSourcePicker } from '@/hooks/navigation';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import type { Task } from '@/hooks/useTask';

interface FirstRunScreenProps {
  task: Task;
}

const renderIconLine = (icon: IconName, text: ReactNode): ReactNode => (
  <View className="flex-row gap-2.5">
    <AppIcon name={icon} size={20} color="muted" />
    <AppText variant="detail" color="muted">
      {text}
    </AppText>
  </View>
);

/** Home while there is no traveler. */
export const FirstRunScreen = ({ task }: FirstRunScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { freeExportsUsed } = useSettings();
  const { unlocked } = useEntitlement();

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
          {renderIconLine('lock-outline', t('home.staysOnPhone'))}
          {!unlocked &&
            renderIconLine(
              'tag-outline',
              freeExportsUsed === 0 ? t('home.freeOffer') : <FreeSavesLabel />,
            )}
        </View>
      </View>
    </Screen>
  );
};
