import { DashPathEffect, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { OVERLAY_COLORS } from '@/theme/tokens';

const DASH_INTERVALS = [3, 7];

interface GuideStrokeProps {
  /** SVG path data. */
  path: string;
  isDashed?: boolean;
}

/** A light stroke over a dark one, which is visible on light and on dark pixels. */
export const GuideStroke = ({
  path,
  isDashed = false,
}: GuideStrokeProps): ReactNode => (
  <Group style="stroke" strokeCap="round">
    {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
    <Path
      path={path}
      color={OVERLAY_COLORS.strokeShadow}
      strokeWidth={isDashed ? 2.75 : 3.5}
    />
    <Path
      path={path}
      color={OVERLAY_COLORS.stroke}
      strokeWidth={isDashed ? 1.25 : 2}
    />
  </Group>
);
