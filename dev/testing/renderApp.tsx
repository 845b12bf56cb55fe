import './realReanimated';

import { cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';

import { AppProviders } from '@/AppProviders';

import { createTestServices, type TestServices } from './createTestServices';
import { setWindowMetrics } from './systemEvents';
import { advanceTime, flushPendingUpdates, recordCommit } from './userActions';

/** Longer than any animation and than the editor's last autosave. */
const SHUTDOWN_DURATION_MS = 1000;

export interface RenderOptions {
  initialUrl?: string;
  fontScale?: number;
  /** Called after each React commit. */
  onCommit?: () => void;
}

let isAppRunning = false;

/** Runs the remaining timers, since Reanimated's frame loop stops when one is discarded. */
const stopApp = async (): Promise<void> => {
  if (!isAppRunning) return;
  isAppRunning = false;
  await cleanupAsync();
  await advanceTime(SHUTDOWN_DURATION_MS);
  jest.useRealTimers();
};

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
  jest.spyOn(console, 'warn').mockClear();
});

afterEach(async () => {
  await stopApp();
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/**
 * Starts the real routes over `services`, under fake timers, and waits for the first screen.
 * A second call restarts the app: only the state of `services` persists.
 */
export const renderApp = async (
  services: TestServices = createTestServices(),
  { initialUrl, fontScale = 1, onCommit }: RenderOptions = {},
): Promise<TestServices> => {
  await stopApp();
  setWindowMetrics({ width: 390, height: 844, scale: 3, fontScale });
  const handleCommit = (): void => {
    recordCommit();
    onCommit?.();
  };
  const Wrapper = ({ children }: { children: ReactNode }) => (
    <Profiler id="app" onRender={handleCommit}>
      <AppProviders services={services}>{children}</AppProviders>
    </Profiler>
  );
  isAppRunning = true;
  renderRouter('./app', { initialUrl, wrapper: Wrapper });
  await flushPendingUpdates();
  return services;
};
