import type { Point } from '@/types/geometry';

import type { PixelBuffer } from '../../raster';
import { getRange } from '../../statistics';
import { getPixelIndex } from '../pixelSource';
import { type GrayImage, smoothImage, toGrayImage } from './grayImage';
import { ROW_LENGTH_RATIO } from './mrzGeometry';
import { interpolateProfile } from './profile';
import { findRidges, MIN_RIDGE_CONTRAST } from './ridges';
import { findSegments, type Segment } from './segments';

/** Two parallel dark lines that may be part of the MRZ. The segment runs midway between them. */
export interface LinePair extends Segment {
  spacing: number;
}

interface ScoredPair extends LinePair {
  score: number;
}

/** In pixels. At these spacings the characters of a row merge into a line while the rows stay apart. */
const MIN_SPACING = 3.5;
const MAX_SPACING = 7.5;

const SPACING_STEP = 0.5;

/** The second line may lie on either side of the first. */
const SIGNED_SPACINGS = getRange(
  MIN_SPACING,
  MAX_SPACING,
  SPACING_STEP,
).flatMap((spacing) => [spacing, -spacing]);

/** In pixels. Glare can break a row into pieces; the minimum is about a quarter of a row. */
const MIN_SEGMENT_LENGTH = 22;
const MAX_SEGMENT_LENGTH = ROW_LENGTH_RATIO * MAX_SPACING;

/** Only this many of the longest segments are examined, which bounds the time on textured photos. */
const MAX_SEGMENT_COUNT = 60;

/** A whole, isolated pair scores 1. This is a quarter of one, or half of one inside a paragraph. */
const MIN_SCORE = 0.25;

/** Ranks a pair with one line off the image like half of a complete pair. */
const CUT_OFF_SCORE = 0.5;

/** From one row to the paper beyond the other, in row spacings. */
const OUTER_FLANK_RATIO = 1.5;

/** In pixels. Reaches the paper beyond a third line, one spacing past `OUTER_FLANK_RATIO`. */
const PROFILE_RADIUS = Math.ceil((OUTER_FLANK_RATIO + 1) * MAX_SPACING);

/** Twelve cross sections, as fractions of a segment's length from its center. They omit its inexact ends. */
const PROFILE_POSITIONS = getRange(-0.44, 0.44, 0.08);

/** Returns the summed gray value at each whole-pixel offset across `segment`. */
const measureCrossProfile = (
  { data, width, height }: GrayImage,
  { center, direction, length }: Segment,
): Float32Array => {
  const profile = new Float32Array(2 * PROFILE_RADIUS + 1);
  for (const position of PROFILE_POSITIONS) {
    const startX = center.x + position * length * direction.x;
    const startY = center.y + position * length * direction.y;
    for (let offset = -PROFILE_RADIUS; offset <= PROFILE_RADIUS; offset++) {
      const x = Math.floor(startX - offset * direction.y);
      const y = Math.floor(startY + offset * direction.x);
      const isInBounds = x >= 0 && y >= 0 && x < width && y < height;
      // The first pixel is padding, so it represents every pixel outside the image.
      profile[offset + PROFILE_RADIUS]! +=
        data[isInBounds ? y * width + x : 0]!;
    }
  }
  return profile;
};

/** Returns how much darker a line at `offset` is than the paper on both sides, as a fraction. */
const getLineContrast = (
  profile: Float32Array,
  offset: number,
  spacing: number,
): number => {
  const index = PROFILE_RADIUS + offset;
  const paperLevel = Math.min(
    interpolateProfile(profile, index - spacing / 2),
    interpolateProfile(profile, index + spacing / 2),
  );
  return (
    Math.max(0, paperLevel - interpolateProfile(profile, index)) /
    (paperLevel + 1)
  );
};

const getOffsetCenter = (
  { center, direction }: Segment,
  offset: number,
): Point => ({
  x: center.x - offset * direction.y,
  y: center.y + offset * direction.x,
});

const createPair = (segment: Segment, lineOffset: number): LinePair => ({
  ...segment,
  center: getOffsetCenter(segment, lineOffset / 2),
  spacing: Math.abs(lineOffset),
});

/** Searches for a second line beside `segment`. A long pair with no third line scores highest. */
const findParallelLine = (image: GrayImage, segment: Segment): ScoredPair[] => {
  const profile = measureCrossProfile(image, segment);
  const contrasts = SIGNED_SPACINGS.map((spacing) =>
    Math.min(
      getLineContrast(profile, 0, spacing),
      getLineContrast(profile, spacing, spacing),
    ),
  );
  const contrast = Math.max(...contrasts);
  if (contrast < MIN_RIDGE_CONTRAST) return [];

  const spacing = SIGNED_SPACINGS[contrasts.indexOf(contrast)]!;
  const outerContrast =
    getLineContrast(profile, -spacing, spacing) +
    getLineContrast(profile, 2 * spacing, spacing);
  const lengthRatio = segment.length / Math.abs(spacing) / ROW_LENGTH_RATIO;
  const isolation = contrast / (contrast + outerContrast);
  const score = Math.min(lengthRatio, 1 / lengthRatio) * isolation;
  return [{ ...createPair(segment, spacing), score }];
};

/** Pairs `segment`, taken as a whole row, with a second row that would lie beyond the image's border. */
const findCutOffLine = (
  pixels: PixelBuffer,
  segment: Segment,
): ScoredPair[] => {
  const spacing = segment.length / ROW_LENGTH_RATIO;
  if (spacing < MIN_SPACING) return [];
  return [spacing, -spacing]
    .filter((offset) => {
      const { x, y } = getOffsetCenter(segment, offset * OUTER_FLANK_RATIO);
      return getPixelIndex(pixels, x, y) < 0;
    })
    .map((offset) => ({
      ...createPair(segment, offset),
      score: CUT_OFF_SCORE,
    }));
};

/** Each line of a pair yields the pair once, with its center on the same midline. */
const isSamePair = (first: LinePair, second: LinePair): boolean => {
  const x = second.center.x - first.center.x;
  const y = second.center.y - first.center.y;
  const parallelOffset = x * first.direction.x + y * first.direction.y;
  const perpendicularOffset = y * first.direction.x - x * first.direction.y;
  return (
    Math.abs(parallelOffset) < first.length / 2 &&
    Math.abs(perpendicularOffset) < first.spacing / 4
  );
};

/** Returns the distinct line pairs of `pixels`, the most MRZ-like first. */
export const findLinePairs = (pixels: PixelBuffer): LinePair[] => {
  const smoothed = smoothImage(toGrayImage(pixels));
  return findSegments(findRidges(smoothed), MIN_SEGMENT_LENGTH)
    .filter(({ length }) => length <= MAX_SEGMENT_LENGTH)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SEGMENT_COUNT)
    .flatMap((segment) => [
      ...findParallelLine(smoothed, segment),
      ...findCutOffLine(pixels, segment),
    ])
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score)
    .filter(
      (pair, index, pairs) =>
        !pairs
          .slice(0, index)
          .some((higherRanked) => isSamePair(higherRanked, pair)),
    );
};
