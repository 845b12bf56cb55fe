import { clampValue } from '@/helpers/math';

import {
  type Color,
  getColor,
  getColorDifference,
  getMedianColor,
} from '../../checks/pixelColor';
import { getMedian, getRange } from '../../statistics';
import type { Grid } from './characterGrid';
import { interpolateProfile } from './profile';
import {
  isVisible,
  type RowProfile,
  type Strip,
  STRIP_ROW_SPACING,
} from './strip';

/**
 * From -1 for a column of blank paper to 1 for a printed one. A `hidden` column is off the photo
 * or under glare. A `notPaper` column shows another object or the background.
 */
export type Evidence = number | 'hidden' | 'notPaper';

export type PrintEvidence = (column: number) => Evidence;

/** Columns near enough to the grid's seed to be typical of the row. */
const SEED_COLUMNS = getRange(-10, 10);

/** A filler has more than this fraction of the row's typical ink. */
const FULL_INK_RATIO = 0.6;

/** Glare is brighter than the rest of the row and nearly clipped, unlike the lit side of a shadow. */
const GLARE_RATIO = 1.1;
const MIN_GLARE_LEVEL = 230;

/** In any channel, as a fraction of the paper's level. Tints and uneven light differ by less. */
const MAX_PAPER_DIFFERENCE = 0.2;

export const createPrintEvidence = (
  strip: Strip,
  { ink, paper }: RowProfile,
  grid: Grid,
): PrintEvidence => {
  const readProfile = (values: Float32Array, column: number): number =>
    interpolateProfile(
      values,
      clampValue(grid.getCenter(column).x - 0.5, 0, values.length - 2),
    );
  const readColor = (column: number, offsetY: number): Color => {
    const { x, y } = grid.getCenter(column);
    const pixelX = Math.floor(clampValue(x, 0, strip.width - 1));
    const pixelY = Math.floor(clampValue(y + offsetY, 0, strip.height - 1));
    return getColor(strip.pixels, pixelY * strip.width + pixelX);
  };
  const getTypicalValue = (values: Float32Array): number =>
    getMedian(SEED_COLUMNS.map((column) => readProfile(values, column)));
  const fullInk = FULL_INK_RATIO * getTypicalValue(ink);
  const paperLevel = getTypicalValue(paper);
  const glareLevel = Math.max(MIN_GLARE_LEVEL, GLARE_RATIO * paperLevel);

  const paperColor = getMedianColor(
    SEED_COLUMNS.map((column) => readColor(column, -STRIP_ROW_SPACING / 2)),
  );

  return (column) => {
    if (!isVisible(strip, grid.getCenter(column))) return 'hidden';
    const evidence = 2 * Math.min(1, readProfile(ink, column) / fullInk) - 1;
    if (evidence >= 0) return evidence;
    if (readProfile(paper, column) > glareLevel) return 'hidden';
    const difference = getColorDifference(readColor(column, 0), paperColor);
    return difference > MAX_PAPER_DIFFERENCE * paperLevel
      ? 'notPaper'
      : evidence;
  };
};
