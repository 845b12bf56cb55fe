import { findMaxBy } from '../../statistics';
import { COLUMN_COUNT } from '../mrz/mrzGeometry';
import type { Cell } from './classify';
import { CLASSES, FILLER, NO_CHARACTER } from './networkOutputs';

const UNKNOWN_CHARACTER = '?';
const MIN_PROBABILITY = 0.6;

/** Most of one row. Proportional text rarely aligns with as many cells. */
const MIN_MRZ_CHARACTER_COUNT = 32;
const MIN_MRZ_FILLER_COUNT = 3;

/** The birth date, the sex and the expiry date, with their check digits. */
const DATES_PATTERN = '[0-9O?]{7}[MFX<][0-9O?]{7}';

/** Two adjacent rows of the other documents of ICAO 9303. */
const OTHER_DOCUMENT_PATTERNS = [
  new RegExp(`^[ACIV].*\n.{13}${DATES_PATTERN}`), // visa or TD2 card
  new RegExp(`^[ACI].*\n${DATES_PATTERN}.{15}$`), // TD1 card, rows 1 and 2
  new RegExp(`^${DATES_PATTERN}.{15}\n`), // TD1 card, rows 2 and 3
  /^IDFRA/, // French card before 2021
];

/** Returns the likeliest class of each cell, regardless of any format, or `?` where none is likely. */
export const getRawLines = (cells: Cell[][]): string[] =>
  cells.map((row) =>
    row
      .map(
        ({ probabilities }) =>
          CLASSES[
            probabilities.findIndex((value) => value > MIN_PROBABILITY)
          ] ?? UNKNOWN_CHARACTER,
      )
      .join(''),
  );

export const countCharacters = (rawLines: string[]): number =>
  rawLines.join('').replace(/[ ?]/g, '').length;

/** Drops the two extra columns. The locator can be one column off when the page's edge looks like print. */
export const selectPrintedColumns = (cells: Cell[][]): Cell[][] => {
  const rawLines = getRawLines(cells);
  const bestStart = findMaxBy([1, 0, 2], (start) =>
    countCharacters(
      rawLines.map((line) => line.slice(start, start + COLUMN_COUNT)),
    ),
  );
  return cells.map((row) => row.slice(bestStart, bestStart + COLUMN_COUNT));
};

export const isMrzText = (rawLines: string[]): boolean =>
  countCharacters(rawLines) >= MIN_MRZ_CHARACTER_COUNT &&
  rawLines.join('').split(FILLER).length > MIN_MRZ_FILLER_COUNT;

/** Keeps the longest run of columns with a character in either row. */
const trimColumns = (rawLines: string[]): string[] => {
  const mask = rawLines[0]!.replace(/[ ?]/g, (_, column: number) =>
    /[ ?]/.test(rawLines[1]![column]!) ? NO_CHARACTER : UNKNOWN_CHARACTER,
  );
  const run = findMaxBy(mask.split(NO_CHARACTER), ({ length }) => length);
  const start = mask.indexOf(run);
  return rawLines.map((line) => line.slice(start, start + run.length));
};

/** Returns whether `rawLines` belong to a visa or an identity card. */
export const isOtherDocument = (rawLines: string[]): boolean => {
  const text = trimColumns(rawLines).join('\n');
  return OTHER_DOCUMENT_PATTERNS.some((pattern) => pattern.test(text));
};
