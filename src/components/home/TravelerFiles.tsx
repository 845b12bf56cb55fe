import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getNextStep } from '@/helpers/travelers';
import { openFormGuide, openNextStep } from '@/hooks/navigation';
import { useLargeText } from '@/hooks/useLargeText';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { TravelerProfile } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { FreeSavesLabel } from '../FreeSavesLabel';
import { IconControl } from '../IconControl';
import { KindCards } from './KindCards';

interface TravelerFilesProps {
  traveler: TravelerProfile;
  onOpenOptions: () => void;
}

/** The selected traveler's name, latest files and next step. */
export const TravelerFiles = ({
  traveler,
  onOpenOptions,
}: TravelerFilesProps): ReactNode => {
  const { t } = useTranslation();
  const name = useTravelerName()(traveler);
  const isLargeText = useLargeText();
  const step = getNextStep(traveler);

  const getStepLabel = (): string => {
    switch (step.type) {
      case 'create':
        return t(`preview.next.${step.kind}`);
      case 'finish':
        return t(`home.finish.${step.project.kind}`);
      case 'formGuide':
        return t('preview.next.formGuide');
    }
  };

  return (
    <View className="px-4">
      <View
        className={`pl-1 ${isLargeText ? '' : 'flex-row items-center justify-between'}`}
      >
        <AppText variant="title" role="heading" style={{ paddingVertical: 8 }}>
          {traveler.fullName ?? name}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between">
          {step.type !== 'formGuide' && (
            <ActionButton
              variant="text"
              label={t('guide.title')}
              onPress={() => openFormGuide(traveler.id)}
            />
          )}
          <View testID="traveler-options">
            <IconControl
              icon="account-edit-outline"
              label={t('home.options', { name })}
              onPress={onOpenOptions}
            />
          </View>
        </View>
      </View>
      <View className="gap-3">
        <KindCards traveler={traveler} />
        <ActionButton
          icon="arrow-right"
          label={getStepLabel()}
          onPress={() => openNextStep(traveler.id, step)}
        />
        <FreeSavesLabel isCentered />
      </View>
    </View>
  );
};
