import { Circle, Fill, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { OVERLAY_COLORS } from '@/theme/tokens';
import type { Point, Size } from '@/types/geometry';

import { getMagnifierCenter, MAGNIFIER_RADIUS } from './viewportGeometry';

const MAGNIFICATION = 3;

const LENS_CLIP = {
  rect: {
    x: -MAGNIFIER_RADIUS,
    y: -MAGNIFIER_RADIUS,
    width: 2 * MAGNIFIER_RADIUS,
    height: 2 * MAGNIFIER_RADIUS,
  },
  rx: MAGNIFIER_RADIUS,
  ry: MAGNIFIER_RADIUS,
};

const CROSSHAIR_PATH = 'M-14 0 H14 M0 -14 V14';

interface MagnifierProps {
  /** The dragged corner in viewport points, or null. */
  corner: DerivedValue<Point | null>;
  viewportSize: Size;
  /** The Skia scene to enlarge, in viewport points. */
  children: ReactNode;
}

export const Magnifier = ({
  corner,
  viewportSize,
  children,
}: MagnifierProps): ReactNode => {
  const lensTransform = useDerivedValue(() => {
    const point = corner.get();
    // While nothing is dragged the lens lies outside the canvas, where Skia culls it.
    const center = point
      ? getMagnifierCenter(point, viewportSize)
      : { x: 0, y: -2 * MAGNIFIER_RADIUS };
    return [{ translateX: center.x }, { translateY: center.y }];
  });

  const sceneTransform = useDerivedValue(() => {
    const { x, y } = corner.get() ?? { x: 0, y: 0 };
    return [{ scale: MAGNIFICATION }, { translateX: -x }, { translateY: -y }];
  });

  return (
    <Group transform={lensTransform}>
      <Group clip={LENS_CLIP}>
        <Fill color={OVERLAY_COLORS.label} />
        <Group transform={sceneTransform}>{children}</Group>
      </Group>
      <Group style="stroke">
        <Path
          path={CROSSHAIR_PATH}
          color={OVERLAY_COLORS.strokeShadow}
          strokeWidth={3.5}
        />
        <Path
          path={CROSSHAIR_PATH}
          color={OVERLAY_COLORS.accent}
          strokeWidth={1.5}
        />
        <Circle
          cx={0}
          cy={0}
          r={MAGNIFIER_RADIUS}
          color={OVERLAY_COLORS.stroke}
          strokeWidth={3}
        />
      </Group>
    </Group>
  );
};
