import { parseISO } from 'date-fns/parseISO';

import { formatDate } from '@/i18n/formatDate';

import { useLanguage } from './useLanguage';

/** Returns a function that formats a `yyyy-MM-dd` day in the app's language. */
export const useDayText = (): ((day: string) => string) => {
  const language = useLanguage();
  return (day) => formatDate(parseISO(day), language);
};
