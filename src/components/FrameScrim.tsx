import { Fill, Group } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { RADII } from '@/theme/tokens';
import type { Rect } from '@/types/geometry';

interface FrameScrimProps {
  frame: Rect;
  color: string;
}

/** Dims a Skia canvas outside `frame`. */
export const FrameScrim = ({
  frame: { left, top, width, height },
  color,
}: FrameScrimProps): ReactNode => (
  <Group
    invertClip
    clip={{
      rect: { x: left, y: top, width, height },
      rx: RADII.image,
      ry: RADII.image,
    }}
  >
    <Fill color={color} />
  </Group>
);
