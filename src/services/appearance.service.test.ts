import '@dev/testing/native/install';

import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { createAppearanceService } from './appearance.service';

beforeEach(() => jest.clearAllMocks());

it('prevents the splash screen from hiding automatically', () => {
  createAppearanceService();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the preference %s as %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearanceService().setThemePreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});
