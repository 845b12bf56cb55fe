import type { CheckStatus } from '@/types/checks';
import type { Size } from '@/types/geometry';

import type { PixelBuffer } from '../raster';
import { getPercentile } from './luma';

/** Print and the portrait are darker than paper, so the upper quartile of a page is paper. */
export const PAPER_FRACTION = 0.75;

/** In millimeters. A smaller spot hides at most one character. */
const SPOT_SIDE = 5;

/** Noise and JPEG compression leave a clipped area a few levels under 255. */
const CLIPPED_LEVEL = 248;

/** Levels above the paper. Clipping hides a spot's true level, so a third of a stop is enough there. */
const MIN_CLIPPED_EXCESS = 25;

/** More than the print design and uneven light add to an area of the page. */
const MIN_UNCLIPPED_EXCESS = 55;

/** A reflection raises every channel, while tinted paper stays low in one. */
const getWhiteness = ({ data, width, height }: PixelBuffer): Uint8Array => {
  const whiteness = new Uint8Array(width * height);
  for (let index = 0; index < whiteness.length; index++) {
    const offset = index * 4;
    whiteness[index] = Math.min(
      data[offset]!,
      data[offset + 1]!,
      data[offset + 2]!,
    );
  }
  return whiteness;
};

/** Returns the highest level that a whole `SPOT_SIDE` square reaches. Any print inside lowers it. */
const measureSpotLevel = (
  levels: Uint8Array,
  { width, height }: Size,
): number => {
  let spotLevel = 0;
  for (let top = 0; top <= height - SPOT_SIDE; top++) {
    for (let left = 0; left <= width - SPOT_SIDE; left++) {
      let minLevel = 255;
      for (let y = top; y < top + SPOT_SIDE && minLevel > spotLevel; y++) {
        for (let x = left; x < left + SPOT_SIDE; x++) {
          minLevel = Math.min(minLevel, levels[y * width + x]!);
        }
      }
      spotLevel = Math.max(spotLevel, minLevel);
    }
  }
  return spotLevel;
};

/** Looks for an area without print that is whiter than the paper. `page` has one pixel per millimeter. */
export const checkGlare = (page: PixelBuffer): CheckStatus => {
  if (Math.min(page.width, page.height) < SPOT_SIDE) return 'skipped';

  const whiteness = getWhiteness(page);
  const spotLevel = measureSpotLevel(whiteness, page);
  const excess = spotLevel - getPercentile(whiteness, PAPER_FRACTION);
  if (spotLevel < CLIPPED_LEVEL)
    return excess >= MIN_UNCLIPPED_EXCESS ? 'warning' : 'passed';

  // On paper that is itself nearly clipped, a reflection and a blank area look the same.
  return excess >= MIN_CLIPPED_EXCESS ? 'warning' : 'skipped';
};
