import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { id } from 'date-fns/locale/id';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { nl } from 'date-fns/locale/nl';
import { ru } from 'date-fns/locale/ru';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { ResourceKey } from 'i18next';

import type { Language } from '@/types/settings';

import deMessages from './locales/de.json';
import enMessages from './locales/en.json';
import esMessages from './locales/es.json';
import frMessages from './locales/fr.json';
import hiMessages from './locales/hi.json';
import idMessages from './locales/id.json';
import jaMessages from './locales/ja.json';
import koMessages from './locales/ko.json';
import nlMessages from './locales/nl.json';
import ruMessages from './locales/ru.json';
import zhHansMessages from './locales/zh-Hans.json';
import zhHantMessages from './locales/zh-Hant.json';

interface LanguageDefinition {
  /** The language's name in that language. */
  name: string;
  messages: ResourceKey;
  dateLocale: Locale;
  /** The bundled font covers Latin script only. */
  isLatinScript: boolean;
}

export const LANGUAGE_DEFINITIONS: Record<Language, LanguageDefinition> = {
  en: {
    name: 'English',
    messages: enMessages,
    dateLocale: enUS,
    isLatinScript: true,
  },
  'zh-Hans': {
    name: '简体中文',
    messages: zhHansMessages,
    dateLocale: zhCN,
    isLatinScript: false,
  },
  'zh-Hant': {
    name: '繁體中文',
    messages: zhHantMessages,
    dateLocale: zhTW,
    isLatinScript: false,
  },
  ko: {
    name: '한국어',
    messages: koMessages,
    dateLocale: ko,
    isLatinScript: false,
  },
  ja: {
    name: '日本語',
    messages: jaMessages,
    dateLocale: ja,
    isLatinScript: false,
  },
  fr: {
    name: 'Français',
    messages: frMessages,
    dateLocale: fr,
    isLatinScript: true,
  },
  de: {
    name: 'Deutsch',
    messages: deMessages,
    dateLocale: de,
    isLatinScript: true,
  },
  es: {
    name: 'Español',
    messages: esMessages,
    dateLocale: es,
    isLatinScript: true,
  },
  nl: {
    name: 'Nederlands',
    messages: nlMessages,
    dateLocale: nl,
    isLatinScript: true,
  },
  ru: {
    name: 'Русский',
    messages: ruMessages,
    dateLocale: ru,
    isLatinScript: false,
  },
  hi: {
    name: 'हिन्दी',
    messages: hiMessages,
    dateLocale: hi,
    isLatinScript: false,
  },
  id: {
    name: 'Bahasa Indonesia',
    messages: idMessages,
    dateLocale: id,
    isLatinScript: true,
  },
};
