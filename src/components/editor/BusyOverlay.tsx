import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OVERLAY_COLORS } from '@/theme/tokens';

import { Spinner } from '../Spinner';

/** Dims the viewport while the editor is locked. */
export const BusyOverlay = (): ReactNode => (
  <View
    className="absolute inset-0 items-center justify-center"
    style={{ backgroundColor: OVERLAY_COLORS.strokeShadow }}
  >
    <View className="rounded-full bg-surface p-3">
      <Spinner size="large" />
    </View>
  </View>
);
