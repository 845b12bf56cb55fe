import { yieldToEventLoop } from '@/helpers/scheduling';

import { createScaleMatrix } from '../../matrix';
import type { PixelSource } from '../pixelSource';
import { toGrayImage } from './grayImage';
import { findLinePairs, type LinePair } from './linePairs';
import type { Mrz } from './mrzGeometry';
import { readStrip } from './readStrip';
import { sampleStrip } from './strip';

/**
 * Long sides of the image pyramid, in steps of √2. The first level finds a page that overfills
 * the photo, the last one a page of a sixth of its long side.
 */
const LEVEL_LONG_SIDES = [90, 128, 181, 256, 362, 512];

const MAX_CANDIDATES_PER_LEVEL = 3;

/** Returns the best line pairs of one pyramid level, in source pixels. */
const findCandidates = (source: PixelSource, longSide: number): LinePair[] => {
  const scale = longSide / Math.max(source.width, source.height);
  const pixels = source.sample(createScaleMatrix(scale, scale), {
    width: Math.ceil(source.width * scale),
    height: Math.ceil(source.height * scale),
  });
  return findLinePairs(toGrayImage(pixels))
    .slice(0, MAX_CANDIDATES_PER_LEVEL)
    .map(({ center, direction, length, spacing }) => ({
      center: { x: center.x / scale, y: center.y / scale },
      direction,
      length: length / scale,
      spacing: spacing / scale,
    }));
};

/** Searches from coarse to fine and returns the first line pair that has the MRZ's character grid. */
export const findMrz = async (source: PixelSource): Promise<Mrz | null> => {
  for (const longSide of LEVEL_LONG_SIDES) {
    await yieldToEventLoop();
    for (const candidate of findCandidates(source, longSide)) {
      const mrz = readStrip(sampleStrip(source, candidate));
      if (mrz) return mrz;
    }
  }
  return null;
};
