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

  const formGuideButton = step.type !== 'formGuide' && (
    <ActionButton
      variant="text"
      label={t('guide.title')}
      onPress={() => openFormGuide(traveler.id)}
    />
  );

  return (
    <View className="px-4">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center">
          <View className="grow basis-28 py-2 pl-1">
            <AppText variant="title" role="heading">
              {traveler.fullName ?? name}
            </AppText>
          </View>
          {!isLargeText && formGuideButton}
        </View>
        <View testID="traveler-options">
          <IconControl
            icon="account-edit-outline"
            label={t('home.options', { name })}
            onPress={onOpenOptions}
          />
        </View>
      </View>
      <View className="gap-3">
        <KindCards traveler={traveler} />
        <ActionButton
          icon="arrow-right"
          label={getStepLabel()}
          onPress={() => openNextStep(traveler.id, step)}
        />
        {isLargeText && formGuideButton}
        <FreeSavesLabel isCentered />
      </View>
    </View>
  );
};
