/**
 * Replaces every device library with a mock that follows its iOS or Android source, according to
 * the Jest project. Import this file before the code under test.
 */
import { resetStates } from './state';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./asyncStorage.mock'),
);
jest.mock('@react-native-ml-kit/face-detection', () =>
  jest.requireActual('./faceDetection.mock'),
);
jest.mock('expo-camera', () => jest.requireActual('./camera.mock'));
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem.mock'));
jest.mock('expo-haptics', () => jest.requireActual('./haptics.mock'));
jest.mock('expo-iap', () => jest.requireActual('./iap.mock'));
jest.mock('expo-image', () => jest.requireActual('./image.mock'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('./imageManipulator.mock'),
);
jest.mock('expo-media-library', () =>
  jest.requireActual('./mediaLibrary.mock'),
);
jest.mock('expo-sharing', () => jest.requireActual('./sharing.mock'));
jest.mock('react-native-view-shot', () =>
  jest.requireActual('./viewShot.mock'),
);

jest.mock('expo-application', () => ({
  applicationId: 'com.bingkai.app',
  nativeApplicationVersion: '1.2.3',
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-AU' }, { languageTag: 'id-ID' }];
  return { useLocales: () => locales };
});
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({
  setBackgroundColorAsync: jest.fn(async () => undefined),
}));

beforeEach(resetStates);
