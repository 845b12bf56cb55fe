import { createRange } from '@/helpers/math';
import type { Point } from '@/types/geometry';

import { transformPoint } from '../../matrix';
import { findMaxBy } from '../../statistics';
import type { Grid } from '../mrz/characterGrid';
import { COLUMN_COUNT } from '../mrz/mrzGeometry';
import { findRowPair } from '../mrz/rowPair';
import type { Strip } from '../mrz/strip';
import { trackRow } from '../mrz/trackRow';

export interface LocatedRows {
  /** Two rows of centers in source pixels, with x ascending: 44 columns and an extra one at each end. */
  centers: Point[][];
  /** False for a single row or fewer than 44 columns, which may also be other text. */
  isComplete: boolean;
}

const COLUMNS = createRange(COLUMN_COUNT);
const SAMPLED_COLUMNS = [-1, ...COLUMNS, COLUMN_COUNT];

/** Printed minus blank columns, with the margins: about 26 printed columns of 44. */
const MIN_START_SCORE = 10;

/** Returns 44 columns around two rows of evenly spaced print that are shorter or partly hidden. */
const findPartialGrids = (strip: Strip): Grid[] | null => {
  const upper = trackRow(strip, 0);
  const lower = trackRow(strip, 1);
  if (!upper || !lower) return null;
  const bestRow = findMaxBy([upper, lower], ({ starts }) => starts[0]!.score);
  const { column: bestColumn, score } = bestRow.starts[0]!;
  if (score < MIN_START_SCORE) return null;
  const startX = bestRow.grid.getCenter(bestColumn).x;
  return [upper, lower].map(({ grid }) => {
    const startColumn = -findMaxBy(
      COLUMNS,
      (column) => -Math.abs(grid.getCenter(-column).x - startX),
    );
    return { getCenter: (column) => grid.getCenter(startColumn + column) };
  });
};

/** Returns the two rows of characters in `strip`, or null when it has none. */
export const locateRows = (strip: Strip): LocatedRows | null => {
  const rows = findRowPair(strip);
  const grids = rows?.map(({ grid }) => grid) ?? findPartialGrids(strip);
  if (!grids) return null;
  const centers = grids.map((grid) =>
    SAMPLED_COLUMNS.map((column) =>
      transformPoint(strip.toSource, grid.getCenter(column)),
    ),
  );
  const isReversed = strip.toSource[0] < 0;
  return {
    centers: isReversed
      ? centers.reverse().map((row) => row.reverse())
      : centers,
    isComplete: rows?.every(({ characters }) => characters.length > 0) ?? false,
  };
};
