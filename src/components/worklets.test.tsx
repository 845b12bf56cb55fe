// Jest keeps the first instance of a mock, so this must load before `renderApp` registers its own.
import 'react-native-reanimated';

import { renderEditor } from '@dev/testing/appFlows';
import { findUnsafeCaptures, isWorklet } from '@dev/testing/inspectWorklets';
import { pressButton } from '@dev/testing/userActions';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

// Jest and the browser run worklets on the JavaScript thread, where any call succeeds.

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedReaction: jest.fn(reanimated.useAnimatedReaction),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

const { useAnimatedReaction, useAnimatedStyle, useDerivedValue } =
  jest.requireMock('react-native-reanimated');

const isFunction = (value: unknown): boolean => typeof value === 'function';

const getHookCallbacks = (): unknown[] =>
  [useAnimatedReaction, useAnimatedStyle, useDerivedValue]
    .flatMap((hook): unknown[] => jest.mocked(hook).mock.calls.flat())
    .filter(isFunction);

const getGestureCallbacks = (testId: string): unknown[] =>
  Object.values(getByGestureTestId(testId).handlers).filter(isFunction);

it('detects a worklet that calls a plain function', () => {
  const getNumber = (): number => 1;
  const callPlainFunction = (): number => {
    'worklet';
    return getNumber();
  };

  expect(findUnsafeCaptures(callPlainFunction)).toEqual(['getNumber']);
});

it.each([
  ['visa', ['crop-pan', 'crop-pinch', 'crop-rotation', 'rotation-dial']],
  ['passport', ['corner-0', 'brightness']],
] as const)(
  'runs only worklets on the UI thread in the %s editor and its sheet',
  async (kind, gestureTestIds) => {
    await renderEditor({ kind });
    await pressButton('Retake');

    const callbacks = [
      ...getHookCallbacks(),
      ...[...gestureTestIds, 'sheet-drag'].flatMap(getGestureCallbacks),
    ];

    expect(useDerivedValue).toHaveBeenCalled();
    expect(callbacks.filter((callback) => !isWorklet(callback))).toEqual([]);
    expect(callbacks.flatMap(findUnsafeCaptures)).toEqual([]);
  },
);
