import { getFramingWarnings, measureFraming } from './visaFraming';

/** At scale 1 the window is the whole source, so 10 px is 1% of its height. */
const SIZE = { width: 2000 / 3, height: 1000 };
const ADJUST = {
  scale: 1,
  offsetX: 0,
  offsetY: 0,
  rotationDeg: 0,
  faceFound: true,
};

const createHead = ({
  headHeight = 0.6,
  topMargin = 0.12,
  centerOffset = 0,
}) => {
  const x = (0.5 + centerOffset) * SIZE.width;
  const getPoint = (depth) => ({
    x,
    y: (topMargin + depth * headHeight) * SIZE.height,
  });
  return {
    crown: getPoint(0),
    eyeCenter: getPoint(0.5),
    chin: getPoint(1),
    rollDeg: 0,
  };
};

describe('measureFraming', () => {
  it('measures the head in fractions of the zoomed window', () => {
    const head = createHead({
      headHeight: 0.3,
      topMargin: 0.3,
      centerOffset: -0.02,
    });
    expect(measureFraming({ ...ADJUST, scale: 2 }, SIZE, head)).toEqual({
      headHeight: expect.closeTo(0.6, 6),
      topMargin: expect.closeTo(0.1, 6),
      centerOffset: expect.closeTo(-0.04, 6),
    });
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
  ])('for %j returns %j', (framing, expected) => {
    const detection = { head: createHead(framing), faceCount: 1 };
    expect(getFramingWarnings(ADJUST, SIZE, detection)).toEqual(expected);
  });

  it('returns only faceNotFound without a head', () => {
    expect(
      getFramingWarnings(ADJUST, SIZE, { head: null, faceCount: 0 }),
    ).toEqual(['faceNotFound']);
  });

  it('adds multipleFaces to the warnings for the largest face', () => {
    const detection = { head: createHead({ headHeight: 0.3 }), faceCount: 2 };
    expect(getFramingWarnings(ADJUST, SIZE, detection)).toEqual([
      'multipleFaces',
      'headTooSmall',
    ]);
  });
});
