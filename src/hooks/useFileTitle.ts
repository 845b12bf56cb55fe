import { useTranslation } from 'react-i18next';

import type { ImportRequest } from '@/actions/importPhoto';
import { formatFileTitle } from '@/i18n/formatFileTitle';

import { useProject, useTravelers } from './useStores';
import { useTravelerName } from './useTravelerName';

/** Returns the title of a project or an import request. It has no name while no traveler exists. */
export const useFileTitle = ({
  kind,
  travelerId,
  retakeId = '',
}: ImportRequest): string => {
  const { t } = useTranslation();
  const getTravelerName = useTravelerName();
  const travelers = useTravelers();
  const ownerId = useProject(retakeId)?.travelerId ?? travelerId;
  if (travelers.length === 0) return t(`kind.${kind}`);

  const newTraveler = { name: null, number: travelers.length + 1 };
  const owner = travelers.find(({ id }) => id === ownerId) ?? newTraveler;
  return formatFileTitle(t, getTravelerName(owner), kind);
};
