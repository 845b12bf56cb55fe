import type { Quad, Size } from '@/types/geometry';

import { getRange } from '../statistics';
import { createUnitHomography } from './homography';
import { PASSPORT_ASPECT } from './passportTargets';

/** A phone's main camera, as a fraction of the image's long side. */
export const DEFAULT_FOCAL_LENGTH_RATIO = 0.8;

/** Cropping a photo has the same effect as zooming. */
const ZOOMS = getRange(1, 4, 0.02);

/** The relative error of a fitted outline's aspect. */
const MAX_ASPECT_ERROR = 0.02;

/**
 * Returns width / height of the physical rectangle that a pinhole camera projects to `corners`.
 * The homography's first two columns are the projections of the rectangle's two sides.
 */
export const getRectangleAspect = (
  corners: Quad,
  { width, height }: Size,
  zoom: number,
): number => {
  'worklet';
  const [a, b, , d, e, , g, h] = createUnitHomography(corners);
  const focalLength =
    zoom * DEFAULT_FOCAL_LENGTH_RATIO * Math.max(width, height);
  const getSideLength = (x: number, y: number, depth: number): number =>
    Math.hypot(
      x - (depth * width) / 2,
      y - (depth * height) / 2,
      depth * focalLength,
    );
  return getSideLength(a, d, g) / getSideLength(b, e, h);
};

/**
 * Returns the aspect of `corners` at the smallest zoom that makes them a passport page, or without
 * zoom if none does. The zoom matters only under perspective.
 */
export const estimatePageAspect = (corners: Quad, sourceSize: Size): number => {
  const aspects = ZOOMS.map((zoom) =>
    getRectangleAspect(corners, sourceSize, zoom),
  );
  const defaultAspect = aspects[0]!;
  const pageAspect = defaultAspect >= 1 ? PASSPORT_ASPECT : 1 / PASSPORT_ASPECT;
  return (
    aspects.find(
      (aspect) => Math.abs(aspect / pageAspect - 1) <= MAX_ASPECT_ERROR,
    ) ?? defaultAspect
  );
};
