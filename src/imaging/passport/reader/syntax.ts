import {
  CLASSES,
  DIGITS,
  FILLER,
  LETTERS,
  NO_CHARACTER,
} from './networkOutputs';

/** Returns a character's prior weight in one column, from 0 to 1. `isBesideLetter` ignores O. */
type Prior = (character: string, isBesideLetter: boolean) => number;

export interface ColumnSyntax {
  /** The prior weights in the order of `CLASSES`, by the column's neighbors. */
  priors: { besideLetter: number[]; betweenDigits: number[] };
  /** Whether a check digit covers the column. */
  isChecked: boolean;
}

/** Not 0, so that a clearly printed character in the wrong field stays uncertain. */
export const FORBIDDEN_WEIGHT = 0.001;

/** Numbers are mostly digits. A letter is rarer between two digits, and O is the rarest letter. */
const LETTER_WEIGHTS = { besideLetter: 0.4, betweenDigits: 0.1 };
const LETTER_O_WEIGHTS = { besideLetter: 0.25, betweenDigits: 0.02 };

const createPrior =
  (alphabet: string): Prior =>
  (character) =>
    character === NO_CHARACTER || alphabet.includes(character)
      ? 1
      : FORBIDDEN_WEIGHT;

const getNumberPrior: Prior = (character, isBesideLetter) => {
  if (!LETTERS.includes(character)) return 1;
  const weights = character === 'O' ? LETTER_O_WEIGHTS : LETTER_WEIGHTS;
  return isBesideLetter ? weights.besideLetter : weights.betweenDigits;
};

const createField = (
  length: number,
  getPrior: Prior,
  isChecked: boolean,
): ColumnSyntax[] => {
  const priors = {
    besideLetter: [...CLASSES].map((character) => getPrior(character, true)),
    betweenDigits: [...CLASSES].map((character) => getPrior(character, false)),
  };
  return Array<ColumnSyntax>(length).fill({ priors, isChecked });
};

const getTextPrior = createPrior(LETTERS + FILLER);
const getDigitPrior = createPrior(DIGITS);
const getPaddedDigitPrior = createPrior(DIGITS + FILLER);

/** The columns of a TD3 MRZ (ICAO 9303, part 4), by row. */
export const PASSPORT_SYNTAX: ColumnSyntax[][] = [
  [
    ...createField(1, createPrior('P'), false),
    ...createField(43, getTextPrior, false), // type, issuing state, name
  ],
  [
    ...createField(9, getNumberPrior, true), // document number
    ...createField(1, getDigitPrior, true),
    ...createField(3, getTextPrior, false), // nationality
    ...createField(6, getPaddedDigitPrior, true), // birth date
    ...createField(1, getDigitPrior, true),
    ...createField(1, createPrior(`MFX${FILLER}`), false), // sex
    ...createField(7, getDigitPrior, true), // expiry date and its check digit
    ...createField(14, getNumberPrior, true), // optional data
    ...createField(1, getPaddedDigitPrior, true),
    ...createField(1, getDigitPrior, true),
  ],
];
