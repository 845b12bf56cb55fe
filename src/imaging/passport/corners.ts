import { clampValue } from '@/helpers/math';
import type { Point, Quad, Size } from '@/types/geometry';
import type { PassportAdjust } from '@/types/passport';

import { MIN_SIDE_LENGTH } from './passportTargets';
import {
  getCorner,
  getCrossProduct,
  getSideLengths,
  orderClockwise,
  shiftCorners,
} from './quad';

export type CornerProblem = 'notConvex' | 'sideTooShort';

/** How far a corner may lie outside the source, as a fraction of its long side. */
const MAX_CORNER_OVERHANG = 0.05;

/** Returns null when `corners` can be rendered. Both winding orders are valid. */
export const getCornerProblem = (corners: Quad): CornerProblem | null => {
  'worklet';
  const crossProducts = corners.map((corner, index) =>
    getCrossProduct(
      corner,
      getCorner(corners, index + 1),
      getCorner(corners, index + 2),
    ),
  );
  const isConvex =
    crossProducts.every((product) => product > 0) ||
    crossProducts.every((product) => product < 0);
  if (!isConvex) return 'notConvex';
  if (Math.min(...getSideLengths(corners)) < MIN_SIDE_LENGTH) {
    return 'sideTooShort';
  }
  return null;
};

/** Allows a margin around the source, since clamping a cut-off corner to the image would skew the page. */
export const clampCorner = (point: Point, sourceSize: Size): Point => {
  'worklet';
  const { width, height } = sourceSize;
  const margin = MAX_CORNER_OVERHANG * Math.max(width, height);
  return {
    x: clampValue(point.x, -margin, width + margin),
    y: clampValue(point.y, -margin, height + margin),
  };
};

/** Returns the source points that become the output's corners, clockwise from its top-left. */
export const getUprightCorners = ({
  corners,
  quarterTurns,
}: Pick<PassportAdjust, 'corners' | 'quarterTurns'>): Quad => {
  'worklet';
  return shiftCorners(orderClockwise(corners), -quarterTurns);
};
