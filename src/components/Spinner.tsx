import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/useTheme';
import type { ColorName } from '@/theme/tokens';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** A native view, so it animates while Skia blocks the JavaScript thread. Screen readers skip it. */
export const Spinner = ({
  size = 'small',
  color = 'primary',
}: SpinnerProps): ReactNode => (
  <ActivityIndicator aria-hidden size={size} color={usePalette()[color]} />
);
