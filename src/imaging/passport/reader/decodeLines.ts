import { hasValidCheckDigits } from '@/helpers/mrz';
import type { MrzLines } from '@/types/mrz';

import { getSum } from '../statistics';
import type { CellPose } from './cell';
import { CLASSES, FILLER, NO_CHARACTER } from './networkOutputs';
import { getRawLines } from './rawText';
import type { Cell } from './recognize';
import { type ColumnSyntax, FORBIDDEN_WEIGHT, PASSPORT_SYNTAX } from './syntax';

export interface DecodedCharacter {
  character: string;
  pose: CellPose;
  /** The probability of all other classes over that of `character`. */
  errorOdds: number;
  /** The part of `errorOdds` that no check digit would reveal. */
  uncheckedOdds: number;
}

export interface Decoding {
  /** Null unless every character is certain and the check digits match. */
  lines: MrzLines | null;
  doubtful: DecodedCharacter[];
}

/** The limit of `errorOdds` for any character. */
const MAX_ERROR_ODDS = 0.7;

/** The limits of `uncheckedOdds` by row. The second holds the fields that the portal reads. */
const MAX_UNCHECKED_ODDS = [0.15, 0.03];

/** Two errors cancel in a check digit about one time in ten, so the row's total odds are limited too. */
const MAX_DOUBLE_ERROR_ODDS = 0.15;

/** The characters to mark when the check digits or the total odds fail. */
const SUSPECT_ODDS = 0.05;

/** Check digits cannot tell characters with the same residue apart, such as 6 and G. */
const RESIDUES = [...CLASSES].map((character) =>
  character === FILLER ? 0 : parseInt(character, 36) % 10,
);

const decodeCharacter = (
  { pose, probabilities }: Cell,
  { getPrior, isChecked }: ColumnSyntax,
  isBesideLetter: boolean,
): DecodedCharacter => {
  const weights = Array.from(
    probabilities,
    (probability, index) =>
      probability * getPrior(CLASSES[index]!, isBesideLetter),
  );
  const maxWeight = Math.max(...weights);
  const bestIndex = weights.indexOf(maxWeight);
  const sumOdds = (isIncluded: (index: number) => boolean): number =>
    getSum(weights.filter((_, index) => isIncluded(index))) / maxWeight - 1;
  const character = CLASSES[bestIndex]!;
  return {
    character:
      getPrior(character, isBesideLetter) > FORBIDDEN_WEIGHT
        ? character
        : NO_CHARACTER,
    pose,
    errorOdds: sumOdds(() => true),
    uncheckedOdds: sumOdds(
      (index) => !isChecked || RESIDUES[index] === RESIDUES[bestIndex],
    ),
  };
};

/** Returns the sum of the products of all pairs of `errorOdds`. */
const getDoubleErrorOdds = (characters: DecodedCharacter[]): number => {
  const odds = characters.map(({ errorOdds }) => errorOdds);
  return (getSum(odds) ** 2 - getSum(odds.map((value) => value ** 2))) / 2;
};

/** Takes the likeliest character of each cell. The check digits only accept or reject the result. */
export const decodeLines = (cells: Cell[][]): Decoding => {
  const rows = getRawLines(cells).map((rawLine, row) =>
    cells[row]!.map((cell, column) =>
      decodeCharacter(
        cell,
        PASSPORT_SYNTAX[row]![column]!,
        /[A-NP-Z]/.test(
          rawLine.charAt(column - 1) + rawLine.charAt(column + 1),
        ),
      ),
    ),
  );
  const doubtful = rows.flatMap((characters, row) =>
    characters.filter(
      ({ character, errorOdds, uncheckedOdds }) =>
        character === NO_CHARACTER ||
        errorOdds > MAX_ERROR_ODDS ||
        uncheckedOdds > MAX_UNCHECKED_ODDS[row]!,
    ),
  );
  if (doubtful.length > 0) return { lines: null, doubtful };

  const lines = rows.map((characters) =>
    characters.map(({ character }) => character).join(''),
  ) as MrzLines;
  const dataRow = rows[1]!;
  return getDoubleErrorOdds(dataRow) <= MAX_DOUBLE_ERROR_ODDS &&
    hasValidCheckDigits(lines)
    ? { lines, doubtful: [] }
    : {
        lines: null,
        doubtful: dataRow.filter(({ errorOdds }) => errorOdds > SUSPECT_ODDS),
      };
};
