import { createHead } from '@dev/testing/createHead';

import { getSourceProblem } from './sourceProblem';

const SIZE = { width: 3000, height: 4000 };

it.each([
  [null, 'has a margin on all sides', {}],
  [null, 'is rolled by 19°', { rollDeg: 19 }],
  ['sourceTooTight', 'fills the source', { crownY: 400, height: 3200 }],
  ['sourceTooTight', 'is near the top edge', { crownY: 40 }],
  ['sourceTooTight', 'is near the left edge', { x: 440 }],
  ['sourceTooDistant', 'is too small at the maximum scale', { height: 200 }],
  ['headCropped', 'crosses the edge', { crownStatus: 'cropped' }],
  ['headCropped', 'is wider than every compliant window', { width: 1600 }],
  ['headTilted', 'is rolled by 28°', { rollDeg: 28 }],
])('returns %s for a head that %s', (expected, _, options) => {
  expect(getSourceProblem(SIZE, createHead(options))).toBe(expected);
});
