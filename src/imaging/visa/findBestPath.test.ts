import * as fc from 'fast-check';

import { findBestPath } from './findBestPath';

const getTotal = (scores, path, stepCost) =>
  path.reduce(
    (total, index, row) =>
      total +
      scores[row][index] -
      stepCost * Math.abs(index - (path[row - 1] ?? index)),
    0,
  );

const listPaths = ([row, ...rest]) =>
  row
    ? listPaths(rest).flatMap((path) => row.map((_, index) => [index, ...path]))
    : [[]];

describe('findBestPath', () => {
  const scores = [
    [1, 0, 0],
    [0, 0, 1],
    [1, 0, 0],
  ];

  it('follows the highest scores when steps are cheap', () => {
    expect(findBestPath(scores, 0.1)).toEqual([0, 2, 0]);
  });

  it('skips an outlier when steps are expensive', () => {
    expect(findBestPath(scores, 1)).toEqual([0, 0, 0]);
  });

  it('matches an exhaustive search', () => {
    const row = fc.array(fc.integer({ min: -9, max: 9 }), {
      minLength: 5,
      maxLength: 5,
    });
    fc.assert(
      fc.property(
        fc.array(row, { minLength: 1, maxLength: 4 }),
        fc.nat(4),
        (rows, stepCost) => {
          const totals = listPaths(rows).map((path) =>
            getTotal(rows, path, stepCost),
          );
          expect(getTotal(rows, findBestPath(rows, stepCost), stepCost)).toBe(
            Math.max(...totals),
          );
        },
      ),
      { seed: 400600 },
    );
  });
});
