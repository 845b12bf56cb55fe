import { getPixelBounds, type Mask } from './masks';
import type { Scene } from './scene';

/** The width of the band that one edge marks. A socket or a frame fills more. */
const MAX_THICKNESS = 0.14;

/** Height over width. The top of furniture is flatter. */
const MIN_SLOPE = 0.5;

const MAX_DISTANT_FRACTION = 0.2;

/**
 * Returns whether `indexes` can be the edge of a head covering as light as the wall: a thin line that
 * moves away from the head's axis as it descends, and stays out of `distantPixels`.
 */
export const isCoveringEdge = (
  { frame, eyeCenter, eyeToChin }: Scene,
  distantPixels: Mask,
  indexes: number[],
): boolean => {
  const { top, width, height } = getPixelBounds(indexes, frame.width);
  const middleIndex = (top + Math.floor(height / 2)) * frame.width;
  const getMeanOffset = (part: number[]): number =>
    part.reduce(
      (sum, index) => sum + Math.abs((index % frame.width) - eyeCenter.x),
      0,
    ) / part.length;
  const distantCount = indexes.filter((index) => distantPixels[index]).length;
  return (
    top > 0 &&
    height >= MIN_SLOPE * width &&
    indexes.length / Math.hypot(width, height) <= MAX_THICKNESS * eyeToChin &&
    distantCount <= MAX_DISTANT_FRACTION * indexes.length &&
    getMeanOffset(indexes.filter((index) => index < middleIndex)) <
      getMeanOffset(indexes.filter((index) => index >= middleIndex))
  );
};
