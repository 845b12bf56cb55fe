import type { CameraFacing, ThemePreference } from './services';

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

/** The self-timer's delays in seconds, in the order that its control cycles through; 0 is off. */
export const TIMER_DELAYS = [0, 3, 10] as const;

export type TimerDelay = (typeof TIMER_DELAYS)[number];

export interface Settings {
  language: LanguagePreference;
  theme: ThemePreference;
  disclaimerDismissed: boolean;
  freeExportsUsed: number;
  /** The lens and the self-timer of the visa camera. */
  cameraFacing: CameraFacing;
  timerDelay: TimerDelay;
}

export interface Entitlement {
  unlocked: boolean;
  productId: string;
  lastVerifiedAt: string | null;
}
