import { createMrz } from '@dev/testing/passports/identities';

import { decodeLines } from './decodeLines';
import { CLASSES } from './networkOutputs';

const LINES = createMrz({ documentNumber: '16783456' });

/** Returns cells at probability 1 for `LINES`, except for `overrides` of `[row, column, probabilities]`. */
const createCells = (...overrides) => {
  const rows = LINES.map((line) =>
    [...line].map((character) => ({ [character]: 1 })),
  );
  for (const [row, column, probabilities] of overrides) {
    rows[row][column] = probabilities;
  }
  return rows.map((row) =>
    row.map((probabilities) => ({
      pose: null,
      probabilities: Float32Array.from(
        CLASSES,
        (character) => probabilities[character] ?? 0,
      ),
    })),
  );
};

const getLines = (...overrides) => decodeLines(createCells(...overrides)).lines;

describe('decodeLines', () => {
  it('returns O rather than 0 in a field of letters', () => {
    expect(getLines([0, 4, { 0: 0.8, O: 0.2 }])).toEqual(LINES);
  });

  it('accepts a digit at probability 0.8 whose alternative would fail its check digit', () => {
    expect(getLines([1, 3, { 8: 0.8, 3: 0.2 }])).toEqual(LINES);
  });

  it('rejects a digit at probability 0.8 whose alternative has the same residue', () => {
    expect(getLines([1, 1, { 6: 0.8, G: 0.2 }])).toBeNull();
  });

  it('prefers a digit to an equally likely letter between digits', () => {
    expect(getLines([1, 3, { 8: 0.5, R: 0.5 }])).toEqual(LINES);
  });

  it('rejects a letter of the name at probability 0.8', () => {
    expect(getLines([0, 7, { M: 0.8, N: 0.2 }])).toBeNull();
  });

  it('rejects two digits at probability 0.75, whose errors could cancel', () => {
    expect(
      getLines([1, 3, { 8: 0.75, 3: 0.25 }], [1, 4, { 3: 0.75, 8: 0.25 }]),
    ).toBeNull();
  });

  it('does not select the second likeliest digit that would satisfy the check digits', () => {
    expect(getLines([1, 3, { 3: 0.8, 8: 0.2 }])).toBeNull();
  });

  it('rejects a letter at probability 1 in the padding after the name', () => {
    expect(getLines([0, 43, { S: 1 }])).toBeNull();
  });

  it('rejects a digit at probability 1 in the name', () => {
    expect(getLines([0, 7, { 5: 1 }])).toBeNull();
  });
});
