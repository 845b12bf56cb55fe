import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkQuality } from '@/actions/checkProject';
import { setTravelerName } from '@/actions/editProject';
import { getExportCost } from '@/actions/freeExports';
import type { RenderedOutput } from '@/actions/renderProject';
import { getMissingKind, getTravelerNames } from '@/helpers/project';
import { useActionContext } from '@/hooks/useActionContext';
import { useExport } from '@/hooks/useExport';
import { useEntitlement, useProjectList, useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import type { CheckResult } from '@/types/checks';
import type { Project } from '@/types/project';

import { Card } from '../Card';
import { IconControl } from '../IconControl';
import { ListRow } from '../ListRow';
import { OfficialGuidanceRow } from '../OfficialGuidanceRow';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { ChecksCard } from './ChecksCard';
import { ExportToast } from './ExportToast';
import { OutputPicture } from './OutputPicture';
import { PreviewFooter } from './PreviewFooter';
import { ShareSheet } from './ShareSheet';
import { TravelerNameField } from './TravelerNameField';

interface ProjectPreviewProps {
  project: Project;
  output: RenderedOutput;
}

/** The preview screen once the JPG is rendered. */
export const ProjectPreview = ({
  project,
  output,
}: ProjectPreviewProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const task = useTask();
  const projects = useProjectList();
  const cost = getExportCost(project, useSettings(), useEntitlement());
  const { completedExport, clearCompletedExport, startExport } = useExport(
    project.id,
    task,
  );
  const printView = useRef<View>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const [qualityResults, setQualityResults] = useState<CheckResult[] | null>(
    null,
  );

  // The checks block JavaScript, so they start only once the picture is on screen.
  const runQualityChecks = (): void => {
    if (!qualityResults)
      void checkQuality(context, project, output.path).then(setQualityResults);
  };

  // The name is part of the file name, so a new name can be saved again.
  const changeTravelerName = (name: string): void => {
    clearCompletedExport();
    task.runTask('autosave', () => setTravelerName(context, project.id, name));
  };

  return (
    <Screen
      header={
        <ScreenHeader title={t('common.preview')}>
          <IconControl
            icon="share-variant-outline"
            label={t('preview.share')}
            isDisabled={task.busyOperation !== null}
            onPress={() => setIsShareSheetOpen(true)}
          />
        </ScreenHeader>
      }
      toast={
        <ExportToast
          task={task}
          completedExport={completedExport}
          onShareInstead={() => startExport({ type: 'shareJpg' })}
        />
      }
      footer={
        <PreviewFooter
          projectId={project.id}
          cost={cost}
          isSaving={task.busyOperation === 'save'}
          isSaved={completedExport?.outcome === 'saved'}
          nextKind={
            completedExport?.targetType === 'library'
              ? getMissingKind(project, projects)
              : null
          }
          onSave={() => startExport({ type: 'library' })}
        />
      }
    >
      <View className="gap-3 px-4 pb-4 pt-1">
        <OutputPicture
          kind={project.kind}
          output={output}
          printView={printView}
          onShown={runQualityChecks}
        />
        <ChecksCard project={project} qualityResults={qualityResults} />
        <TravelerNameField
          initialName={project.travelerName}
          earlierNames={getTravelerNames(
            projects.filter(({ id }) => id !== project.id),
          )}
          onChange={changeTravelerName}
        />
        {project.kind === 'passport' && (
          <Card>
            <ListRow
              isProminent
              icon="file-pdf-box"
              title={t('preview.sharePdf')}
              subtitle={t(
                cost === 'freeExport'
                  ? 'freeSaves.shareCost'
                  : 'preview.sharePdfHint',
              )}
              isBusy={task.busyOperation === 'share'}
              onPress={() => startExport({ type: 'sharePdf' })}
            />
          </Card>
        )}
        <View className="pt-2">
          <Section title={t('preview.remindersTitle')}>
            <Card>
              <ListRow icon="wall" title={t('preview.reminderBackground')} />
              <ListRow icon="glasses" title={t('preview.reminderGlasses')} />
              <OfficialGuidanceRow task={task} />
            </Card>
          </Section>
        </View>
      </View>
      {isShareSheetOpen && (
        <ShareSheet
          kind={project.kind}
          printView={printView}
          usesFreeExport={cost === 'freeExport'}
          onShare={startExport}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </Screen>
  );
};
