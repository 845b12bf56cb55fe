import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setByteLimit } from '@/actions/editProject';
import { openRetake, returnToEditor } from '@/hooks/navigation';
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
  /** Each is false when a button on the screen has the same action. */
  hasEditRow: boolean;
  hasRetakeRow: boolean;
  usesFreeExport: boolean;
  task: Task;
  onSharePdf: () => void;
}

export const FileActions = ({
  project,
  byteCount,
  hasEditRow,
  hasRetakeRow,
  usesFreeExport,
  task,
  onSharePdf,
}: FileActionsProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const byteLimitText = useFileSizeText()(BYTE_LIMITS.small);
  const hasSmallLimit = project.byteLimit === 'small';
  const toggleByteLimit = (): void =>
    task.runExclusive('autosave', () =>
      setByteLimit(context, project.id, hasSmallLimit ? 'default' : 'small'),
    );

  return (
    <Card>
      {(hasSmallLimit || byteCount > BYTE_LIMITS.small) && (
        <ListRow
          icon={hasSmallLimit ? 'undo' : 'arrow-collapse'}
          title={t(hasSmallLimit ? 'smallerFile.undo' : 'smallerFile.title')}
          subtitle={
            hasSmallLimit
              ? t('smallerFile.undoHint')
              : t('smallerFile.hint', { size: byteLimitText })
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
      {hasEditRow && (
        <ListRow
          icon="crop"
          title={t('preview.backToEdit')}
          onPress={() => returnToEditor(project.id)}
        />
      )}
      {hasRetakeRow && (
        <ListRow
          icon="camera-retake-outline"
          title={t('common.retake')}
          onPress={() => openRetake(project)}
        />
      )}
    </Card>
  );
};
