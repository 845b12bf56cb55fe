// Hermes has Intl.NumberFormat but no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/types/settings';

import { LANGUAGE_DEFINITIONS } from './languages';
import type enMessages from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof enMessages };
  }
}

/** Returns an instance that is initialized synchronously, so the first render is already translated. */
export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: {
      [language]: { translation: LANGUAGE_DEFINITIONS[language].messages },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
};
