import { format } from 'date-fns/format';

import type { Language } from '@/types/settings';

import { LANGUAGE_DEFINITIONS } from './languages';

/** Returns a date such as "Jan 8, 2027". Day and month cannot be confused in any language. */
export const formatDate = (date: Date, language: Language): string =>
  format(date, 'PP', { locale: LANGUAGE_DEFINITIONS[language].dateLocale });
