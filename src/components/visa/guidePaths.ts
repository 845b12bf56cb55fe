import { VISA_TARGETS } from '@/imaging/visa/visaTargets';
import type { Rect } from '@/types/geometry';

/** Fractions of the frame's height, at the default framing. */
const CROWN_LEVEL = VISA_TARGETS.topMargin.default;
export const CHIN_LEVEL = CROWN_LEVEL + VISA_TARGETS.headHeight.default;

/** An adult head is about this wide for its height. */
const HEAD_ASPECT = 0.74;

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
  const radiusY = ((CHIN_LEVEL - CROWN_LEVEL) * height) / 2;
  const arc = `A${radiusY * HEAD_ASPECT} ${radiusY} 0 0 1`;
  const crown = formatPoint(0.5, CROWN_LEVEL);
  const chin = formatPoint(0.5, CHIN_LEVEL);
  return {
    head: `M${crown} ${arc} ${chin} ${arc} ${crown}Z`,
    shoulders: [
      `M${formatPoint(0.01, 0.94)} Q${formatPoint(0.14, 0.87)} ${formatPoint(0.31, 0.83)}`,
      `M${formatPoint(0.99, 0.94)} Q${formatPoint(0.86, 0.87)} ${formatPoint(0.69, 0.83)}`,
    ].join(' '),
    chin: `M${formatPoint(0, CHIN_LEVEL)} L${formatPoint(1, CHIN_LEVEL)}`,
    axis: `M${formatPoint(0.5, 0)} L${crown} M${chin} L${formatPoint(0.5, 1)}`,
  };
};
