import * as fc from 'fast-check';

import { getDistance, getMidpoint } from '../geometry';
import { transformPoint } from '../matrix';
import { createHomography } from './homography';
import { getCrossProduct } from './quad';

const SEED = { seed: 9303 };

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
  it('maps each corner to its counterpart', () => {
    fc.assert(
      fc.property(convexQuad, convexQuad, fc.nat(3), (from, to, index) => {
        const mapped = transformPoint(createHomography(from, to), from[index]);
        expect(getDistance(mapped, to[index])).toBeLessThan(1e-6);
      }),
      SEED,
    );
  });

  it('is undone by the homography in the opposite direction', () => {
    const innerPoint = createNearbyPoint(700, 500);
    fc.assert(
      fc.property(convexQuad, convexQuad, innerPoint, (from, to, point) => {
        const mapped = transformPoint(createHomography(from, to), point);
        const restored = transformPoint(createHomography(to, from), mapped);
        expect(getDistance(restored, point)).toBeLessThan(1e-6);
      }),
      SEED,
    );
  });

  it('keeps a point of a diagonal on that diagonal', () => {
    fc.assert(
      fc.property(convexQuad, convexQuad, (from, to) => {
        const mapped = transformPoint(
          createHomography(from, to),
          getMidpoint(from[0], from[2]),
        );
        expect(getCrossProduct(to[0], to[2], mapped)).toBeCloseTo(0, 3);
      }),
      SEED,
    );
  });
});
