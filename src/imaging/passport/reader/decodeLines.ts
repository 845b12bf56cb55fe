import { hasValidCheckDigits } from '@/helpers/mrz';
import type { MrzLines } from '@/types/mrz';

import { getSum } from '../../statistics';
import type { CellPose } from './cell';
import type { Cell } from './classify';
import { CLASSES, FILLER, NO_CHARACTER } from './networkOutputs';
import { getRawLines } from './rawText';
import { type ColumnSyntax, FORBIDDEN_WEIGHT, PASSPORT_SYNTAX } from './syntax';

export interface DecodedCharacter {
  character: string;
  pose: CellPose;
  /** The probability of all other classes over that of `character`. */
  errorOdds: number;
  /** The same for the classes that no check digit would detect. */
  uncheckedOdds: number;
}

export interface Decoding {
  /** Null unless every character is certain and the check digits match. */
  lines: MrzLines | null;
  uncertainCharacters: DecodedCharacter[];
}

/** The limit of `errorOdds` for any character. */
const MAX_ERROR_ODDS = 0.7;

/** The limits of `uncheckedOdds` by row. The second holds the fields that the portal reads. */
const MAX_UNCHECKED_ODDS = [0.15, 0.03];

/** Two errors cancel in a check digit about one time in ten, such as two O read as 0. */
const MAX_DOUBLE_ERROR_ODDS = 0.08;

/** When the check digits or the total odds fail, characters above these `errorOdds` are marked. */
const MIN_MARKED_ODDS = 0.05;

/** No name has this many fillers in a row; Germany's code and a missing surname make four. */
const LETTER_IN_PADDING_PATTERN = /<{5}[A-Z]$/;

/** Check digits cannot distinguish characters with the same residue, such as 6 and G. */
const RESIDUES = [...CLASSES].map((character) =>
  character === FILLER ? 0 : parseInt(character, 36) % 10,
);

const applyPriors = (probabilities: Float32Array, priors: number[]): number[] =>
  priors.map((prior, index) => prior * probabilities[index]!);

const decodeCharacter = (
  { pose, probabilities }: Cell,
  { priors, isChecked }: ColumnSyntax,
  isBesideLetter: boolean,
): DecodedCharacter => {
  const cellPriors = isBesideLetter
    ? priors.besideLetter
    : priors.betweenDigits;
  const weights = applyPriors(probabilities, cellPriors);
  const bestIndex = weights.indexOf(Math.max(...weights));
  const character = CLASSES[bestIndex]!;
  // The neighbors must not determine a choice that no check digit verifies, such as 6 against G.
  const neutralWeights = applyPriors(probabilities, priors.besideLetter);
  const uncheckedWeights = neutralWeights.filter(
    (_, index) => !isChecked || RESIDUES[index] === RESIDUES[bestIndex],
  );
  const isAllowed = cellPriors[bestIndex]! > FORBIDDEN_WEIGHT;
  return {
    character: isAllowed ? character : NO_CHARACTER,
    pose,
    errorOdds: getSum(weights) / weights[bestIndex]! - 1,
    uncheckedOdds: getSum(uncheckedWeights) / neutralWeights[bestIndex]! - 1,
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
  const lines = rows.map((characters) =>
    characters.map(({ character }) => character).join(''),
  ) as MrzLines;
  const uncertainCharacters = rows.flatMap((characters, row) =>
    characters.filter(
      ({ character, errorOdds, uncheckedOdds }, column) =>
        character === NO_CHARACTER ||
        errorOdds > MAX_ERROR_ODDS ||
        uncheckedOdds > MAX_UNCHECKED_ODDS[row]! ||
        (row === 0 &&
          LETTER_IN_PADDING_PATTERN.test(lines[0].slice(0, column + 1))),
    ),
  );
  if (uncertainCharacters.length > 0)
    return { lines: null, uncertainCharacters };

  const dataRow = rows[1]!;
  return getDoubleErrorOdds(dataRow) <= MAX_DOUBLE_ERROR_ODDS &&
    hasValidCheckDigits(lines)
    ? { lines, uncertainCharacters: [] }
    : {
        lines: null,
        uncertainCharacters: dataRow.filter(
          ({ errorOdds }) => errorOdds > MIN_MARKED_ODDS,
        ),
      };
};
