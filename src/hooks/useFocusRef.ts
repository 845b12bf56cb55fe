import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';

/** Returns a ref that holds whether the screen has focus, for asynchronous callbacks. */
export const useFocusRef = (): RefObject<boolean> => {
  const isFocused = useRef(true);
  useFocusEffect(
    useCallback(() => {
      isFocused.current = true;
      return () => {
        isFocused.current = false;
      };
    }, []),
  );
  return isFocused;
};
