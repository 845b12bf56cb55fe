import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionContext } from '@/hooks/useActionContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { EXPORT_OUTCOME_TONES, type Exporter } from '@/hooks/useExport';
import type { Task } from '@/hooks/useTask';

import { FailureToast } from '../FailureToast';
import { Toast } from '../Toast';

interface ExportToastProps {
  task: Task;
  exporter: Exporter;
  onDone: () => void;
}

/** Reports a failure or the last export. A share that the user chose needs no toast. */
export const ExportToast = ({
  task,
  exporter: { outcome, shareInstead },
  onDone,
}: ExportToastProps): ReactNode => {
  const { t } = useTranslation();
  const { linking } = useActionContext().services;
  const getErrorMessage = useErrorMessage();

  if (task.failure?.operation === 'save') {
    return (
      <Toast
        tone="error"
        message={getErrorMessage(task.failure)}
        actionLabel={t('preview.share')}
        onAction={shareInstead}
      />
    );
  }
  if (task.busyOperation === 'save') return null;
  if (task.failure || !outcome || outcome === 'shared')
    return <FailureToast task={task} />;

  const isDenied = outcome === 'sharedInstead';
  const openSettings = (): void =>
    task.runTask('link', () => linking.openSettings());
  return (
    <Toast
      tone={EXPORT_OUTCOME_TONES[outcome]}
      message={t(`preview.${outcome}`)}
      actionLabel={t(isDenied ? 'common.openSettings' : 'common.done')}
      onAction={isDenied ? openSettings : onDone}
    />
  );
};
