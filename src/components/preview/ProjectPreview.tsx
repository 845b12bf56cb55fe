import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getExportCost } from '@/actions/freeExports';
import { judgeProject } from '@/actions/judgeProject';
import type { RenderedOutput } from '@/actions/renderProject';
import { useActionContext } from '@/hooks/useActionContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useExport } from '@/hooks/useExport';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import type { Project } from '@/types/project';

import { Card } from '../Card';
import { IconControl } from '../IconControl';
import { ListRow } from '../ListRow';
import { OfficialGuidanceRow } from '../OfficialGuidanceRow';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { Section } from '../Section';
import { ExportToast } from './ExportToast';
import { OutputPicture } from './OutputPicture';
import { PreviewFooter } from './PreviewFooter';
import { ShareSheet } from './ShareSheet';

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
  const cost = getExportCost(project, useSettings(), useEntitlement());
  const { completedExport, startExport } = useExport(project.id, task);
  const printView = useRef<View>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  useAsyncValue(
    useCallback(() => judgeProject(context, project.id), [context, project.id]),
  );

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
          onShareInstead={() => startExport('shareJpg')}
        />
      }
      footer={
        <PreviewFooter
          projectId={project.id}
          cost={cost}
          isSaving={task.busyOperation === 'save'}
          isSaved={completedExport?.outcome === 'saved'}
          nextKind={null}
          onSave={() => startExport('library')}
        />
      }
    >
      <View className="gap-3 px-4 pb-4 pt-1">
        <OutputPicture
          kind={project.kind}
          output={output}
          printView={printView}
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
              onPress={() => startExport('sharePdf')}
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
