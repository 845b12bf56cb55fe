import * as fc from 'fast-check';

import { getAxisPoint } from './faceAxis';
import { clampVisaAdjust, getCropCorners } from './visaCrop';
import { getFramingWarnings, measureFraming } from './visaFraming';
import { hasCompliantCrop, proposeVisaAdjust } from './visaProposal';

const SIZE = { width: 3000, height: 4000 };

const createHead = ({ x = 1500, crownY = 800, height = 1200, rollDeg = 0 }) => {
  const axis = {
    eyeCenter: { x, y: crownY + height / 2 },
    rollDeg,
    eyeToChin: height / 2,
  };
  return {
    crown: getAxisPoint(axis, height / 2),
    eyeCenter: axis.eyeCenter,
    chin: getAxisPoint(axis, -height / 2),
    rollDeg,
  };
};

const proposeFraming = (options) => {
  const head = createHead(options);
  const adjust = proposeVisaAdjust(SIZE, head, null);
  return {
    ...adjust,
    ...measureFraming(adjust, SIZE, head),
    warnings: getFramingWarnings(adjust, SIZE, { head, faceCount: 1 }),
  };
};

describe('proposeVisaAdjust with a head', () => {
  it('uses the default framing where it fits', () => {
    expect(proposeFraming({ x: 1200, rollDeg: 6 })).toMatchObject({
      headHeight: expect.closeTo(0.58, 6),
      topMargin: expect.closeTo(0.13, 6),
      centerOffset: expect.closeTo(0, 6),
      faceFound: true,
    });
  });

  it('levels the eyes', () => {
    expect(proposeFraming({ rollDeg: 6 }).rotationDeg).toBe(-6);
  });

  it('levels as far as the rotation limit allows', () => {
    expect(proposeFraming({ rollDeg: -22 })).toMatchObject({
      rotationDeg: 15,
      warnings: [],
    });
  });

  it('aims at the middle of the top margin range when the default does not fit', () => {
    expect(proposeFraming({ crownY: 250 })).toMatchObject({
      headHeight: expect.closeTo(0.585, 3),
      topMargin: expect.closeTo(0.115, 3),
    });
  });

  it('enlarges the head to gain top margin', () => {
    const framing = proposeFraming({ crownY: 150 });
    expect(framing.headHeight).toBeGreaterThan(0.64);
    expect(framing.warnings).toEqual([]);
  });

  it.each([
    [{ crownY: 40 }, 'topMarginOutOfRange'],
    [{ crownY: 500, height: 3100 }, 'headTooLarge'],
    [{ height: 200 }, 'headTooSmall'],
    [{ x: 420 }, 'offCenter'],
  ])('leaves one warning for %j: %s', (options, expected) => {
    expect(proposeFraming(options).warnings).toEqual([expected]);
  });

  it('keeps the chin of an oversized head in the window', () => {
    const { topMargin, headHeight } = proposeFraming({
      crownY: 300,
      height: 3600,
    });
    expect(topMargin + headHeight).toBeLessThan(1);
  });

  it('levels only as far as keeps the whole head', () => {
    const framing = proposeFraming({ crownY: 100, height: 3600, rollDeg: 12 });
    expect(framing.rotationDeg).toBeGreaterThan(-12);
    expect(framing.topMargin).toBeGreaterThanOrEqual(0);
  });
});

describe('proposeVisaAdjust without a head', () => {
  it('centers the largest crop', () => {
    expect(proposeVisaAdjust(SIZE, null, null)).toEqual({
      scale: 1,
      offsetX: 0,
      offsetY: 0,
      rotationDeg: 0,
      faceFound: false,
    });
  });

  it('takes the smallest crop that contains guideFrame', () => {
    const guideFrame = { left: 500, top: 1000, width: 1200, height: 1500 };
    const [topLeft, , bottomRight] = getCropCorners(
      proposeVisaAdjust(SIZE, null, guideFrame),
      SIZE,
    );
    expect(topLeft).toEqual({ x: expect.closeTo(500), y: expect.closeTo(850) });
    expect(bottomRight).toEqual({
      x: expect.closeTo(1700),
      y: expect.closeTo(2650),
    });
  });
});

describe('for any head', () => {
  const headOptions = fc.record({
    x: fc.integer({ min: 0, max: 3000 }),
    crownY: fc.integer({ min: -200, max: 2500 }),
    height: fc.integer({ min: 100, max: 4000 }),
    rollDeg: fc.integer({ min: -25, max: 25 }),
  });
  const assertProperty = (assertHead) =>
    fc.assert(fc.property(headOptions.map(createHead), assertHead), {
      seed: 400600,
      numRuns: 200,
    });

  it('proposes a crop inside the source', () => {
    assertProperty((head) => {
      const adjust = proposeVisaAdjust(SIZE, head, null);
      expect(clampVisaAdjust(adjust, SIZE)).toEqual(adjust);
    });
  });

  it('reports a compliant crop exactly when the proposal has no warning', () => {
    assertProperty((head) => {
      const adjust = proposeVisaAdjust(SIZE, head, null);
      const warnings = getFramingWarnings(adjust, SIZE, { head, faceCount: 1 });
      expect(hasCompliantCrop(SIZE, head)).toBe(warnings.length === 0);
    });
  });
});
