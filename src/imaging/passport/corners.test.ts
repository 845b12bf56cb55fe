import * as fc from 'fast-check';

import { getRectCorners } from '../geometry';
import { clampCorner, getCornerProblem, getUprightCorners } from './corners';
import { getSignedArea, shiftCorners } from './quad';

const ASSERT_OPTIONS = { seed: 9303 };
const RECTANGLE = getRectCorners({ left: 0, top: 0, width: 400, height: 300 });
const [topLeft, topRight, bottomRight, bottomLeft] = RECTANGLE;

const coordinate = fc.integer({ min: -200, max: 4200 });
const anyPoint = fc.record({ x: coordinate, y: coordinate });
const anyQuad = fc.tuple(anyPoint, anyPoint, anyPoint, anyPoint);

/** One point in each quadrant of a circle is convex, with sides over 100 px. */
const angle = fc.integer({ min: 10, max: 80 });
const convexQuad = fc
  .tuple(fc.integer({ min: 300, max: 2000 }), angle, angle, angle, angle)
  .map(([radius, ...angles]) =>
    angles.map((degrees, index) => ({
      x: radius * Math.cos(((degrees + 90 * index) * Math.PI) / 180),
      y: radius * Math.sin(((degrees + 90 * index) * Math.PI) / 180),
    })),
  );

describe('getCornerProblem', () => {
  it('returns null for a convex quadrilateral', () => {
    fc.assert(
      fc.property(convexQuad, (quad) => {
        expect(getCornerProblem(quad)).toBeNull();
      }),
      ASSERT_OPTIONS,
    );
  });

  it('returns notConvex for a self-intersecting quadrilateral', () => {
    fc.assert(
      fc.property(convexQuad, ([a, b, c, d]) => {
        expect(getCornerProblem([b, a, c, d])).toBe('notConvex');
      }),
      ASSERT_OPTIONS,
    );
  });

  it('returns notConvex for a corner inside the triangle of the other three', () => {
    fc.assert(
      fc.property(convexQuad, ([a, b, c]) => {
        const centroid = { x: (a.x + b.x + c.x) / 3, y: (a.y + b.y + c.y) / 3 };
        expect(getCornerProblem([a, b, c, centroid])).toBe('notConvex');
      }),
      ASSERT_OPTIONS,
    );
  });

  it('does not depend on the first corner or the winding order', () => {
    fc.assert(
      fc.property(anyQuad, fc.nat(3), (quad, startIndex) => {
        const reordered = shiftCorners(quad, startIndex).reverse();
        expect(getCornerProblem(reordered)).toBe(getCornerProblem(quad));
      }),
      ASSERT_OPTIONS,
    );
  });

  it('returns notConvex for three collinear corners', () => {
    const onDiagonal = { x: 200, y: 150 };
    expect(getCornerProblem([topLeft, topRight, bottomRight, onDiagonal])).toBe(
      'notConvex',
    );
  });

  it.each([
    [99, 'sideTooShort'],
    [100, null],
  ])('for a side of %d px returns %s', (height, expected) => {
    const corners = getRectCorners({ left: 0, top: 0, width: 400, height });
    expect(getCornerProblem(corners)).toBe(expected);
  });
});

describe('clampCorner', () => {
  const sourceSize = { width: 1000, height: 2000 };

  it('keeps a point up to 5% of the long side outside the source', () => {
    const point = { x: -100, y: 2100 };
    expect(clampCorner(point, sourceSize)).toEqual(point);
  });

  it('clamps a point beyond that margin', () => {
    expect(clampCorner({ x: 5000, y: -5000 }, sourceSize)).toEqual({
      x: 1100,
      y: -100,
    });
  });
});

describe('getUprightCorners', () => {
  it('moves the bottom-left corner to the top-left on one quarter turn', () => {
    expect(getUprightCorners({ corners: RECTANGLE, quarterTurns: 1 })).toEqual([
      bottomLeft,
      topLeft,
      topRight,
      bottomRight,
    ]);
  });

  it('returns clockwise corners for counter-clockwise corners', () => {
    fc.assert(
      fc.property(convexQuad, fc.nat(3), (quad, quarterTurns) => {
        const corners = [...quad].reverse();
        expect(
          getSignedArea(getUprightCorners({ corners, quarterTurns })),
        ).toBeGreaterThan(0);
      }),
      ASSERT_OPTIONS,
    );
  });
});
