import { useTranslation } from 'react-i18next';

import type { ImportRequest } from '@/actions/importPhoto';

import { useProject, useTravelers } from './useStores';
import { useTravelerName } from './useTravelerName';

/** Returns a title such as "Alex · Visa photo". The very first file has no owner to name. */
export const useImportTitle = ({
  kind,
  travelerId,
  retakeId = '',
}: ImportRequest): string => {
  const { t } = useTranslation();
  const getTravelerName = useTravelerName();
  const travelers = useTravelers();
  const ownerId = useProject(retakeId)?.travelerId ?? travelerId;
  const file = t(`kind.${kind}`);
  if (travelers.length === 0) return file;
  const newTraveler = { name: null, number: travelers.length + 1 };
  const owner = travelers.find(({ id }) => id === ownerId) ?? newTraveler;
  return t('traveler.fileTitle', { name: getTravelerName(owner), file });
};
