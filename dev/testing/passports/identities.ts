import { states } from 'mrz';

import { DIGITS, LETTERS } from '@/imaging/passport/reader/networkOutputs';
import type { MrzLines } from '@/types/mrz';

import type { Random } from './random';

/** The fields as the MRZ prints them: `<` for a space, dates as `yyMMdd`. */
export interface MrzFields {
  documentCode: string;
  state: string;
  name: string;
  documentNumber: string;
  birthDate: string;
  sex: string;
  expiryDate: string;
  optionalData: string;
}

const CHECK_WEIGHTS = [7, 3, 1];

/** The holder in dev/samples/passport-page.jpg and passport-booklet.jpg. */
const SAMPLE_FIELDS: MrzFields = {
  documentCode: 'P',
  state: 'UTO',
  name: 'SAMPLE<<ALEX',
  documentNumber: 'X0000000',
  birthDate: '900101',
  sex: 'F',
  expiryDate: '350101',
  optionalData: '',
};

const padField = (text: string, length: number): string =>
  text.padEnd(length, '<').slice(0, length);

/** Independent of the `mrz` package, which the reader verifies with. */
const getCheckDigit = (text: string): number =>
  [...text.replace(/</g, '0')].reduce(
    (sum, character, index) =>
      sum + parseInt(character, 36) * CHECK_WEIGHTS[index % 3]!,
    0,
  ) % 10;

const appendCheckDigit = (text: string): string => text + getCheckDigit(text);

/** Returns the sample holder's MRZ with `overrides` and valid check digits. */
export const createMrz = (overrides: Partial<MrzFields> = {}): MrzLines => {
  const fields = { ...SAMPLE_FIELDS, ...overrides };
  const state = padField(fields.state, 3);
  const numberField = appendCheckDigit(padField(fields.documentNumber, 9));
  const birthField = appendCheckDigit(fields.birthDate);
  const trailingFields =
    appendCheckDigit(fields.expiryDate) +
    appendCheckDigit(padField(fields.optionalData, 14));
  return [
    padField(padField(fields.documentCode, 2) + state + fields.name, 44),
    `${numberField}${state}${birthField}${fields.sex}${trailingFields}${getCheckDigit(numberField + birthField + trailingFields)}`,
  ];
};

/** Returns a valid MRZ of random characters, so that a reader cannot rely on a language model. */
export const createRandomMrz = (random: Random): MrzLines => {
  const createText = (alphabet: string, min: number, max: number): string =>
    Array.from({ length: random.nextInteger(min, max) }, () =>
      random.nextItem(alphabet),
    ).join('');
  const createName = (): string =>
    Array.from({ length: random.nextInteger(1, 3) }, () =>
      createText(LETTERS, 2, 9),
    ).join('<');
  const createDate = (minYear: number, maxYear: number): string =>
    [
      random.nextInteger(minYear, maxYear) % 100,
      random.nextInteger(1, 12),
      random.nextInteger(1, 28),
    ]
      .map((part) => String(part).padStart(2, '0'))
      .join('');
  const alphabet = random.nextBoolean(0.3) ? DIGITS + LETTERS : DIGITS;
  return createMrz({
    documentCode: `P${createText(LETTERS, 0, 1)}`,
    state: random.nextItem(Object.keys(states)),
    name: `${createName()}<<${createName()}`,
    documentNumber: createText(LETTERS, 0, 2) + createText(alphabet, 7, 9),
    birthDate: createDate(1935, 2025),
    sex: random.nextItem('MMMFFF<'),
    expiryDate: createDate(2020, 2036),
    optionalData: random.nextBoolean(0.5) ? createText(alphabet, 6, 14) : '',
  });
};
