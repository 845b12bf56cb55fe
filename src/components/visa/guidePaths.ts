import { VISA_TARGETS } from '@/imaging/visa/visaTargets';
import type { Rect } from '@/types/geometry';

/** Fractions of the frame's height, at the default framing. */
const CROWN_Y = VISA_TARGETS.topMargin.default;
export const CHIN_Y = CROWN_Y + VISA_TARGETS.headHeight.default;

/** The width of an adult head divided by its height. */
const HEAD_ASPECT = 0.74;

/**
 * The left shoulder as a quadratic curve from the frame's edge to the neck, in fractions of the
 * frame. The right shoulder mirrors it.
 */
const SHOULDER = {
  edge: { x: 0.01, y: 0.94 },
  control: { x: 0.14, y: 0.87 },
  neck: { x: 0.31, y: 0.83 },
};

const CENTER_X = 0.5;

type GuideName = 'head' | 'shoulders' | 'chin' | 'axis';

/** Returns each guide as SVG path data inside `frame`. No line crosses the face. */
export const getGuidePaths = ({
  left,
  top,
  width,
  height,
}: Rect): Record<GuideName, string> => {
  const formatPoint = (x: number, y: number): string =>
    `${left + x * width} ${top + y * height}`;
  const formatShoulder = (mapX: (x: number) => number): string => {
    const [edge, control, neck] = [
      SHOULDER.edge,
      SHOULDER.control,
      SHOULDER.neck,
    ].map(({ x, y }) => formatPoint(mapX(x), y));
    return `M${edge} Q${control} ${neck}`;
  };
  const radiusY = ((CHIN_Y - CROWN_Y) * height) / 2;
  // Half an ellipse: no axis rotation (0), the small arc (0), clockwise (1).
  const arc = `A${radiusY * HEAD_ASPECT} ${radiusY} 0 0 1`;
  const crown = formatPoint(CENTER_X, CROWN_Y);
  const chin = formatPoint(CENTER_X, CHIN_Y);
  return {
    head: `M${crown} ${arc} ${chin} ${arc} ${crown}Z`,
    shoulders: `${formatShoulder((x) => x)} ${formatShoulder((x) => 1 - x)}`,
    chin: `M${formatPoint(0, CHIN_Y)} L${formatPoint(1, CHIN_Y)}`,
    axis: `M${formatPoint(CENTER_X, 0)} L${crown} M${chin} L${formatPoint(CENTER_X, 1)}`,
  };
};
