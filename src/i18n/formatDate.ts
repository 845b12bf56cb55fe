import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatRelative } from 'date-fns/formatRelative';

import type { Language } from '@/types/settings';

import { LANGUAGE_DEFINITIONS } from './languages';

/** Formats today and yesterday with the time, and other days with the month's name. */
export const formatDate = (
  date: Date,
  now: Date,
  language: Language,
): string => {
  const options = { locale: LANGUAGE_DEFINITIONS[language].dateLocale };
  if (Math.abs(differenceInCalendarDays(now, date)) > 1)
    return format(date, 'PP', options);
  const text = formatRelative(date, now, options);
  return text.charAt(0).toUpperCase() + text.slice(1);
};
