import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Evaluates the worklet `getValue` on the UI thread whenever a shared value in it changes, and
 * renders only when the result differs as JSON.
 */
export const useLiveValue = <Value>(getValue: () => Value): Value => {
  const [value, setValue] = useState(getValue);
  useAnimatedReaction(getValue, (current, previous) => {
    if (JSON.stringify(current) !== JSON.stringify(previous))
      scheduleOnRN(setValue, current);
  });
  return value;
};
