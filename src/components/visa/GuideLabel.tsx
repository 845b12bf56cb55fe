import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

import { AppText } from '../AppText';

const LABEL_HEIGHT = 24;

interface GuideLabelProps {
  label: string;
  frame: Rect;
  /** The label's center, as a fraction of the frame's height. */
  level: number;
}

/** Sits at the viewport's left edge, which keeps it off the face on a small screen. */
export const GuideLabel = ({
  label,
  frame,
  level,
}: GuideLabelProps): ReactNode => (
  <View
    className="absolute justify-center rounded-full px-2"
    style={{
      left: Math.max(8, frame.left - 40),
      top: frame.top + frame.height * level - LABEL_HEIGHT / 2,
      minHeight: LABEL_HEIGHT,
      backgroundColor: OVERLAY_COLORS.label,
    }}
  >
    <AppText variant="caption" style={{ color: OVERLAY_COLORS.stroke }}>
      {label}
    </AppText>
  </View>
);
