import { getMean, getMedian } from '../../statistics';
import {
  type Character,
  fitGrid,
  type Grid,
  matchCharacters,
} from './characterGrid';
import { COLUMN_COUNT } from './mrzGeometry';
import type { Evidence } from './printEvidence';
import { MARGIN_COLUMNS, ROW_COLUMNS, type TrackedRow } from './trackRow';

/** A verified row of 44 characters, with columns from 0. */
export interface MrzRow {
  grid: Grid;
  characters: Character[];
}

/** At least half of a row must be inside the photo and free of glare. */
export const MIN_KNOWN_COLUMN_COUNT = COLUMN_COUNT / 2;

/** Rejects the rows of 30 and 36 characters on identity cards, and text with spaces. */
const MIN_PRINTED_FRACTION = 0.88;

/** Proportional text matches an even grid by chance in about half of its columns. */
const MIN_ALIGNED_FRACTION = 0.7;

/** Characters have gaps between them. A solid line's periodic aliasing is shallower than this. */
const MIN_MEDIAN_SHARPNESS = 0.07;

/** Rejects a row that continues at both ends, but allows the page's edge to read as print. */
const MAX_MARGIN_EVIDENCE = 0.5;

/** A thumb is about 20 mm wide. */
const MAX_COVERED_COLUMN_COUNT = 10;

/** Less evidence than this is blank paper rather than faint print. */
const MIN_FAINT_EVIDENCE = -0.5;

/** Drops the hidden columns and counts those that are not paper as blank. */
const toNumbers = (evidence: Evidence[]): number[] =>
  evidence
    .filter((value) => value !== 'hidden')
    .map((value) => (value === 'notPaper' ? -1 : value));

/**
 * Also drops the covered columns. Print is adjacent to a covering thumb, whereas the shorter row of an
 * identity card has a margin of blank paper before the background.
 */
const getKnownEvidence = (evidence: Evidence[]): number[] => {
  const numbers = evidence.filter((value) => typeof value === 'number');
  const coveredCount = evidence.filter((value) => value === 'notPaper').length;
  const isCovered =
    coveredCount <= MAX_COVERED_COLUMN_COUNT &&
    numbers.every((value) => value > MIN_FAINT_EVIDENCE);
  return isCovered ? numbers : toNumbers(evidence);
};

/** Returns the 44 columns from `firstColumn` if they are printed, evenly spaced and between margins. */
export const verifyRow = (
  row: TrackedRow,
  firstColumn: number,
): MrzRow | null => {
  const getEvidence = (columns: number[]): Evidence[] =>
    columns.map((column) => row.getPrintEvidence(firstColumn + column));
  const evidence = getKnownEvidence(getEvidence(ROW_COLUMNS));
  const printedCount = evidence.filter((value) => value > 0).length;
  const characters = matchCharacters(
    row.peaks,
    { getCenter: (column) => row.grid.getCenter(firstColumn + column) },
    ROW_COLUMNS,
  );
  const isMrzRow =
    evidence.length >= MIN_KNOWN_COLUMN_COUNT &&
    printedCount >= MIN_PRINTED_FRACTION * evidence.length &&
    characters.length >= MIN_ALIGNED_FRACTION * evidence.length &&
    getMean(toNumbers(getEvidence(MARGIN_COLUMNS))) < MAX_MARGIN_EVIDENCE &&
    getMedian(characters.map(({ sharpness }) => sharpness)) >=
      MIN_MEDIAN_SHARPNESS;
  return isMrzRow ? { grid: fitGrid(characters), characters } : null;
};
