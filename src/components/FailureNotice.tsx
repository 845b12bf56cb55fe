import type { ReactNode } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Task } from '@/hooks/useTask';

import { Notice } from './Notice';

interface FailureNoticeProps {
  task: Task;
}

/** Shows `task.failure` in a sheet or a dialog, which would cover a `FailureToast`. */
export const FailureNotice = ({
  task: { failure },
}: FailureNoticeProps): ReactNode => {
  const getErrorMessage = useErrorMessage();
  return failure && <Notice tone="error" message={getErrorMessage(failure)} />;
};
