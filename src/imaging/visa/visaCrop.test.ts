import { getCropCorners } from '@dev/testing/getCropCorners';
import * as fc from 'fast-check';

import { transformPoint } from '../matrix';
import {
  applyVisaGesture,
  clampVisaAdjust,
  getVisaEnlargement,
  getVisaMatrix,
} from './visaCrop';

const SIZE = { width: 3000, height: 3000 };
const CENTERED = {
  scale: 1,
  offsetX: 0,
  offsetY: 0,
  rotationDeg: 0,
  faceFound: false,
};
const ZOOMED = {
  ...CENTERED,
  scale: 3,
  offsetX: 100,
  offsetY: -50,
  rotationDeg: 5,
};
const IDLE_GESTURE = {
  translation: { x: 0, y: 0 },
  scaleFactor: 1,
  rotationDeg: 0,
  focalPoint: { x: 200, y: 300 },
};

const matchPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });
const mapToOutput = (adjust, point) =>
  transformPoint(getVisaMatrix(adjust, SIZE), point);
const applyGesture = (adjust, gesture) =>
  applyVisaGesture(adjust, SIZE, { ...IDLE_GESTURE, ...gesture });

describe('getVisaMatrix', () => {
  it('selects the largest centered 2:3 rectangle at scale 1', () => {
    expect(getCropCorners(CENTERED, SIZE)).toEqual([
      matchPoint(500, 0),
      matchPoint(2500, 0),
      matchPoint(2500, 3000),
      matchPoint(500, 3000),
    ]);
  });

  it('maps the offset source center to the output center', () => {
    expect(mapToOutput(ZOOMED, { x: 1600, y: 1450 })).toEqual(
      matchPoint(200, 300),
    );
  });

  it('rotates the image clockwise for a positive angle', () => {
    expect(mapToOutput(ZOOMED, { x: 1700, y: 1450 }).y).toBeGreaterThan(300);
  });
});

describe('getVisaEnlargement', () => {
  it('returns output pixels per source pixel', () => {
    expect(getVisaEnlargement(ZOOMED, SIZE)).toBeCloseTo(0.6);
  });
});

describe('clampVisaAdjust', () => {
  it('leaves a crop inside the source unchanged', () => {
    expect(clampVisaAdjust(ZOOMED, SIZE)).toEqual(ZOOMED);
  });

  it('limits scale to 6 and rotation to 15°', () => {
    expect(
      clampVisaAdjust({ ...CENTERED, scale: 9, rotationDeg: -40 }, SIZE),
    ).toMatchObject({ scale: 6, rotationDeg: -15 });
  });

  it('raises scale to the minimum that covers the rotated window', () => {
    const adjust = clampVisaAdjust({ ...CENTERED, rotationDeg: 15 }, SIZE);
    const rows = getCropCorners(adjust, SIZE).map(({ y }) => y);
    expect(Math.min(...rows)).toBeCloseTo(0);
    expect(Math.max(...rows)).toBeCloseTo(3000);
  });
});

describe('applyVisaGesture', () => {
  const sourcePoint = { x: 1450, y: 1200 };

  it('moves the image by the translation', () => {
    const { x, y } = mapToOutput(ZOOMED, sourcePoint);
    const adjust = applyGesture(ZOOMED, { translation: { x: 30, y: -20 } });
    expect(mapToOutput(adjust, sourcePoint)).toEqual(
      matchPoint(x + 30, y - 20),
    );
  });

  it.each([
    {
      name: 'zooming',
      gesture: { scaleFactor: 1.5 },
      expected: { scale: 4.5 },
    },
    {
      name: 'rotating',
      gesture: { rotationDeg: -12 },
      expected: { rotationDeg: -7 },
    },
    {
      name: 'zooming past the limit',
      gesture: { scaleFactor: 5 },
      expected: { scale: 6 },
    },
    {
      name: 'rotating past the limit',
      gesture: { rotationDeg: 50 },
      expected: { rotationDeg: 15 },
    },
  ])('keeps the focal point fixed when $name', ({ gesture, expected }) => {
    const focalPoint = mapToOutput(ZOOMED, sourcePoint);
    const adjust = applyGesture(ZOOMED, { ...gesture, focalPoint });
    expect(adjust).toMatchObject(expected);
    expect(mapToOutput(adjust, sourcePoint)).toEqual(
      matchPoint(focalPoint.x, focalPoint.y),
    );
  });

  it('does not pan when pinching below the minimum zoom', () => {
    const adjust = applyGesture(CENTERED, {
      scaleFactor: 0.5,
      focalPoint: { x: 10, y: 10 },
    });
    expect(adjust).toMatchObject({
      scale: 1,
      offsetX: expect.closeTo(0),
      offsetY: expect.closeTo(0),
    });
  });

  it('ignores a step that contains NaN', () => {
    expect(applyGesture(ZOOMED, { scaleFactor: NaN })).toEqual(ZOOMED);
  });

  it('keeps the crop inside the source for any size and gesture sequence', () => {
    const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
    const createPoint = (limit) =>
      fc.record({
        x: createNumber(-limit, limit),
        y: createNumber(-limit, limit),
      });
    const sideLength = fc.integer({ min: 1, max: 4000 });
    const gesture = fc.record({
      translation: createPoint(2000),
      scaleFactor: fc
        .integer({ min: 0, max: 400 })
        .map((percent) => percent / 100),
      rotationDeg: fc
        .integer({ min: -400, max: 400 })
        .map((tenths) => tenths / 10),
      focalPoint: createPoint(800),
    });
    const tolerance = 1e-6;
    const isInside = ({ x, y }, { width, height }) =>
      Math.min(x, y, width - x, height - y) >= -tolerance;

    fc.assert(
      fc.property(
        fc.record({ width: sideLength, height: sideLength }),
        fc.array(gesture, { minLength: 1, maxLength: 30, size: 'max' }),
        (size, gestures) => {
          let adjust = CENTERED;
          for (const step of gestures) {
            adjust = applyVisaGesture(adjust, size, step);
            const outsideCorners = getCropCorners(adjust, size).filter(
              (corner) => !isInside(corner, size),
            );
            expect(outsideCorners).toEqual([]);
          }
        },
      ),
      { seed: 400600, numRuns: 1000 },
    );
  });
});
