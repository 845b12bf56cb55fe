import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FileList } from '@/components/guide/FileList';
import { GuideStep } from '@/components/guide/GuideStep';
import { PassportFields } from '@/components/guide/PassportFields';
import { RefusalSheet } from '@/components/guide/RefusalSheet';
import { IconControl } from '@/components/IconControl';
import { ListRow } from '@/components/ListRow';
import { ExportToast } from '@/components/preview/ExportToast';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { TravelerSheet } from '@/components/travelers/TravelerSheet';
import { listLatestProjects } from '@/helpers/travelers';
import { goHome } from '@/hooks/navigation';
import { useExport } from '@/hooks/useExport';
import { useJudgeProjects } from '@/hooks/useJudgeProjects';
import { OFFICIAL_HOST, useOfficialSite } from '@/hooks/useOfficialSite';
import { useTravelers } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { TravelerProfile } from '@/types/traveler';

import { NotFoundScreen } from './NotFoundScreen';

interface FormGuideProps {
  traveler: TravelerProfile;
  onRetry: () => void;
}

const FormGuide = ({ traveler, onRetry }: FormGuideProps): ReactNode => {
  const { t } = useTranslation();
  const task = useTask();
  const exporter = useExport(task);
  const openOfficialSite = useOfficialSite(task);
  const name = useTravelerName()(traveler);
  const { completedCount, totalCount } = useJudgeProjects(
    listLatestProjects(traveler).map(({ id }) => id),
  );
  const isChecking = completedCount < totalCount;
  const [openSheet, setOpenSheet] = useState<'menu' | 'refusal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Screen
        header={
          <ScreenHeader
            title={t('traveler.fileTitle', { name, file: t('guide.title') })}
          >
            <IconControl
              icon="dots-vertical"
              label={t('guide.menu')}
              onPress={() => setOpenSheet('menu')}
            />
          </ScreenHeader>
        }
        toast={
          <ExportToast
            task={task}
            exporter={exporter}
            onDone={exporter.clearOutcome}
          />
        }
        footer={
          <>
            <ActionButton
              icon="open-in-new"
              label={t('guide.openSite')}
              onPress={openOfficialSite}
            />
            <AppText variant="detail" color="muted" isCentered>
              {OFFICIAL_HOST}
            </AppText>
          </>
        }
      >
        <View className="gap-4 px-4 pb-4">
          <GuideStep number={1} title={t('guide.uploadTitle')}>
            <FileList
              traveler={traveler}
              isChecking={isChecking}
              isBusy={task.busyOperation !== null}
              exporter={exporter}
            />
          </GuideStep>
          <GuideStep number={2} title={t('guide.compareTitle')}>
            <PassportFields
              traveler={traveler}
              isChecking={isChecking}
              task={task}
              onRetry={onRetry}
            />
          </GuideStep>
          <Card>
            <ListRow
              icon="lifebuoy"
              title={t('refusal.title')}
              onPress={() => setOpenSheet('refusal')}
            />
          </Card>
          <AppText variant="detail" color="muted" isCentered>
            {t('guide.independent')}
          </AppText>
        </View>
      </Screen>
      {openSheet === 'menu' && (
        <TravelerSheet
          traveler={traveler}
          onClose={closeSheet}
          onDeleted={goHome}
        />
      )}
      {openSheet === 'refusal' && (
        <RefusalSheet traveler={traveler} task={task} onClose={closeSheet} />
      )}
    </>
  );
};

export const FormGuideScreen = (): ReactNode => {
  const { id: travelerId } = useLocalSearchParams<{ id: string }>();
  const traveler = useTravelers().find(({ id }) => id === travelerId);
  const [attemptCount, setAttemptCount] = useState(0);
  if (!traveler) return <NotFoundScreen />;

  // A retry, a retake or an edit remounts the guide, which judges the files again.
  const revisions = listLatestProjects(traveler).map(
    ({ id, revision }) => `${id}/${revision}`,
  );
  return (
    <FormGuide
      key={[attemptCount, ...revisions].join()}
      traveler={traveler}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
};
