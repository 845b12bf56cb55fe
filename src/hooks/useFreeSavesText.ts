import { useTranslation } from 'react-i18next';

import { getFreeExportsLeft } from '@/actions/freeExports';

import { useEntitlement, useSettings } from './useStores';

/** Returns the message for the number of free saves left, or null when the app is unlocked. */
export const useFreeSavesText = (): string | null => {
  const { t } = useTranslation();
  const freeExportsLeft = getFreeExportsLeft(useSettings());
  if (useEntitlement().unlocked) return null;
  return freeExportsLeft > 0
    ? t('freeSaves.left', { count: freeExportsLeft })
    : t('freeSaves.none');
};
