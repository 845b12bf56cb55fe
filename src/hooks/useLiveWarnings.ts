import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/**
 * Evaluates the worklet `getWarnings` on the UI thread whenever a shared value in it changes, and
 * renders only when the list differs. Returns null while `getWarnings` does.
 */
export const useLiveWarnings = <Id extends string>(
  getWarnings: () => Id[] | null,
): Id[] | null => {
  const [warnings, setWarnings] = useState(getWarnings);
  useAnimatedReaction(getWarnings, (current, previous) => {
    if (current?.join() !== previous?.join())
      scheduleOnRN(setWarnings, current);
  });
  return warnings;
};
