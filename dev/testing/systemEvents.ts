import { act } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  type AppStateStatus,
  DeviceEventEmitter,
  Dimensions,
  type ScaledSize,
} from 'react-native';

import { flushPendingUpdates } from './userActions';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

// React Native's mock of AppState discards its listeners.
beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

export const setWindowMetrics = (metrics: ScaledSize): void =>
  Dimensions.set({ window: metrics, screen: metrics });

export const changeAppState = async (status: AppStateStatus): Promise<void> => {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await flushPendingUpdates();
};

/** Has an effect only under the Android preset. */
export const pressAndroidBack = async (): Promise<void> => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushPendingUpdates();
};

/** Returns the messages passed to `announceForAccessibility` in this test, oldest first. */
export const getAnnouncements = (): string[] =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mock.calls.map(([message]) => message);
