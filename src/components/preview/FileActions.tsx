import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setByteLimit } from '@/actions/editProject';
import { openRetake } from '@/hooks/navigation';
import { useActionContext } from '@/hooks/useActionContext';
import { useFileSizeText } from '@/hooks/useFileSizeText';
import type { Task } from '@/hooks/useTask';
import { BYTE_LIMITS } from '@/imaging/encode';
import type { Project } from '@/types/project';

import { Card } from '../Card';
import { ListRow } from '../ListRow';

interface FileActionsProps {
  project: Project;
  byteCount: number;
  /** False when the verdict card already holds Retake. */
  offersRetake: boolean;
  usesFreeExport: boolean;
  task: Task;
  onSharePdf: () => void;
}

export const FileActions = ({
  project,
  byteCount,
  offersRetake,
  usesFreeExport,
  task,
  onSharePdf,
}: FileActionsProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const size = useFileSizeText()(BYTE_LIMITS.small);
  const isSmall = project.byteLimit === 'small';
  const toggleByteLimit = (): void =>
    task.runExclusive('autosave', () =>
      setByteLimit(context, project.id, isSmall ? 'default' : 'small'),
    );

  return (
    <Card>
      {(isSmall || byteCount > BYTE_LIMITS.small) && (
        <ListRow
          icon={isSmall ? 'undo' : 'arrow-collapse'}
          title={t(isSmall ? 'smallerFile.undo' : 'smallerFile.title')}
          subtitle={
            isSmall
              ? t('smallerFile.undoHint')
              : t('smallerFile.hint', { size })
          }
          trailingIcon={null}
          onPress={toggleByteLimit}
        />
      )}
      {project.kind === 'passport' && (
        <ListRow
          icon="file-pdf-box"
          title={t('preview.sharePdf')}
          subtitle={t(
            usesFreeExport ? 'freeSaves.shareCost' : 'preview.sharePdfHint',
          )}
          isBusy={task.busyOperation === 'share'}
          onPress={onSharePdf}
        />
      )}
      {offersRetake && (
        <ListRow
          icon="camera-retake-outline"
          title={t('common.retake')}
          onPress={() => openRetake(project)}
        />
      )}
    </Card>
  );
};
