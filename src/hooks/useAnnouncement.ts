import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to the screen reader on mount and on each change. */
export const useAnnouncement = (message: string | null): void => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
