import type { Matrix, Quad } from '@/types/geometry';

import { composeMatrices, invertMatrix } from '../matrix';

/** Maps the corners of the unit square to `quad` (Heckbert's closed form). */
export const createUnitHomography = ([p0, p1, p2, p3]: Quad): Matrix => {
  'worklet';
  const sumX = p0.x - p1.x + p2.x - p3.x;
  const sumY = p0.y - p1.y + p2.y - p3.y;
  const determinant =
    (p1.x - p2.x) * (p3.y - p2.y) - (p3.x - p2.x) * (p1.y - p2.y);
  const g = (sumX * (p3.y - p2.y) - sumY * (p3.x - p2.x)) / determinant;
  const h = (sumY * (p1.x - p2.x) - sumX * (p1.y - p2.y)) / determinant;
  // prettier-ignore
  return [
    p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x, p0.x,
    p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y, p0.y,
    g, h, 1,
  ];
};

/** Maps each corner of `from` to the same corner of `to`. Both must be convex. */
export const createHomography = (from: Quad, to: Quad): Matrix =>
  composeMatrices(
    invertMatrix(createUnitHomography(from)),
    createUnitHomography(to),
  );
