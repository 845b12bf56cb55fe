import * as fc from 'fast-check';

import { getDistance, getMidpoint } from '../geometry';
import { transformPoint } from '../matrix';
import { createHomography } from './homography';
import { getCrossProduct } from './quad';

const ASSERT_OPTIONS = { seed: 9303 };

const offset = fc.integer({ min: -200, max: 200 });
const createNearbyPoint = (x, y) =>
  fc.tuple(offset, offset).map(([dx, dy]) => ({ x: x + dx, y: y + dy }));
const convexQuad = fc.tuple(
  createNearbyPoint(0, 0),
  createNearbyPoint(1400, 0),
  createNearbyPoint(1400, 1000),
  createNearbyPoint(0, 1000),
);

describe('createHomography', () => {
  it('maps each corner to the corner with the same index', () => {
    fc.assert(
      fc.property(convexQuad, convexQuad, fc.nat(3), (from, to, index) => {
        const mappedPoint = transformPoint(
          createHomography(from, to),
          from[index],
        );
        expect(getDistance(mappedPoint, to[index])).toBeLessThan(1e-6);
      }),
      ASSERT_OPTIONS,
    );
  });

  it('is inverted by swapping its arguments', () => {
    const innerPoint = createNearbyPoint(700, 500);
    fc.assert(
      fc.property(convexQuad, convexQuad, innerPoint, (from, to, point) => {
        const mappedPoint = transformPoint(createHomography(from, to), point);
        const restoredPoint = transformPoint(
          createHomography(to, from),
          mappedPoint,
        );
        expect(getDistance(restoredPoint, point)).toBeLessThan(1e-6);
      }),
      ASSERT_OPTIONS,
    );
  });

  it('keeps a point of a diagonal on that diagonal', () => {
    fc.assert(
      fc.property(convexQuad, convexQuad, (from, to) => {
        const mappedPoint = transformPoint(
          createHomography(from, to),
          getMidpoint(from[0], from[2]),
        );
        expect(getCrossProduct(to[0], to[2], mappedPoint)).toBeCloseTo(0, 3);
      }),
      ASSERT_OPTIONS,
    );
  });
});
