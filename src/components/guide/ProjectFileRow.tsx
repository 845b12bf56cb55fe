import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentVerdict, getWorstProblem } from '@/helpers/verdict';
import { openPreview } from '@/hooks/navigation';
import type { Exporter } from '@/hooks/useExport';
import { useFileSizeText } from '@/hooks/useFileSizeText';
import { useProblemText } from '@/hooks/useProblemText';
import { useToday } from '@/hooks/useToday';
import type { Project } from '@/types/project';

import { IconControl } from '../IconControl';
import { Thumbnail } from '../projects/Thumbnail';
import { FileRow } from './FileRow';

const NO_BREAK_SPACE = '\u00A0';
const THUMBNAIL_SIZE = { width: 42, height: 42 };

interface ProjectFileRowProps {
  project: Project;
  isChecking: boolean;
  isBusy: boolean;
  exporter: Exporter;
}

/** A JPG with its export status and its worst problem. The row opens its Preview. */
export const ProjectFileRow = ({
  project,
  isChecking,
  isBusy,
  exporter: { startExport },
}: ProjectFileRowProps): ReactNode => {
  const { t } = useTranslation();
  const getFileSizeText = useFileSizeText();
  const getProblemText = useProblemText();
  const problem = getWorstProblem(project, useToday());
  const { id, kind, status, outputBytes } = project;
  const kindText = t(`kind.${kind}`);
  const isChecked =
    getCurrentVerdict(project) !== null && project.detection.status === 'done';
  const details = [
    t(`guide.status.${status}`),
    outputBytes &&
      `JPG, ${getFileSizeText(outputBytes)}`.replaceAll(' ', NO_BREAK_SPACE),
    !isChecked && t(isChecking ? 'guide.checking' : 'guide.notChecked'),
  ];

  return (
    <FileRow
      image={
        <Thumbnail
          kind={kind}
          path={project.outputPath ?? project.thumbnailPath}
          maxSize={THUMBNAIL_SIZE}
        />
      }
      title={kindText}
      detail={details.filter(Boolean).join(' · ')}
      warning={problem && getProblemText(problem).title}
      onPress={() => openPreview(id)}
    >
      {status !== 'saved' && (
        <IconControl
          icon="tray-arrow-down"
          color="primary"
          label={t('guide.save', { file: kindText })}
          isDisabled={isBusy}
          onPress={() => startExport(id, 'library')}
        />
      )}
      <IconControl
        icon="share-variant-outline"
        color="primary"
        label={t('guide.share', { file: kindText })}
        isDisabled={isBusy}
        onPress={() => startExport(id, 'shareJpg')}
      />
    </FileRow>
  );
};
