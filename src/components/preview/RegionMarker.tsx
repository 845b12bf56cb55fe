import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clampValue } from '@/helpers/math';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Rect, Size } from '@/types/geometry';

/** Points between the region and its outline, so that the outline covers nothing of it. */
const OUTSET = 6;

interface RegionMarkerProps {
  /** In fractions of `imageSize`. */
  region: Rect;
  imageSize: Size;
}

const getInset = (fraction: number, length: number): number =>
  clampValue(fraction * length - OUTSET, 0, length);

export const RegionMarker = ({
  region: { left, top, width, height },
  imageSize,
}: RegionMarkerProps): ReactNode => (
  <View
    testID="problem-region"
    className="absolute rounded-image border"
    style={{
      left: getInset(left, imageSize.width),
      right: getInset(1 - left - width, imageSize.width),
      top: getInset(top, imageSize.height),
      bottom: getInset(1 - top - height, imageSize.height),
      borderColor: OVERLAY_COLORS.label,
    }}
  >
    <View
      className="flex-1 rounded-[11px] border-[3px]"
      style={{ borderColor: OVERLAY_COLORS.warning }}
    />
  </View>
);
