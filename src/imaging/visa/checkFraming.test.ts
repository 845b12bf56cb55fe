import { createHead } from '@dev/testing/createHead';

import { canReduceHead, checkFraming } from './checkFraming';
import { listCompliantCrops } from './compliantCrops';
import { applyVisaGesture } from './visaCrop';
import { proposeVisaAdjust } from './visaProposal';

const sourceSize = { width: 3000, height: 4000 };

/** Returns the subject for the proposed crop after one gesture about the eyes. */
const createSubject = (headOptions = {}, gesture = {}, otherHeads = []) => {
  const head = createHead(headOptions);
  const adjust = applyVisaGesture(
    proposeVisaAdjust(sourceSize, head, null),
    sourceSize,
    {
      translation: { x: 0, y: 0 },
      scaleFactor: 1,
      rotationDeg: 0,
      focalPoint: { x: 200, y: 252 },
      ...gesture,
    },
  );
  const compliantCrops = listCompliantCrops(sourceSize, head);
  return { adjust, sourceSize, head, otherHeads, compliantCrops };
};

const listProblems = (subject) =>
  checkFraming(subject).filter(({ status }) => status === 'warning');

const listRemedies = (subject) =>
  listProblems(subject).map(({ warning, remedy }) => [warning, remedy]);

describe('checkFraming', () => {
  it.each([
    [{}, 'passed', 'passed'],
    [{ crownStatus: 'guessed' }, 'skipped', 'passed'],
    [{ yawDeg: null }, 'passed', 'skipped'],
    [{ rollDeg: 28 }, 'skipped', 'warning'],
  ])('for %j returns framing %s and pose %s', (options, framing, pose) => {
    expect(checkFraming(createSubject(options))).toMatchObject([
      { topic: 'framing', status: framing },
      { topic: 'pose', status: pose },
    ]);
  });

  it('skips the framing of a head within the measuring error of the maximum height', () => {
    const [framing] = checkFraming(
      createSubject({ crownY: 400, height: 2770 }),
    );
    expect(framing).toEqual({ topic: 'framing', status: 'skipped' });
  });

  it.each([
    ['offCenter', { translation: { x: 40, y: 0 } }],
    ['topMarginOutOfRange', { translation: { x: 0, y: 40 } }],
    ['headCropped', { translation: { x: 0, y: -100 } }],
    ['headCropped', { scaleFactor: 2 }],
    ['headTilted', { rotationDeg: 14 }],
  ])('returns only %s with adjust after the gesture %j', (warning, gesture) => {
    expect(listRemedies(createSubject({}, gesture))).toEqual([
      [warning, 'adjust'],
    ]);
  });

  it.each([
    ['sourceTooTight', { crownY: 100, height: 3100 }],
    ['sourceTooDistant', { height: 200 }],
    ['headCropped', { crownStatus: 'cropped', crownY: -50 }],
    ['headTilted', { rollDeg: 28 }],
    ['headTurned', { yawDeg: 25 }],
  ])('returns only %s with retake for the head %j', (warning, options) => {
    expect(listRemedies(createSubject(options))).toEqual([[warning, 'retake']]);
  });

  it.each([90, -100, 180])(
    'returns only headTilted with adjust for a roll of %d°',
    (rollDeg) => {
      expect(listRemedies(createSubject({ rollDeg }))).toEqual([
        ['headTilted', 'adjust'],
      ]);
    },
  );

  it.each([
    ['top', { x: 0, y: -100 }, { top: 0, height: expect.closeTo(0.12) }],
    ['right', { x: 100, y: 0 }, { left: 0.88, width: expect.closeTo(0.12) }],
  ])('marks the %s edge when it cuts the head', (_, translation, expected) => {
    const [{ region }] = listProblems(createSubject({}, { translation }));
    expect(region).toMatchObject(expected);
  });
});

describe('checkFraming with another face', () => {
  /** The default window ends at x = 2190. */
  const createPair = (x) =>
    createSubject({}, {}, [createHead({ x, crownY: 1200, height: 800 })]);

  it.each([
    [2500, []],
    [2300, [['multipleFaces', 'adjust']]],
    [2050, [['multipleFaces', 'retake']]],
  ])('at x = %d returns %j', (x, expected) => {
    expect(listRemedies(createPair(x))).toEqual(expected);
  });

  it('marks the visible part of that face', () => {
    const [{ region }] = listProblems(createPair(2300));
    expect(region).toMatchObject({
      left: expect.closeTo(0.91),
      width: expect.closeTo(0.09),
    });
  });
});

describe('canReduceHead', () => {
  it('is false for the default framing', () => {
    expect(canReduceHead(createSubject())).toBe(false);
  });

  it('is true above 60% when the default framing fits', () => {
    expect(canReduceHead(createSubject({}, { scaleFactor: 1.1 }))).toBe(true);
  });

  it('is false above 60% when a smaller head misses the top margin', () => {
    expect(canReduceHead(createSubject({ crownY: 150 }))).toBe(false);
  });

  it('is false above 60% when every smaller head includes another face', () => {
    const otherHeads = [650, 2350].map((x) => createHead({ x, height: 1100 }));
    expect(
      canReduceHead(createSubject({}, { scaleFactor: 1.18 }, otherHeads)),
    ).toBe(false);
  });
});
