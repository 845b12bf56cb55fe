import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';

import type { Point } from '@/types/geometry';

const DIRECTIONS = [
  { name: 'moveUp', x: 0, y: -1 },
  { name: 'moveDown', x: 0, y: 1 },
  { name: 'moveLeft', x: -1, y: 0 },
  { name: 'moveRight', x: 1, y: 0 },
] as const;

/** Returns the accessibility actions that replace a drag. `onMove` receives a unit vector. */
export const useMoveActions = (
  onMove: (direction: Point) => void,
): AccessibilityProps => {
  const { t } = useTranslation();
  return {
    accessibilityActions: DIRECTIONS.map(({ name }) => ({
      name,
      label: t(`editor.${name}`),
    })),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      const direction = DIRECTIONS.find(({ name }) => name === actionName);
      if (direction) onMove(direction);
    },
  };
};
