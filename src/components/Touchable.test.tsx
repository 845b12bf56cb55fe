import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Touchable } from './Touchable';

const createControl = (onPress, actionKey) => (
  <Touchable role="button" actionKey={actionKey} onPress={onPress}>
    <View />
  </Touchable>
);

let pageX = 0;

/** Taps a control, replaces its `actionKey`, and returns the new action's handler. */
const replaceTappedAction = () => {
  // The previous tap is module state, so each test uses its own position.
  pageX += 100;
  render(createControl(jest.fn(), 'save'));
  fireEvent.press(screen.getByRole('button'), {
    timeStamp: 0,
    nativeEvent: { pageX, pageY: 0 },
  });
  const onPress = jest.fn();
  screen.rerender(createControl(onPress, 'next'));
  return onPress;
};

it('ignores a tap 250 ms later at the same position', () => {
  const onPress = replaceTappedAction();

  fireEvent.press(screen.getByRole('button'), {
    timeStamp: 250,
    nativeEvent: { pageX, pageY: 0 },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it.each([
  ['TalkBack', 'press'],
  ['VoiceOver', 'accessibilityTap'],
])('accepts an immediate activation by %s', (_, eventName) => {
  const onPress = replaceTappedAction();

  fireEvent(screen.getByRole('button'), eventName, {
    timeStamp: 250,
    nativeEvent: {},
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});
