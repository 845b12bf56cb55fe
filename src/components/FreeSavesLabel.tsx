import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFreeExportsLeft } from '@/actions/freeExports';
import { useEntitlement, useSettings } from '@/hooks/useStores';

import { AppText } from './AppText';

interface FreeSavesLabelProps {
  isCentered?: boolean;
}

/** The number of free saves left. An unlocked user sees nothing. */
export const FreeSavesLabel = ({
  isCentered,
}: FreeSavesLabelProps): ReactNode => {
  const { t } = useTranslation();
  const count = getFreeExportsLeft(useSettings());
  if (useEntitlement().unlocked) return null;
  return (
    <AppText variant="detail" color="muted" isCentered={isCentered}>
      {count > 0 ? t('freeSaves.left', { count }) : t('freeSaves.none')}
    </AppText>
  );
};
