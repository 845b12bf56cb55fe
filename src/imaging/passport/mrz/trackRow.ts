import { getRange, getSum } from '../../statistics';
import { findGrid, findPeaks, type Grid, type Peak } from './characterGrid';
import { COLUMN_COUNT, LAST_COLUMN } from './mrzGeometry';
import { createPrintEvidence, type PrintEvidence } from './printEvidence';
import { measureRow, type Strip } from './strip';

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

/** Returns the starts with the most print in their 44 columns and the least in the margins. */
const findRowStarts = (
  grid: Grid,
  getPrintEvidence: PrintEvidence,
): RowStart[] => {
  const minColumn = FIRST_COLUMNS[0]! + Math.min(...MARGIN_COLUMNS);
  const evidence = getRange(minColumn, Math.max(...MARGIN_COLUMNS)).map(
    (column) => {
      const value = getPrintEvidence(column);
      return typeof value === 'number' ? value : 0;
    },
  );
  const sumEvidence = (columns: number[], firstColumn: number): number =>
    getSum(
      columns.map((column) => evidence[firstColumn + column - minColumn]!),
    );
  return FIRST_COLUMNS.map((column) => ({
    column,
    score:
      sumEvidence(ROW_COLUMNS, column) - sumEvidence(MARGIN_COLUMNS, column),
    middleX: grid.getCenter(column + LAST_COLUMN / 2).x,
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
