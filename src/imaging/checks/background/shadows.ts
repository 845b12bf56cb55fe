import { createRange } from '@/helpers/math';

import { getColor, getColorDifference, getMedianColor } from '../pixelColor';
import type { PersonColors } from './personColors';
import { getHeadHalfWidth, type Scene } from './scene';
import type { Segmentation } from './segmentation';

/** A hard shadow reaches its depth within this many pixels. */
const EDGE_WIDTH = 4;

/** Shadow over lit wall. Anything darker is hair or an object. */
export const SHADOW_LUMA_RATIO = { min: 0.3, max: 0.75 };

/** A shadow is flat, unlike gray hair. */
const MAX_LUMA_DEVIATION = 10;

/** A narrower shadow, as a flash beside the lens casts, only outlines the head. */
const MIN_SHADOW_WIDTH = 0.1;
const MIN_SHADOW_HEIGHT = 0.5;

/** A band this close to the color of the top of the head is hair or a head covering. */
const MAX_HAIR_DIFFERENCE = 35;

/** Returns the pixel indexes of a hard shadow beside the head, for each side that has one. */
export const findHardShadows = (
  scene: Scene,
  { rowCount, luma, sameHue, foreground }: Segmentation,
  person: PersonColors,
): number[][] => {
  const { frame, eyeCenter, eyeToChin } = scene;
  const hairColor = getMedianColor(person.hair);
  const bandOffsets = createRange(Math.ceil(MIN_SHADOW_WIDTH * eyeToChin));

  /** Scans `row` from a side of the frame toward the head, and returns the band behind the first edge. */
  const findBand = (row: number, step: 1 | -1): number[] => {
    const firstColumn = step > 0 ? 0 : frame.width - 1;
    const scanLength =
      Math.abs(eyeCenter.x - firstColumn) -
      getHeadHalfWidth(scene, row) -
      EDGE_WIDTH;
    for (let inset = 0; inset < scanLength; inset++) {
      const lit = row * frame.width + firstColumn + step * inset;
      if (foreground[lit]) break;
      const shaded = lit + step * EDGE_WIDTH;
      if (luma[shaded]! > SHADOW_LUMA_RATIO.max * luma[lit]!) continue;
      const band = bandOffsets.map((offset) => shaded + step * offset);
      const isShadow =
        luma[shaded]! >= SHADOW_LUMA_RATIO.min * luma[lit]! &&
        band.every(
          (index) =>
            sameHue[index] &&
            Math.abs(luma[index]! - luma[shaded]!) <= MAX_LUMA_DEVIATION,
        ) &&
        getColorDifference(getColor(frame, shaded), hairColor) >
          MAX_HAIR_DIFFERENCE;
      if (isShadow) return band;
    }
    return [];
  };

  return ([1, -1] as const)
    .map((step) => createRange(rowCount).flatMap((row) => findBand(row, step)))
    .filter(
      (indexes) =>
        indexes.length >= MIN_SHADOW_HEIGHT * eyeToChin * bandOffsets.length,
    );
};
