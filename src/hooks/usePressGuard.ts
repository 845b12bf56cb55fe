import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { type ControlState, isAccidentalTap, type Tap } from '@/helpers/taps';

/** Shared by all controls, because the previous tap was on another one. */
let previousTap: Tap | null = null;

/**
 * Returns a press handler that ignores a tap intended for the previous control at the same position.
 * A new `actionKey` makes the control count as another one.
 */
export const usePressGuard = (
  onPress: () => void,
  actionKey?: string,
): ((event?: GestureResponderEvent) => void) => {
  const control = useRef<ControlState>({ appearedAt: 0 });
  useLayoutEffect(() => {
    control.current = { appearedAt: Date.now() };
  }, [actionKey]);

  return (event) => {
    // A screen reader's or a keyboard's activation has no position.
    if (event?.nativeEvent.pageX === undefined) return onPress();
    const tap = {
      x: event.nativeEvent.pageX,
      y: event.nativeEvent.pageY,
      timestamp: event.timeStamp,
      control: control.current,
    };
    if (previousTap && isAccidentalTap(tap, previousTap, Date.now())) return;
    previousTap = tap;
    onPress();
  };
};
