import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../ActionButton';
import { StatusCard } from './StatusCard';

interface CheckFailureCardProps {
  /** Defaults to the `checks.failed` message. */
  title?: string;
  detail: string;
  onRetry: () => void;
}

export const CheckFailureCard = ({
  title,
  detail,
  onRetry,
}: CheckFailureCardProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <StatusCard
      tone="error"
      title={title ?? t('checks.failed')}
      detail={detail}
    >
      <ActionButton
        variant="surface"
        icon="refresh"
        label={t('common.retry')}
        onPress={onRetry}
      />
    </StatusCard>
  );
};
