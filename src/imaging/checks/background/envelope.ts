import { createRange } from '@/helpers/math';

import type { Mask } from './masks';
import { getRow, type Scene, SKULL_CENTER_HEIGHT } from './scene';

/** Half an ellipse over the skull's center, and a column below it. */
export interface Dome {
  halfWidth: number;
  /** Above the eyes. */
  height: number;
}

/** For each row, the distances from the head's axis to the left and to the right, in pixels. */
export type Envelope = [left: number[], right: number[]];

/** Contains the ears, and hair or a head covering that lies close to the skull. */
const CLOSE_HAIR: Dome = { halfWidth: 0.84, height: 1.15 };

/** Contains the top of long hair or of a draped head covering, down to `DRAPE_HEIGHT`. */
const DRAPED_HAIR: Dome = { halfWidth: 1.07, height: 1.4 };
const DRAPE_HEIGHT = 0.6;

/** Columns per row by which hanging hair or fabric widens and narrows on its way down. */
const MAX_DRAPE_SLOPE = { outward: 0.6, inward: 0.1 };

/** In pixels: the raggedness of a mask's outline. */
const OUTLINE_TOLERANCE = 1;

export const listDomeHalfWidths = (
  { eyeCenter, eyeToChin }: Scene,
  { halfWidth, height }: Dome,
  rowCount: number,
): number[] =>
  createRange(rowCount).map((row) => {
    const rise = (eyeCenter.y - row) / eyeToChin - SKULL_CENTER_HEIGHT;
    const fraction = Math.max(0, rise) / (height - SKULL_CENTER_HEIGHT);
    return halfWidth * eyeToChin * Math.sqrt(Math.max(0, 1 - fraction ** 2));
  });

/** `step` is -1 for the left side and 1 for the right. */
const listDrapeHalfWidths = (
  scene: Scene,
  silhouette: Mask,
  step: -1 | 1,
): number[] => {
  const { width } = scene.frame;
  const rowCount = silhouette.length / width;
  const halfWidths = listDomeHalfWidths(scene, CLOSE_HAIR, rowCount).map(
    (minimum, row) => {
      const pixels = silhouette.subarray(row * width, (row + 1) * width);
      const column = step > 0 ? pixels.lastIndexOf(1) : pixels.indexOf(1);
      return column < 0
        ? minimum
        : Math.max(minimum, step * (column - scene.eyeCenter.x));
    },
  );

  // The upward pass removes overhangs, and the downward pass removes ledges.
  for (let row = rowCount - 2; row >= 0; row--) {
    const limit = halfWidths[row + 1]! + MAX_DRAPE_SLOPE.inward;
    halfWidths[row] = Math.min(halfWidths[row]!, limit);
  }
  const topLimits = listDomeHalfWidths(
    scene,
    DRAPED_HAIR,
    getRow(scene, -DRAPE_HEIGHT) + 1,
  );
  for (let row = 0; row < rowCount; row++) {
    const limit =
      topLimits[row] ?? halfWidths[row - 1]! + MAX_DRAPE_SLOPE.outward;
    halfWidths[row] = Math.min(halfWidths[row]!, limit);
  }
  return halfWidths;
};

/** Returns the envelope of `CLOSE_HAIR` and of the part of `silhouette` that hangs down from it. */
export const getDrapeEnvelope = (scene: Scene, silhouette: Mask): Envelope => [
  listDrapeHalfWidths(scene, silhouette, -1),
  listDrapeHalfWidths(scene, silhouette, 1),
];

/** Returns `mask` without the pixels inside `envelope`. */
export const subtractEnvelope = (
  { frame: { width }, eyeCenter }: Scene,
  mask: Mask,
  [left, right]: Envelope,
): Mask => {
  const remainder = mask.slice();
  left.forEach((leftHalfWidth, row) => {
    const start = Math.ceil(eyeCenter.x - leftHalfWidth - OUTLINE_TOLERANCE);
    const end = Math.ceil(eyeCenter.x + right[row]! + OUTLINE_TOLERANCE);
    remainder.fill(
      0,
      row * width + Math.max(0, start),
      row * width + Math.min(width, end),
    );
  });
  return remainder;
};
