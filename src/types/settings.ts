import type { ThemePreference } from './services';

export const LANGUAGES = [
  'en',
  'zh-Hans',
  'zh-Hant',
  'ko',
  'ja',
  'fr',
  'de',
  'es',
  'nl',
  'ru',
  'hi',
  'id',
] as const;

export type Language = (typeof LANGUAGES)[number];

export type LanguagePreference = Language | 'system';

export interface Settings {
  language: LanguagePreference;
  theme: ThemePreference;
  disclaimerDismissed: boolean;
  freeExportsUsed: number;
}

export interface Entitlement {
  unlocked: boolean;
  productId: string;
  lastVerifiedAt: string | null;
}
