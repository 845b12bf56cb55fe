import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from '@/types/services';

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export const createAppearanceService = (): AppearanceService => {
  void SplashScreen.preventAutoHideAsync();

  return {
    setThemePreference: (preference) =>
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      ),
    setWindowColor: (color) => void SystemUI.setBackgroundColorAsync(color),
    hideSplashScreen: () => SplashScreen.hide(),
  };
};
