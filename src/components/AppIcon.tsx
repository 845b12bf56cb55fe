import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export const AppIcon = ({
  name,
  size = 24,
  color = 'text',
}: AppIconProps): ReactNode => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={usePalette()[color]}
  />
);
