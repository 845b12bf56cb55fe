import type { AppearanceService, ThemePreference } from '@/types/services';

interface FakeAppearance extends AppearanceService {
  themePreference: ThemePreference;
  windowColor: string | null;
  isSplashScreenVisible: boolean;
}

export const createFakeAppearance = (): FakeAppearance => {
  const appearance: FakeAppearance = {
    themePreference: 'system',
    windowColor: null,
    isSplashScreenVisible: true,
    setThemePreference: (preference) => {
      appearance.themePreference = preference;
    },
    setWindowColor: (color) => {
      appearance.windowColor = color;
    },
    hideSplashScreen: () => {
      appearance.isSplashScreenVisible = false;
    },
  };
  return appearance;
};
