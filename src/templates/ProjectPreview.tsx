import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sharePrintPreview } from '@/actions/exportProject';
import { getExportCost } from '@/actions/freeExports';
import type { RenderedOutput } from '@/actions/renderProject';
import { IconControl } from '@/components/IconControl';
import { IconLabel } from '@/components/IconLabel';
import { Notice } from '@/components/Notice';
import { ExportToast } from '@/components/preview/ExportToast';
import { FileActions } from '@/components/preview/FileActions';
import { HolderQuestion } from '@/components/preview/HolderQuestion';
import { OutputImage } from '@/components/preview/OutputImage';
import { PassportDetails } from '@/components/preview/PassportDetails';
import { PreviewFooter } from '@/components/preview/PreviewFooter';
import { Reminders } from '@/components/preview/Reminders';
import { type ShareOption, ShareSheet } from '@/components/preview/ShareSheet';
import { VerdictCard } from '@/components/preview/VerdictCard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { goHome } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useExport } from '@/hooks/useExport';
import { useFileSizeText } from '@/hooks/useFileSizeText';
import { useLargeText } from '@/hooks/useLargeText';
import { useShortWindow } from '@/hooks/useShortWindow';
import { useEntitlement, useSettings } from '@/hooks/useStores';
import { useTask } from '@/hooks/useTask';
import { useVerdict } from '@/hooks/useVerdict';
import { BYTE_LIMITS } from '@/imaging/encode';
import type { Project } from '@/types/project';

interface ProjectPreviewProps {
  title: string;
  project: Project;
  output: RenderedOutput;
}

/** The preview screen after the JPG is rendered. */
export const ProjectPreview = ({
  title,
  project,
  output,
}: ProjectPreviewProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const task = useTask();
  const exporter = useExport(task);
  const getFileSizeText = useFileSizeText();
  const cost = getExportCost(project, useSettings(), useEntitlement());
  const isShortWindow = useShortWindow();
  const isLargeText = useLargeText();
  const printViewRef = useRef<View>(null);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  // The checks block JavaScript, so they start only once the image is displayed.
  const [isImageDisplayed, setIsImageDisplayed] = useState(false);
  const verdict = useVerdict(project, isImageDisplayed);
  const judgedVerdict = verdict.status === 'judged' ? verdict : null;
  const worstProblem = judgedVerdict?.summary.problems[0];
  const needsRetake = (worstProblem?.remedy ?? 'adjust') !== 'adjust';
  // In a short window the problem card ends below the fold. At large text the footer scrolls too.
  const isRemedyPinned = isShortWindow && !isLargeText && !exporter.outcome;
  const byteLimit = BYTE_LIMITS[project.byteLimit];

  const shareFile = (option: ShareOption): void =>
    option === 'sharePrint'
      ? task.runExclusive('share', () =>
          sharePrintPreview(context, project.id, printViewRef),
        )
      : exporter.startExport(project.id, option);

  return (
    <>
      <Screen
        header={
          <ScreenHeader title={title}>
            <IconControl
              icon="share-variant-outline"
              label={t('preview.share')}
              isDisabled={task.busyOperation !== null}
              onPress={() => setIsShareSheetOpen(true)}
            />
          </ScreenHeader>
        }
        toast={<ExportToast task={task} exporter={exporter} onDone={goHome} />}
        footer={
          <PreviewFooter
            project={project}
            cost={cost}
            exporter={exporter}
            isSaving={task.busyOperation === 'save'}
            hasProblem={worstProblem !== undefined}
            pinnedRemedy={isRemedyPinned ? worstProblem?.remedy : undefined}
          />
        }
      >
        <View className="gap-3 px-4 pb-4">
          <OutputImage
            kind={project.kind}
            output={output}
            region={worstProblem?.region}
            printViewRef={printViewRef}
            onLoadEnd={() => setIsImageDisplayed(true)}
          />
          {output.byteCount > byteLimit && (
            <Notice
              tone="warning"
              message={t('smallerFile.exceeded', {
                size: getFileSizeText(byteLimit),
              })}
            />
          )}
          <HolderQuestion project={project} task={task} />
          <VerdictCard
            project={project}
            verdict={verdict}
            isRemedyPinned={isRemedyPinned}
          />
          {judgedVerdict?.summary.passport && (
            <PassportDetails passport={judgedVerdict.summary.passport} />
          )}
          <Reminders kind={project.kind} task={task} />
          {judgedVerdict?.suggestsSmallerHead && !worstProblem && (
            <View className="px-4">
              <IconLabel
                icon="lightbulb-outline"
                color="muted"
                label={t('checks.smallerHeadTip')}
              />
            </View>
          )}
          <FileActions
            project={project}
            byteCount={output.byteCount}
            hasEditRow={isRemedyPinned && needsRetake}
            hasRetakeRow={!needsRetake}
            usesFreeExport={cost === 'freeExport'}
            task={task}
            onSharePdf={() => shareFile('sharePdf')}
          />
        </View>
      </Screen>
      {isShareSheetOpen && (
        <ShareSheet
          kind={project.kind}
          usesFreeExport={cost === 'freeExport'}
          onShare={shareFile}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
    </>
  );
};
