import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** The system draws it, so it keeps turning while Skia blocks JavaScript. Pair it with text. */
export const Spinner = ({
  size = 'small',
  color = 'primary',
}: SpinnerProps): ReactNode => (
  <ActivityIndicator aria-hidden size={size} color={usePalette()[color]} />
);
