import { createHead } from '@dev/testing/createHead';

import { CENTERED_ADJUST } from './compliantCrops';
import {
  findFramedHeadIndex,
  getFramingHints,
  getFramingWarnings,
  measureFraming,
} from './visaFraming';

/** At scale 1 the window is the whole source. */
const SIZE = { width: 2000, height: 3000 };

const createFramedHead = ({
  headHeight = 0.6,
  topMargin = 0.12,
  centerOffset = 0,
  ...options
}) =>
  createHead({
    x: (0.5 + centerOffset) * SIZE.width,
    crownY: topMargin * SIZE.height,
    height: headHeight * SIZE.height,
    ...options,
  });

describe('measureFraming', () => {
  it('measures the head in fractions of the zoomed window', () => {
    const head = createFramedHead({
      headHeight: 0.3,
      topMargin: 0.3,
      centerOffset: -0.02,
      width: 600,
    });
    expect(
      measureFraming({ ...CENTERED_ADJUST, scale: 2 }, SIZE, head),
    ).toEqual({
      headHeight: expect.closeTo(0.6, 6),
      topMargin: expect.closeTo(0.1, 6),
      sideMargin: expect.closeTo(0.16, 6),
      centerOffset: expect.closeTo(-0.04, 6),
    });
  });
});

describe('findFramedHeadIndex', () => {
  const heads = [
    createHead({ x: 600, crownY: 1100, height: 600 }),
    createHead({ x: 1300, crownY: 1200, height: 400 }),
  ];

  it.each([
    [0, { scale: 3, offsetX: -400 }],
    [1, { scale: 3, offsetX: 300 }],
    [1, { scale: 1 }],
    [-1, { scale: 3, offsetY: 1000 }],
  ])('returns %d for the window %j', (expected, changes) => {
    expect(
      findFramedHeadIndex({ ...CENTERED_ADJUST, ...changes }, SIZE, heads),
    ).toBe(expected);
  });
});

describe('getFramingWarnings', () => {
  it.each([
    [{ headHeight: 0.549 }, ['headTooSmall']],
    [{ headHeight: 0.551 }, []],
    [{ headHeight: 0.699 }, []],
    [{ headHeight: 0.701 }, ['headTooLarge']],
    [{ topMargin: 0.079 }, ['topMarginOutOfRange']],
    [{ topMargin: 0.081 }, []],
    [{ topMargin: 0.149 }, []],
    [{ topMargin: 0.151 }, ['topMarginOutOfRange']],
    [{ centerOffset: -0.051 }, ['offCenter']],
    [{ centerOffset: 0.049 }, []],
    [{ centerOffset: 0.051 }, ['offCenter']],
    [{ topMargin: -0.01 }, ['headCropped', 'topMarginOutOfRange']],
    [{ topMargin: 0.41 }, ['headCropped', 'topMarginOutOfRange']],
    [{ width: 2010 }, ['headCropped']],
    [{ crownStatus: 'cropped' }, ['headCropped']],
    [{ rollDeg: 4.9 }, []],
    [{ rollDeg: -5.1 }, ['headTilted']],
    [{ yawDeg: 14, pitchDeg: -19 }, []],
    [{ yawDeg: -16 }, ['headTurned']],
    [{ pitchDeg: 21 }, ['headTurned']],
    [{ yawDeg: null, pitchDeg: null }, []],
  ])('for %j returns %j', (options, expected) => {
    expect(
      getFramingWarnings(CENTERED_ADJUST, SIZE, [createFramedHead(options)]),
    ).toEqual(expected);
  });

  it('returns only faceNotFound without a head', () => {
    expect(getFramingWarnings(CENTERED_ADJUST, SIZE, [])).toEqual([
      'faceNotFound',
    ]);
  });

  it('returns multipleFaces for a second head outside the window', () => {
    const heads = [
      createHead({ x: 9000 }),
      createFramedHead({ headHeight: 0.3 }),
    ];
    expect(getFramingWarnings(CENTERED_ADJUST, SIZE, heads)).toEqual([
      'multipleFaces',
      'headTooSmall',
    ]);
  });
});

describe('getFramingHints', () => {
  it.each([
    [{}, []],
    [{ topMargin: 0.05 }, ['moveDown']],
    [{ topMargin: 0.2 }, ['moveUp']],
    [{ crownStatus: 'guessed' }, ['crownGuessed']],
    [{ headHeight: 0.69 }, ['nearLimit']],
    [{ headHeight: 0.555 }, ['nearLimit']],
    [{ topMargin: 0.085 }, ['nearLimit']],
    [{ topMargin: 0.148 }, ['nearLimit']],
    [{ rollDeg: -85 }, ['sideways']],
  ])('for %j returns %j', (options, expected) => {
    expect(
      getFramingHints(CENTERED_ADJUST, SIZE, [createFramedHead(options)]),
    ).toEqual(expected);
  });
});
