import { useTranslation } from 'react-i18next';

import type { Project } from '@/types/project';

import { useTravelers } from './useStores';
import { useTravelerName } from './useTravelerName';

/** Returns "Alex · Visa photo". */
export const useFileTitle = ({ kind, travelerId }: Project): string => {
  const { t } = useTranslation();
  const getTravelerName = useTravelerName();
  const traveler = useTravelers().find(({ id }) => id === travelerId);
  const file = t(`kind.${kind}`);
  return traveler
    ? t('traveler.fileTitle', { name: getTravelerName(traveler), file })
    : file;
};
