import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { exportArchive } from '@/actions/exportArchive';
import { getFileIssues } from '@/helpers/readiness';
import { listLatestProjects } from '@/helpers/travelers';
import { useActionContext } from '@/hooks/useActionContext';
import { useAppToast } from '@/hooks/useAppToast';
import { useExportRunner } from '@/hooks/useExportRunner';
import { useJudgeProjects } from '@/hooks/useJudgeProjects';
import { useTask } from '@/hooks/useTask';
import { useToday } from '@/hooks/useToday';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { ProjectKind } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { FailureNotice } from '../FailureNotice';
import { LoadingState } from '../LoadingState';
import { ArchiveCost } from './ArchiveCost';
import { FileIssueList } from './FileIssueList';

/** A passport page is exported as a JPG and as a PDF. */
const ENTRY_COUNTS: Record<ProjectKind, number> = { visa: 1, passport: 2 };

interface ExportSheetProps {
  travelers: TravelerProfile[];
  onClose: () => void;
}

/** Judges the latest files of `travelers`, lists their issues, and shares them as one ZIP. */
export const ExportSheet = ({
  travelers,
  onClose,
}: ExportSheetProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const task = useTask();
  const runExport = useExportRunner(task);
  const showToast = useAppToast();
  const getTravelerName = useTravelerName();
  const today = useToday();
  const latestProjects = travelers.flatMap(listLatestProjects);
  const { completedCount, totalCount, errors } = useJudgeProjects(
    latestProjects.map(({ id }) => id),
  );
  const onlyTraveler = travelers.length === 1 ? travelers[0] : undefined;
  const projects = latestProjects.filter(({ id }) => !errors.has(id));
  const entryCount = projects.reduce(
    (count, { kind }) => count + ENTRY_COUNTS[kind],
    0,
  );

  const shareArchive = (): void =>
    runExport({
      operation: 'share',
      exportFiles: () =>
        exportArchive(
          context,
          projects.map(({ id }) => id),
        ),
      onExported: ({ isRecorded }) => {
        onClose();
        if (!isRecorded)
          showToast({ tone: 'warning', message: t('preview.notRecorded') });
      },
    });

  return (
    <BottomSheet
      title={
        onlyTraveler
          ? t('exportAll.titleFor', { name: getTravelerName(onlyTraveler) })
          : t('exportAll.title')
      }
      onClose={onClose}
    >
      <AppText variant="detail" color="muted" style={{ paddingHorizontal: 4 }}>
        {onlyTraveler ? t('exportAll.introFor') : t('exportAll.intro')}
      </AppText>
      {completedCount < totalCount ? (
        <LoadingState
          message={t('exportAll.checking', {
            position: completedCount + 1,
            total: totalCount,
          })}
        />
      ) : (
        <>
          <FileIssueList
            issues={getFileIssues(travelers, errors, today)}
            onNavigate={onClose}
          />
          <FailureNotice task={task} />
          <ArchiveCost projects={projects} />
          {entryCount > 0 && (
            <ActionButton
              icon="share-variant"
              label={t('exportAll.share', { count: entryCount })}
              isBusy={task.busyOperation === 'share'}
              onPress={shareArchive}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
};
