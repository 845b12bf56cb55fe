import '@dev/testing/native/install';

import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createAppearanceService } from './appearance.service';

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen up from its creation', () => {
  createAppearanceService();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  createAppearanceService().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('applies the preference %s as %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearanceService().setThemePreference(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it('sets the window color', () => {
  createAppearanceService().setWindowColor('#0A0A0A');

  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#0A0A0A');
});
