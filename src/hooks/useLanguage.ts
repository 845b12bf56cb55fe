import { createContext, use } from 'react';

import type { Language } from '@/types/settings';

export const LanguageContext = createContext<Language>('en');

/** Returns the language in use, with "System default" resolved. */
export const useLanguage = (): Language => use(LanguageContext);
