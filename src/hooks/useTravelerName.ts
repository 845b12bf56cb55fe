import { useTranslation } from 'react-i18next';

import type { TravelerProfile } from '@/types/traveler';

/** Returns a function that gives a traveler's name, or "Traveler 2" until there is one. */
export const useTravelerName = (): ((
  traveler: Pick<TravelerProfile, 'name' | 'number'>,
) => string) => {
  const { t } = useTranslation();
  return ({ name, number }) => name ?? t('traveler.unnamed', { number });
};
