import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export const VIEWPORT_SIZE = { width: 390, height: 480 };

const FRAME_MS = 17;

/** Enough for a chain of effects, timers and reactions, and well under the autosave delay. */
const SETTLE_FRAME_COUNT = 10;

export const SETTLE_DURATION_MS = SETTLE_FRAME_COUNT * FRAME_MS;

const measuredViewports = new WeakSet<object>();

/** Jest has no layout engine, and a viewport draws nothing before its first layout event. */
const measureViewports = (): void =>
  screen.queryAllByTestId('viewport').forEach((viewport) => {
    if (measuredViewports.has(viewport)) return;
    measuredViewports.add(viewport);
    fireEvent(viewport, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  });

export const advanceTime = async (durationMs: number): Promise<void> => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/** Runs the pending work frame by frame, since React commits only at the end of an `act`. */
export const flushPendingUpdates = async (): Promise<void> => {
  for (let frame = 0; frame < SETTLE_FRAME_COUNT; frame += 1) {
    await advanceTime(FRAME_MS);
    measureViewports();
  }
};

export const getButton = (name: string | RegExp): ReactTestInstance =>
  screen.getByRole('button', { name });

export const queryButton = (name: string | RegExp): ReactTestInstance | null =>
  screen.queryByRole('button', { name });

export const pressElement = async (
  element: ReactTestInstance,
): Promise<void> => {
  fireEvent.press(element);
  await flushPendingUpdates();
};

/** Throws when the button is absent or disabled. */
export const pressButton = (name: string | RegExp): Promise<void> =>
  pressElement(screen.getByRole('button', { name, disabled: false }));

export const selectOption = (name: string): Promise<void> =>
  pressElement(screen.getByRole('radio', { name }));

/** Performs a screen reader's action on the element with the accessible name `label`. */
export const performAccessibilityAction = async (
  label: string | RegExp,
  actionName: string,
): Promise<void> => {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushPendingUpdates();
};
