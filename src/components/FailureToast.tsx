import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Task } from '@/hooks/useTask';

import { Toast } from './Toast';

interface FailureToastProps {
  task: Task;
}

export const FailureToast = ({
  task: { failure, clearFailure },
}: FailureToastProps): ReactNode => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    failure && (
      <Toast
        tone="error"
        message={getErrorMessage(failure)}
        actionLabel={t('common.close')}
        onAction={clearFailure}
      />
    )
  );
};
