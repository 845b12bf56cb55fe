import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';

interface FailureScreenProps {
  cause: 'load' | 'crash';
  onRetry: () => void;
}

/** Replaces the whole app, so it must not depend on the router. */
export const FailureScreen = ({
  cause,
  onRetry,
}: FailureScreenProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon="alert-circle-outline"
        title={t(`failure.${cause}Title`)}
        message={t(`failure.${cause}Body`)}
      >
        <ActionButton label={t('common.retry')} onPress={onRetry} />
      </MessageState>
    </Screen>
  );
};
