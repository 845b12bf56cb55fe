import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goHome } from '@/hooks/navigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { CompletedExport } from '@/hooks/useExport';
import type { Task } from '@/hooks/useTask';

import { FailureToast } from '../FailureToast';
import { Toast } from '../Toast';

interface ExportToastProps {
  task: Task;
  completedExport: CompletedExport | null;
  onShareInstead: () => void;
}

/** Reports the last export. A share that the user chose needs no toast: they saw the sheet. */
export const ExportToast = ({
  task,
  completedExport,
  onShareInstead,
}: ExportToastProps): ReactNode => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (task.failure?.operation === 'save') {
    return (
      <Toast
        tone="error"
        message={getErrorMessage(task.failure)}
        actionLabel={t('preview.share')}
        onAction={onShareInstead}
      />
    );
  }
  if (task.failure || !completedExport) return <FailureToast task={task} />;

  const doneProps = { actionLabel: t('common.done'), onAction: goHome };
  if (!completedExport.isRecorded)
    return (
      <Toast tone="warning" message={t('preview.notRecorded')} {...doneProps} />
    );
  if (completedExport.outcome === 'saved')
    return <Toast tone="success" message={t('preview.saved')} {...doneProps} />;
  return (
    completedExport.targetType === 'library' && (
      <Toast
        tone="neutral"
        message={t('preview.sharedInstead')}
        {...doneProps}
      />
    )
  );
};
