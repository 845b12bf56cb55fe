import { Group, Rect as SkiaRect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import { VISA_TARGETS } from '@/imaging/visa/visaTargets';
import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

import { GuideStroke } from '../GuideStroke';
import { getGuidePaths } from './guidePaths';

interface CropGuidesProps {
  frame: Rect;
  opacity: DerivedValue<number>;
}

/** Draws the top margin band, head oval, chin line, shoulder line and center axis in a canvas. */
export const CropGuides = ({ frame, opacity }: CropGuidesProps): ReactNode => {
  const { head, shoulders, chin, axis } = getGuidePaths(frame);
  const { topMargin } = VISA_TARGETS;
  return (
    <Group opacity={opacity}>
      <SkiaRect
        x={frame.left}
        y={frame.top + frame.height * topMargin.min}
        width={frame.width}
        height={frame.height * (topMargin.max - topMargin.min)}
        color={OVERLAY_COLORS.band}
      />
      <GuideStroke isDashed path={`${chin} ${axis}`} />
      <GuideStroke path={`${head} ${shoulders}`} />
    </Group>
  );
};
