import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { useActionContext } from '@/hooks/useActionContext';
import { AppError } from '@/types/errors';

interface FailureScreenProps {
  cause: 'load' | 'crash';
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app, so it must not depend on the router. */
export const FailureScreen = ({
  cause,
  error,
  onRetry,
}: FailureScreenProps): ReactNode => {
  const { t } = useTranslation();
  const { errorLog } = useActionContext().services;
  useEffect(() => errorLog.recordError(cause, error), [errorLog, cause, error]);
  const isStorageFull =
    error instanceof AppError && error.code === 'storageFull';
  return (
    <Screen>
      <MessageState
        icon="alert-circle-outline"
        title={t(`failure.${cause}Title`)}
        message={
          isStorageFull ? t('error.storageFull') : t(`failure.${cause}Body`)
        }
      >
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </MessageState>
    </Screen>
  );
};
