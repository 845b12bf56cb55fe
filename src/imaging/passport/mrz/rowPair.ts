import { findBest } from '../statistics';
import { getPitch, type Grid } from './characterGrid';
import { COLUMN_PITCH_MM, LAST_COLUMN, ROW_SPACING_MM } from './mrzGeometry';
import {
  findRowStarts,
  MIN_KNOWN_COLUMN_COUNT,
  type MrzRow,
  ROW_COLUMNS,
  type RowStart,
  type TrackedRow,
  trackRow,
  verifyRow,
} from './mrzRow';
import {
  isVisible,
  NOMINAL_PITCH,
  type Strip,
  STRIP_ROW_SPACING,
} from './strip';

export type RowPair = [upper: MrzRow, lower: MrzRow];

/** The most that perspective shifts one row's end against the other's: a shear of 30°. */
const MAX_ROW_SHIFT = STRIP_ROW_SPACING * Math.tan(Math.PI / 6);

/** Chooses both rows' starts together, so that one row settles an end that glare hides in the other. */
const findAlignedStarts = (
  upper: TrackedRow,
  lower: TrackedRow,
): [RowStart, RowStart] => {
  const scoreStarts = ([first, second]: [RowStart, RowStart]): number =>
    first.score +
    second.score -
    ((first.middleX - second.middleX) / NOMINAL_PITCH) ** 2;
  const lowerStarts = findRowStarts(lower);
  return findBest(
    findRowStarts(upper).flatMap((first) =>
      lowerStarts.map((second): [RowStart, RowStart] => [first, second]),
    ),
    scoreStarts,
  );
};

const verifyBothRows = (
  upperTrack: TrackedRow,
  lowerTrack: TrackedRow,
): RowPair | null => {
  const [upperStart, lowerStart] = findAlignedStarts(upperTrack, lowerTrack);
  const upper = verifyRow(upperTrack, upperStart.column);
  const lower = verifyRow(lowerTrack, lowerStart.column);
  if (!upper || !lower) return null;
  const areAligned = [0, LAST_COLUMN].every(
    (column) =>
      Math.abs(upper.grid(column).x - lower.grid(column).x) <= MAX_ROW_SHIFT,
  );
  return areAligned ? [upper, lower] : null;
};

/** Accepts one row when the photo's border cuts off the other, which lies `rowOffset` rows below it. */
const verifyLoneRow = (
  strip: Strip,
  track: TrackedRow,
  rowOffset: 1 | -1,
): RowPair | null => {
  const start = findBest(findRowStarts(track), ({ score }) => score);
  const row = verifyRow(track, start.column);
  if (!row) return null;
  const grid: Grid = (column) => {
    const { x, y } = row.grid(column);
    const spacing =
      (getPitch(row.grid, column) * ROW_SPACING_MM) / COLUMN_PITCH_MM;
    return { x, y: y + rowOffset * spacing };
  };
  const visibleCount = ROW_COLUMNS.filter((column) =>
    isVisible(strip, grid(column)),
  ).length;
  if (visibleCount >= MIN_KNOWN_COLUMN_COUNT) return null;
  const hiddenRow = { grid, characters: [] };
  return rowOffset > 0 ? [row, hiddenRow] : [hiddenRow, row];
};

/** Returns the two MRZ rows of `strip`, or null when its lines are something else. */
export const findRowPair = (strip: Strip): RowPair | null => {
  const upper = trackRow(strip, 0);
  const lower = trackRow(strip, 1);
  return (
    (upper && lower && verifyBothRows(upper, lower)) ??
    (upper && verifyLoneRow(strip, upper, 1)) ??
    (lower && verifyLoneRow(strip, lower, -1))
  );
};
