import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { type PixelBuffer, samplePixels } from '../raster';
import { type FaceAxis, getAxisPoint } from './faceAxis';
import { traceHeadOutline } from './headOutline';
import { getRayTransform, readRays } from './headRays';

/** Eyes to crown over eyes to chin. A bald adult head measures about 0.8. */
export const MIN_CROWN_HEIGHT = 0.75;

/** A mean edge strength below this is a step of under 5 levels, which noise can produce. */
const MIN_EDGE_STRENGTH = 0.2;

/** The pure part of `estimateCrown`. `pixels` is the source after `getRayTransform(axis)`. */
export const locateCrown = (
  pixels: PixelBuffer,
  axis: FaceAxis,
  sourceSize: Size,
): Point | null => {
  const outline = traceHeadOutline(readRays(pixels, axis, sourceSize));
  const strengths = outline.flatMap(({ edgeStrength }) => edgeStrength ?? []);
  const meanStrength =
    strengths.reduce((sum, strength) => sum + strength, 0) /
    Math.max(1, strengths.length);
  // The highest point alone may be a stray hair.
  const [, height = 0] = outline
    .map((point) => point.height)
    .sort((first, second) => second - first);
  return meanStrength >= MIN_EDGE_STRENGTH && height >= MIN_CROWN_HEIGHT
    ? getAxisPoint(axis, height * axis.eyeToChin)
    : null;
};

/**
 * Returns the point of `axis` that is level with the top of the hair or head covering, or null
 * when `image` shows no plausible outline.
 */
export const estimateCrown = (
  graphics: Graphics,
  image: SkImage,
  axis: FaceAxis,
): Point | null =>
  locateCrown(samplePixels(graphics, image, getRayTransform(axis)), axis, {
    width: image.width(),
    height: image.height(),
  });
