import { useFocusEffect } from 'expo-router';
import { type RefObject, useCallback, useRef } from 'react';

/** Tells work that finishes later whether its screen still has focus. */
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
