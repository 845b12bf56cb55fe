import { clampValue } from '@/helpers/math';

import { getMedian, getRange, getSum } from '../statistics';
import { findGrid, findPeaks, type Grid, type Peak } from './characterGrid';
import { COLUMN_COUNT, LAST_COLUMN } from './mrzGeometry';
import { interpolateProfile } from './profile';
import { isVisible, measureRow, type RowProfile, type Strip } from './strip';

/** From -1 for a blank column to 1 for a printed one; null when it is cut off or hidden by glare. */
type PrintEvidence = (column: number) => number | null;

/** A run of evenly spaced print whose two ends are not yet known. */
export interface TrackedRow {
  peaks: Peak[];
  grid: Grid;
  getPrintEvidence: PrintEvidence;
  /** The likeliest first. */
  starts: RowStart[];
}

/** A column of a tracked row at which its 44 characters may start. */
export interface RowStart {
  column: number;
  score: number;
  /** The middle of those 44 characters. */
  middleX: number;
}

/** Column 0 of a tracked row lies inside the MRZ, so the row starts at one of these. */
const FIRST_COLUMNS = getRange(-LAST_COLUMN, 0);

/** Enough alternatives to cover an end that glare hides. */
const MAX_START_COUNT = 12;

export const ROW_COLUMNS = getRange(0, LAST_COLUMN);

/** The page's unprinted margins, relative to the first column. */
export const MARGIN_COLUMNS = [-2, -1, COLUMN_COUNT, COLUMN_COUNT + 1];

/** Columns near enough to the seed to be typical of the row. */
const SEED_COLUMNS = getRange(-10, 10);

/** A filler has more than this fraction of the row's typical ink. */
const FULL_INK_RATIO = 0.6;

/** Glare is brighter than the rest of the row and nearly clipped, unlike the lit side of a shadow. */
const GLARE_RATIO = 1.1;
const MIN_GLARE_LEVEL = 230;

const createPrintEvidence = (
  strip: Strip,
  { ink, paper }: RowProfile,
  grid: Grid,
): PrintEvidence => {
  const readColumn = (values: Float32Array, column: number): number =>
    interpolateProfile(
      values,
      clampValue(grid(column).x - 0.5, 0, values.length - 2),
    );
  const getTypicalValue = (values: Float32Array): number =>
    getMedian(SEED_COLUMNS.map((column) => readColumn(values, column)));
  const fullInk = FULL_INK_RATIO * getTypicalValue(ink);
  const glareLevel = Math.max(
    MIN_GLARE_LEVEL,
    GLARE_RATIO * getTypicalValue(paper),
  );

  return (column) => {
    if (!isVisible(strip, grid(column))) return null;
    const evidence = 2 * Math.min(1, readColumn(ink, column) / fullInk) - 1;
    return evidence < 0 && readColumn(paper, column) > glareLevel
      ? null
      : evidence;
  };
};

/** Returns the starts with the most print in their 44 columns and the least in the margins. */
const findRowStarts = (
  grid: Grid,
  getPrintEvidence: PrintEvidence,
): RowStart[] => {
  const minColumn = FIRST_COLUMNS[0]! + Math.min(...MARGIN_COLUMNS);
  const evidence = getRange(minColumn, Math.max(...MARGIN_COLUMNS)).map(
    (column) => getPrintEvidence(column) ?? 0,
  );
  const sumEvidence = (columns: number[], firstColumn: number): number =>
    getSum(
      columns.map((column) => evidence[firstColumn + column - minColumn]!),
    );
  return FIRST_COLUMNS.map((column) => ({
    column,
    score:
      sumEvidence(ROW_COLUMNS, column) - sumEvidence(MARGIN_COLUMNS, column),
    middleX: grid(column + LAST_COLUMN / 2).x,
  }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_START_COUNT);
};

/** Returns null when row `rowIndex` of `strip` has no evenly spaced characters. */
export const trackRow = (strip: Strip, rowIndex: number): TrackedRow | null => {
  const profile = measureRow(strip, rowIndex);
  const peaks = findPeaks(profile);
  const grid = findGrid(peaks);
  if (!grid) return null;
  const getPrintEvidence = createPrintEvidence(strip, profile, grid);
  const starts = findRowStarts(grid, getPrintEvidence);
  return { peaks, grid, getPrintEvidence, starts };
};
