import { yieldToEventLoop } from '@/helpers/scheduling';

import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
} from '../../matrix';
import type { PixelSource } from '../pixelSource';
import { findLinePairs, type LinePair } from './linePairs';
import type { Mrz } from './mrzGeometry';
import { readStrip } from './readStrip';
import { sampleStrip, type Strip } from './strip';

/**
 * Long sides of the image pyramid, in steps of √2. The first level finds a page that fills
 * the photo, the last one a page of a sixth of its long side.
 */
const LEVEL_LONG_SIDES = [128, 181, 256, 362, 512];

/** Blank pixels around each level, so that a row at the photo's border has two flanks. */
const LEVEL_PADDING = 3;

/** Bounds the time on a photo without a passport. */
const MAX_CANDIDATES_PER_LEVEL = 3;

/** Returns the best line pairs of one pyramid level, in source pixels. */
const findCandidates = (source: PixelSource, longSide: number): LinePair[] => {
  const scale = longSide / Math.max(source.width, source.height);
  const matrix = composeMatrices(
    createScaleMatrix(scale, scale),
    createTranslationMatrix(LEVEL_PADDING, LEVEL_PADDING),
  );
  const pixels = source.samplePixels(matrix, {
    width: Math.ceil(source.width * scale) + 2 * LEVEL_PADDING,
    height: Math.ceil(source.height * scale) + 2 * LEVEL_PADDING,
  });
  return findLinePairs(pixels)
    .slice(0, MAX_CANDIDATES_PER_LEVEL)
    .map(({ center, direction, length, spacing }) => ({
      center: transformPoint(invertMatrix(matrix), center),
      direction,
      length: length / scale,
      spacing: spacing / scale,
    }));
};

/** Passes each line pair's strip to `inspectStrip`, from coarse to fine, and returns its first result. */
export const searchStrips = async <Result>(
  source: PixelSource,
  inspectStrip: (strip: Strip) => Result | null | Promise<Result | null>,
): Promise<Result | null> => {
  for (const longSide of LEVEL_LONG_SIDES) {
    await yieldToEventLoop();
    for (const candidate of findCandidates(source, longSide)) {
      await yieldToEventLoop();
      const result = await inspectStrip(sampleStrip(source, candidate));
      if (result) return result;
    }
  }
  return null;
};

/** Returns the first line pair that has the MRZ's character grid. */
export const findMrz = (source: PixelSource): Promise<Mrz | null> =>
  searchStrips(source, readStrip);
