import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from './StatusCard';

export const CheckingCard = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <StatusCard
      isBusy
      tone="neutral"
      title={t('checks.running')}
      detail={t('checks.runningDetail')}
    />
  );
};
