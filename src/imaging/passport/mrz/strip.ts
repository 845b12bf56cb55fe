import type { Matrix, Point } from '@/types/geometry';

import { invertMatrix } from '../../matrix';
import type { PixelBuffer } from '../../raster';
import { getPixelIndex, type PixelSource } from '../pixelSource';
import { type GrayImage, smoothValues, toGrayImage } from './grayImage';
import type { LinePair } from './linePairs';
import {
  COLUMN_PITCH_MM,
  ROW_LENGTH_RATIO,
  ROW_SPACING_MM,
} from './mrzGeometry';

/** A line pair resampled to a fixed scale, with its lines horizontal. */
export interface Strip extends GrayImage {
  toSource: Matrix;
  pixels: PixelBuffer;
}

/** One row of a strip, by x. */
export interface RowProfile {
  /** How much darker the row is than the paper above and below it, as a fraction. */
  ink: Float32Array;
  paper: Float32Array;
  centerY: Float32Array;
}

/** Strip pixels between the rows: the least that resolves single characters. */
export const STRIP_ROW_SPACING = 14;

export const NOMINAL_PITCH =
  (STRIP_ROW_SPACING * COLUMN_PITCH_MM) / ROW_SPACING_MM;

/** A tilt of 45° stretches one axis by this factor relative to the other. */
export const MAX_STRETCH = Math.SQRT2;

/** A character and the paper between two rows, as radii around their center pixels. */
const CHARACTER_RADIUS = 3;
const GAP_RADIUS = 1;
const GAP_DISTANCE = STRIP_ROW_SPACING / 2;

/** How far a row may stray from its nominal y, by a bent page or an inexact direction. */
const MAX_DRIFT = 5;

const FIRST_ROW_Y = MAX_DRIFT + GAP_DISTANCE + GAP_RADIUS;
const STRIP_HEIGHT = 2 * FIRST_ROW_Y + STRIP_ROW_SPACING + 1;

/** Samples far enough along `pair` to cover the MRZ, whichever part of it `pair` is. */
export const sampleStrip = (source: PixelSource, pair: LinePair): Strip => {
  const scale = pair.spacing / STRIP_ROW_SPACING;
  const maxRowLength = MAX_STRETCH * ROW_LENGTH_RATIO * STRIP_ROW_SPACING;
  const width = Math.round(
    2 * maxRowLength - Math.min(pair.length / scale, maxRowLength / 2),
  );
  const x = scale * pair.direction.x;
  const y = scale * pair.direction.y;
  // prettier-ignore
  const toSource: Matrix = [
    x, -y, pair.center.x - (x * width - y * STRIP_HEIGHT) / 2,
    y, x, pair.center.y - (y * width + x * STRIP_HEIGHT) / 2,
    0, 0, 1,
  ];
  const pixels = source.sample(invertMatrix(toSource), {
    width,
    height: STRIP_HEIGHT,
  });
  return { ...toGrayImage(pixels), toSource, pixels };
};

/** Returns whether the photo covers `point` of `strip`. */
export const isVisible = ({ pixels }: Strip, point: Point): boolean =>
  getPixelIndex(pixels, point.x, point.y) >= 0;

/** Follows row 0 or 1 through `strip`: at each x, the darkest character-high window near it. */
export const measureRow = (
  { data, width, height }: GrayImage,
  rowIndex: number,
): RowProfile => {
  const ink = new Float32Array(width);
  const paper = new Float32Array(width);
  const centerY = new Float32Array(width);
  const nominalY = FIRST_ROW_Y + rowIndex * STRIP_ROW_SPACING;
  const sums = new Float32Array(height + 1);
  const getWindowMean = (y: number, radius: number): number =>
    (sums[y + radius + 1]! - sums[y - radius]!) / (2 * radius + 1);

  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) {
      sums[y + 1] = sums[y]! + data[y * width + x]!;
    }
    let maxDepth = -Infinity;
    let bestY = nominalY;
    for (let y = nominalY - MAX_DRIFT; y <= nominalY + MAX_DRIFT; y++) {
      const flank = Math.min(
        getWindowMean(y - GAP_DISTANCE, GAP_RADIUS),
        getWindowMean(y + GAP_DISTANCE, GAP_RADIUS),
      );
      const depth = flank - getWindowMean(y, CHARACTER_RADIUS);
      if (depth <= maxDepth) continue;
      maxDepth = depth;
      paper[x] = flank;
      bestY = y;
    }
    // The darkest pixel, not the mean, so that the hollow of a `0` does not read as a gap.
    let darkest = paper[x]!;
    for (let y = bestY - CHARACTER_RADIUS; y <= bestY + CHARACTER_RADIUS; y++) {
      darkest = Math.min(darkest, data[y * width + x]!);
    }
    ink[x] = (paper[x]! - darkest) / (paper[x]! + 1);
    centerY[x] = bestY + 0.5;
  }
  // Two passes merge the strokes of a character into one peak.
  return { ink: smoothValues(smoothValues(ink)), paper, centerY };
};
