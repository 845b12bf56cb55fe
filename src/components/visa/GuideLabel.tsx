import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

import { AppText } from '../AppText';

const LABEL_HEIGHT = 24;

/** The label starts this many points left of the frame, which keeps it off the face. */
const FRAME_OVERHANG = 72;

/** The minimum distance in points to the viewport's left edge. */
const MIN_LEFT = 8;

interface GuideLabelProps {
  label: string;
  frame: Rect;
  /** The label's center, as a fraction of the frame's height. */
  centerY: number;
}

export const GuideLabel = ({
  label,
  frame,
  centerY,
}: GuideLabelProps): ReactNode => (
  <View
    className="absolute justify-center rounded-full px-2"
    style={{
      left: Math.max(MIN_LEFT, frame.left - FRAME_OVERHANG),
      top: frame.top + frame.height * centerY - LABEL_HEIGHT / 2,
      minHeight: LABEL_HEIGHT,
      backgroundColor: OVERLAY_COLORS.label,
    }}
  >
    <AppText variant="caption" style={{ color: OVERLAY_COLORS.stroke }}>
      {label}
    </AppText>
  </View>
);
