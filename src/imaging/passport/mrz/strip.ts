import type { Matrix, Point, Size } from '@/types/geometry';

import { invertMatrix, transformPoint } from '../../matrix';
import type { PixelBuffer } from '../../raster';
import { isInBounds, type PixelSource } from '../pixelSource';
import { type GrayImage, toGrayImage, WHITE } from './grayImage';
import type { LinePair } from './linePairs';
import {
  COLUMN_PITCH_MM,
  ROW_LENGTH_RATIO,
  ROW_SPACING_MM,
} from './mrzGeometry';
import { smoothProfile } from './profile';

/** A line pair resampled to a fixed scale, with its lines horizontal. */
export interface Strip extends GrayImage {
  pixels: PixelBuffer;
  toSource: Matrix;
  sourceSize: Size;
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

/** In strip pixels from a row's center: the character, then the paper between two rows. */
const CHARACTER_RADIUS = 3;
const GAP_START = STRIP_ROW_SPACING / 2 - 1;
const GAP_END = STRIP_ROW_SPACING / 2 + 1;
const CHARACTER_HEIGHT = 2 * CHARACTER_RADIUS + 1;
const GAP_HEIGHT = GAP_END - GAP_START + 1;

/** How far a row may deviate from its nominal y, by a bent page or an inexact direction. */
const MAX_DRIFT = 5;

const FIRST_ROW_Y = MAX_DRIFT + GAP_END;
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
  const pixels = source.samplePixels(invertMatrix(toSource), {
    width,
    height: STRIP_HEIGHT,
  });
  return { ...toGrayImage(pixels), pixels, toSource, sourceSize: source };
};

/** Returns whether the photo covers `point` of `strip`. */
export const isVisible = (strip: Strip, point: Point): boolean =>
  isInBounds(transformPoint(strip.toSource, point), strip.sourceSize);

/** Follows row 0 or 1 through `strip`: at each x, the darkest character-high window near it. */
export const measureRow = (
  { data, width, height }: GrayImage,
  rowIndex: number,
): RowProfile => {
  const ink = new Float32Array(width);
  const paper = new Float32Array(width);
  const centerY = new Float32Array(width);
  const nominalY = FIRST_ROW_Y + rowIndex * STRIP_ROW_SPACING;
  const top = nominalY - FIRST_ROW_Y;
  // sums[y] is the column's total from `top` down to the pixel above y.
  const sums = new Int32Array(height + 1);

  for (let x = 0; x < width; x++) {
    for (let y = top, sum = 0; y <= nominalY + FIRST_ROW_Y; y++) {
      sum += data[y * width + x]!;
      sums[y + 1] = sum;
    }
    let maxDepth = -Infinity;
    let bestY = nominalY;
    let bestGapSum = 0;
    for (let y = nominalY - MAX_DRIFT; y <= nominalY + MAX_DRIFT; y++) {
      const upperGapSum = sums[y - GAP_START + 1]! - sums[y - GAP_END]!;
      const lowerGapSum = sums[y + GAP_END + 1]! - sums[y + GAP_START]!;
      const gapSum = upperGapSum < lowerGapSum ? upperGapSum : lowerGapSum;
      const characterSum =
        sums[y + CHARACTER_RADIUS + 1]! - sums[y - CHARACTER_RADIUS]!;
      const depth = gapSum * CHARACTER_HEIGHT - characterSum * GAP_HEIGHT;
      if (depth <= maxDepth) continue;
      maxDepth = depth;
      bestY = y;
      bestGapSum = gapSum;
    }
    // The darkest pixel, not the mean, so that the hollow of a `0` is not measured as a gap.
    let minLevel = WHITE;
    for (let y = bestY - CHARACTER_RADIUS; y <= bestY + CHARACTER_RADIUS; y++) {
      const value = data[y * width + x]!;
      if (value < minLevel) minLevel = value;
    }
    paper[x] = bestGapSum / GAP_HEIGHT;
    ink[x] = Math.max(0, paper[x]! - minLevel) / (paper[x]! + 1);
    centerY[x] = bestY + 0.5;
  }
  // Two passes merge the strokes of a character into one peak.
  return { ink: smoothProfile(smoothProfile(ink)), paper, centerY };
};
