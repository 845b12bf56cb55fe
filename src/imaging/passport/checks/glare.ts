import type { CheckStatus } from '@/types/checks';
import type { Point, Size } from '@/types/geometry';

import { CLIPPED_LEVEL, getPercentile } from '../../checks/luma';
import { getBounds } from '../../geometry';
import type { PixelBuffer } from '../../raster';

/** `clippedByGain` is a spot that the user's gain has clipped, which may or may not be a reflection. */
export type Glare =
  | { status: Exclude<CheckStatus, 'warning'> }
  | {
      status: 'warning' | 'clippedByGain';
      /** In fractions of the sample. */
      bounds: [Point, Point];
    };

interface Spot extends Point {
  level: number;
}

/** Print and the portrait are darker than paper, so the upper quartile of a page is paper. */
export const PAPER_QUANTILE = 0.75;

/** In millimeters. A smaller spot hides at most one character. */
const SPOT_SIDE = 5;

/** Levels above the paper. Clipping hides a spot's true level, so a third of a stop is enough there. */
const MIN_CLIPPED_EXCESS = 25;

/** More than the print design and uneven light add to an area of the page. */
const MIN_UNCLIPPED_EXCESS = 55;

/** A reflection raises every channel, while tinted paper stays low in one. */
const getMinChannelLevels = ({
  data,
  width,
  height,
}: PixelBuffer): Uint8Array => {
  const levels = new Uint8Array(width * height);
  for (let index = 0; index < levels.length; index++) {
    const offset = index * 4;
    levels[index] = Math.min(
      data[offset]!,
      data[offset + 1]!,
      data[offset + 2]!,
    );
  }
  return levels;
};

/** Returns the top-left of each `SPOT_SIDE` square whose lowest level is above `minLevel`. Any print inside lowers it. */
const findSpots = (
  levels: Uint8Array,
  { width, height }: Size,
  minLevel: number,
): Spot[] => {
  const spots: Spot[] = [];
  for (let top = 0; top <= height - SPOT_SIDE; top++) {
    for (let left = 0; left <= width - SPOT_SIDE; left++) {
      let level = 255;
      for (let y = top; y < top + SPOT_SIDE && level > minLevel; y++) {
        for (let x = left; x < left + SPOT_SIDE; x++) {
          level = Math.min(level, levels[y * width + x]!);
        }
      }
      if (level > minLevel) spots.push({ x: left, y: top, level });
    }
  }
  return spots;
};

/** Returns the top-left and bottom-right of all `spots`, in fractions of `size`. */
const getSpotBounds = (spots: Spot[], size: Size): [Point, Point] => {
  const { left, top, width, height } = getBounds(spots);
  return [
    { x: left / size.width, y: top / size.height },
    {
      x: (left + width + SPOT_SIDE) / size.width,
      y: (top + height + SPOT_SIDE) / size.height,
    },
  ];
};

/**
 * Looks for an area without print that is whiter than the paper. `page` has one pixel per
 * millimeter. The limits apply to the levels before the user's `gain`, so it cannot hide a spot.
 */
export const findGlare = (page: PixelBuffer, gain: number): Glare => {
  if (Math.min(page.width, page.height) < SPOT_SIDE)
    return { status: 'skipped' };

  const levels = getMinChannelLevels(page);
  const paperLevel = getPercentile(levels, PAPER_QUANTILE);
  const clippedLevel = CLIPPED_LEVEL * Math.min(1, gain);
  const spots = findSpots(levels, page, Math.min(paperLevel, clippedLevel - 1));
  const clippedSpots = spots.filter(({ level }) => level >= clippedLevel);
  const reflections = spots.filter(
    ({ level }) =>
      (level - paperLevel) / gain >=
      (level >= clippedLevel ? MIN_CLIPPED_EXCESS : MIN_UNCLIPPED_EXCESS),
  );
  if (reflections.length > 0)
    return { status: 'warning', bounds: getSpotBounds(reflections, page) };
  if (clippedSpots.length === 0) return { status: 'passed' };

  // On paper that is itself nearly clipped, a reflection and a blank area are
  // indistinguishable. If `gain` has clipped them, a lower one distinguishes them.
  return gain > 1
    ? { status: 'clippedByGain', bounds: getSpotBounds(clippedSpots, page) }
    : { status: 'skipped' };
};
