import { findMaxBy } from '../../statistics';
import { getPitch, type Grid } from './characterGrid';
import {
  CHARACTER_HEIGHT_MM,
  COLUMN_PITCH_MM,
  LAST_COLUMN,
  ROW_SPACING_MM,
} from './mrzGeometry';
import {
  isVisible,
  NOMINAL_PITCH,
  type Strip,
  STRIP_ROW_SPACING,
} from './strip';
import {
  ROW_COLUMNS,
  type RowStart,
  type TrackedRow,
  trackRow,
} from './trackRow';
import { MIN_KNOWN_COLUMN_COUNT, type MrzRow, verifyRow } from './verifyRow';

export type RowPair = [upper: MrzRow, lower: MrzRow];

/** The most that perspective shifts one row's end against the other's: a shear of 30°. */
const MAX_ROW_SHIFT = STRIP_ROW_SPACING * Math.tan(Math.PI / 6);

/** From one row's center to the far side of the other's characters, in row spacings. */
const FAR_SIDE_OFFSET = 1 + CHARACTER_HEIGHT_MM / 2 / ROW_SPACING_MM;

/** Chooses both rows' starts together, so that one row determines an end that glare hides in the other. */
const findAlignedStarts = (
  upper: TrackedRow,
  lower: TrackedRow,
): [RowStart, RowStart] => {
  const scoreStarts = ([first, second]: [RowStart, RowStart]): number =>
    first.score +
    second.score -
    ((first.middleX - second.middleX) / NOMINAL_PITCH) ** 2;
  return findMaxBy(
    upper.starts.flatMap((first) =>
      lower.starts.map((second): [RowStart, RowStart] => [first, second]),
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
      Math.abs(
        upper.grid.getCenter(column).x - lower.grid.getCenter(column).x,
      ) <= MAX_ROW_SHIFT,
  );
  return areAligned ? [upper, lower] : null;
};

/** Returns the grid of the row that lies `rowOffset` rows below `grid`. */
const shiftGrid = (grid: Grid, rowOffset: number): Grid => ({
  getCenter: (column) => {
    const { x, y } = grid.getCenter(column);
    const spacing = (getPitch(grid, column) * ROW_SPACING_MM) / COLUMN_PITCH_MM;
    return { x, y: y + rowOffset * spacing };
  },
});

/** Accepts one row when the photo's border cuts off the other, which lies `rowOffset` rows below it. */
const verifySingleRow = (
  strip: Strip,
  track: TrackedRow,
  rowOffset: 1 | -1,
): RowPair | null => {
  const farSideGrid = shiftGrid(track.grid, rowOffset * FAR_SIDE_OFFSET);
  const firstColumn = track.starts[0]!.column;
  const visibleCount = ROW_COLUMNS.filter((column) =>
    isVisible(strip, farSideGrid.getCenter(firstColumn + column)),
  ).length;
  if (visibleCount >= MIN_KNOWN_COLUMN_COUNT) return null;

  const row = verifyRow(track, firstColumn);
  if (!row) return null;
  const hiddenRow = { grid: shiftGrid(row.grid, rowOffset), characters: [] };
  return rowOffset > 0 ? [row, hiddenRow] : [hiddenRow, row];
};

/** Returns the two MRZ rows of `strip`, or null when its lines are not an MRZ. */
export const findRowPair = (strip: Strip): RowPair | null => {
  const upper = trackRow(strip, 0);
  const lower = trackRow(strip, 1);
  // A single row is tested first, since half of a cut row would be fitted too far inside the photo.
  return (
    (upper && verifySingleRow(strip, upper, 1)) ??
    (lower && verifySingleRow(strip, lower, -1)) ??
    (upper && lower && verifyBothRows(upper, lower))
  );
};
