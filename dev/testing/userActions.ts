import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

export const VIEWPORT_SIZE = { width: 390, height: 480 };

const FRAME_MS = 17;

/** Covers a chain of effects, timers and reactions, and is shorter than the autosave delay. */
const FLUSH_FRAME_COUNT = 10;

export const FLUSH_DURATION_MS = FLUSH_FRAME_COUNT * FRAME_MS;

const notifiedViews = new WeakSet<object>();

/** The native event that each view with this test id receives once. */
const NATIVE_EVENTS: Record<string, [name: string, event?: object]> = {
  viewport: ['layout', { nativeEvent: { layout: VIEWPORT_SIZE } }],
  'output-image': ['loadEnd'],
};

const NATIVE_EVENT_TEST_IDS = new RegExp(
  `^(${Object.keys(NATIVE_EVENTS).join('|')})$`,
);

let hasNewCommit = false;

/** `renderApp` calls this on each React commit. A view can mount only in a commit. */
export const recordCommit = (): void => {
  hasNewCommit = true;
};

const emitNativeEvents = (): void => {
  if (!hasNewCommit) return;
  hasNewCommit = false;
  screen
    .queryAllByTestId(NATIVE_EVENT_TEST_IDS, { includeHiddenElements: true })
    .filter((view) => !notifiedViews.has(view))
    .forEach((view) => {
      notifiedViews.add(view);
      fireEvent(view, ...NATIVE_EVENTS[view.props.testID]!);
    });
};

export const advanceTime = async (durationMs: number): Promise<void> => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

/**
 * Runs the pending work frame by frame, since React commits only at the end of an `act`. Jest has
 * no layout engine and no image loader, so this also sends their events.
 */
export const flushPendingUpdates = async (): Promise<void> => {
  for (let frameIndex = 0; frameIndex < FLUSH_FRAME_COUNT; frameIndex += 1) {
    await advanceTime(FRAME_MS);
    emitNativeEvents();
  }
};

export const getButton = (name: string | RegExp): ReactTestInstance =>
  screen.getByRole('button', { name });

export const queryButton = (name: string | RegExp): ReactTestInstance | null =>
  screen.queryByRole('button', { name });

/** Returns the accessible names that match `pattern`, in tree order. */
export const getButtonNames = (pattern: RegExp): string[] =>
  screen
    .getAllByRole('button', { name: pattern })
    .map(({ props }) => props.accessibilityLabel);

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
