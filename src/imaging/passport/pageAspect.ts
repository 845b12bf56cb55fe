import type { Quad, Size } from '@/types/geometry';

import { createUnitHomography } from './homography';

/**
 * A phone's main camera, as a fraction of the image's long side. Estimating the focal length
 * from the corners is ill-conditioned when two sides are nearly parallel.
 */
const FOCAL_LENGTH_RATIO = 0.8;

export const getFocalLength = ({ width, height }: Size): number =>
  FOCAL_LENGTH_RATIO * Math.max(width, height);

/**
 * Returns width / height of the physical rectangle that a pinhole camera projects to `corners`.
 * The homography's first two columns are the projections of the rectangle's two sides.
 */
export const estimatePageAspect = (corners: Quad, sourceSize: Size): number => {
  const [a, b, , d, e, , g, h] = createUnitHomography(corners);
  const getSideLength = (x: number, y: number, depth: number): number =>
    Math.hypot(
      x - (depth * sourceSize.width) / 2,
      y - (depth * sourceSize.height) / 2,
      depth * getFocalLength(sourceSize),
    );
  return getSideLength(a, d, g) / getSideLength(b, e, h);
};
