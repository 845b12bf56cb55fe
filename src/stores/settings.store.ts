import * as z from 'zod/mini';

import type { CameraFacing, ThemePreference } from '@/types/services';
import {
  type LanguagePreference,
  LANGUAGES,
  type Settings,
  TIMER_DELAYS,
  type TimerDelay,
} from '@/types/settings';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import type { StoreServices } from './recordStorage';

export interface SettingsStore extends ReadableStore<Settings> {
  setLanguage(language: LanguagePreference): Promise<void>;
  setTheme(theme: ThemePreference): Promise<void>;
  setDisclaimerDismissed(disclaimerDismissed: boolean): Promise<void>;
  setCameraFacing(cameraFacing: CameraFacing): Promise<void>;
  setTimerDelay(timerDelay: TimerDelay): Promise<void>;
  /** Sets `freeExportsUsed` to `count` if that is greater, so it is idempotent. */
  raiseFreeExportsUsed(count: number): Promise<void>;
}

const settingSchemas: Record<string, z.ZodMiniType> = {
  language: z.enum(['system', ...LANGUAGES]),
  theme: z.enum(['system', 'light', 'dark']),
  disclaimerDismissed: z.boolean(),
  freeExportsUsed: z.int().check(z.nonnegative()),
  cameraFacing: z.enum(['front', 'back']),
  timerDelay: z.literal(TIMER_DELAYS),
};

export const createSettingsStore = (services: StoreServices): SettingsStore => {
  const { store, commitUpdate } = createPersistedStore<Settings>(services, {
    name: 'settings',
    defaults: {
      language: 'system',
      theme: 'system',
      disclaimerDismissed: false,
      freeExportsUsed: 0,
      cameraFacing: 'front',
      timerDelay: 0,
    },
    parseRecord: (id, value) => (settingSchemas[id] ?? z.never()).parse(value),
  });

  return {
    ...store,
    setLanguage: (language) =>
      commitUpdate((settings) => ({ ...settings, language })),
    setTheme: (theme) => commitUpdate((settings) => ({ ...settings, theme })),
    setDisclaimerDismissed: (disclaimerDismissed) =>
      commitUpdate((settings) => ({ ...settings, disclaimerDismissed })),
    setCameraFacing: (cameraFacing) =>
      commitUpdate((settings) => ({ ...settings, cameraFacing })),
    setTimerDelay: (timerDelay) =>
      commitUpdate((settings) => ({ ...settings, timerDelay })),
    raiseFreeExportsUsed: (count) =>
      commitUpdate((settings) =>
        count > settings.freeExportsUsed
          ? { ...settings, freeExportsUsed: count }
          : settings,
      ),
  };
};
