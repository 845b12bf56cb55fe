import { useTranslation } from 'react-i18next';

import type { TravelerProfile } from '@/types/traveler';

/** Returns a function that returns `name`, or a label such as "Traveler 2" when it is null. */
export const useTravelerName = (): ((
  traveler: Pick<TravelerProfile, 'name' | 'number'>,
) => string) => {
  const { t } = useTranslation();
  return ({ name, number }) => name ?? t('traveler.unnamed', { number });
};
