import { createHead } from '@dev/testing/createHead';
import { getCropCorners } from '@dev/testing/getCropCorners';
import * as fc from 'fast-check';

import { getSourceProblem } from './sourceProblem';
import { clampVisaAdjust } from './visaCrop';
import { getPositionWarnings, measureFraming } from './visaFraming';
import { proposeVisaAdjust } from './visaProposal';

const SIZE = { width: 3000, height: 4000 };

const proposeFraming = (options) => {
  const head = createHead(options);
  const adjust = proposeVisaAdjust(SIZE, head, null);
  return {
    ...adjust,
    ...measureFraming(adjust, SIZE, head),
    warnings: getPositionWarnings(adjust, SIZE, head),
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

  it('clamps the rotation to 15°', () => {
    expect(proposeFraming({ rollDeg: -22 })).toMatchObject({
      rotationDeg: 15,
      warnings: [],
    });
  });

  it('stays within the portal maximum when only the top margin misses the default', () => {
    expect(proposeFraming({ crownY: 230 })).toMatchObject({
      headHeight: expect.closeTo(0.58, 1),
      topMargin: expect.closeTo(0.11, 2),
    });
  });

  it('reduces the head until wide hair is inside the window', () => {
    expect(proposeFraming({ width: 1400 }).warnings).toEqual([]);
  });

  it('offsets the window until asymmetric hair is inside it', () => {
    const sides = [
      { x: 1100, y: 1400 },
      { x: 2250, y: 1400 },
    ];
    expect(proposeFraming({ sides }).warnings).toEqual([]);
  });

  it('enlarges the head to gain top margin', () => {
    const framing = proposeFraming({ crownY: 150 });
    expect(framing.headHeight).toBeGreaterThan(0.64);
    expect(framing.warnings).toEqual([]);
  });

  it.each([
    [{ crownY: 40 }, 'topMarginOutOfRange'],
    [{ crownY: 500, height: 3100, width: 2000 }, 'headTooLarge'],
    [{ height: 200 }, 'headTooSmall'],
    [{ x: 440 }, 'offCenter'],
  ])('for %j leaves only %s', (options, expected) => {
    expect(proposeFraming(options).warnings).toEqual([expected]);
  });

  it('keeps the chin of an oversized head in the window', () => {
    const { topMargin, headHeight } = proposeFraming({
      crownY: 300,
      height: 3600,
    });
    expect(topMargin + headHeight).toBeLessThan(1);
  });

  it('reduces the rotation until the whole head is in the window', () => {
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
    rollDeg: fc.integer({ min: -20, max: 20 }),
  });
  const assertProperty = (assertHead) =>
    fc.assert(fc.property(headOptions.map(createHead), assertHead), {
      seed: 400600,
      numRuns: 100,
    });

  it('proposes a crop inside the source', () => {
    assertProperty((head) => {
      const adjust = proposeVisaAdjust(SIZE, head, null);
      expect(clampVisaAdjust(adjust, SIZE)).toEqual(adjust);
    });
  });

  it('proposes a crop without warnings exactly when getSourceProblem is null', () => {
    assertProperty((head) => {
      const adjust = proposeVisaAdjust(SIZE, head, null);
      const warnings = getPositionWarnings(adjust, SIZE, head);
      expect(getSourceProblem(SIZE, head) === null).toBe(warnings.length === 0);
    });
  });
});
