import {
  getDistance,
  getMidpoint,
  getRectCorners,
  mapQuad,
  scaleToLongSide,
} from './geometry';

const RECT = { left: 1, top: 2, width: 10, height: 20 };

describe('geometry', () => {
  it('getDistance returns the distance between two points', () => {
    expect(getDistance({ x: 1, y: 1 }, { x: 4, y: 5 })).toBe(5);
  });

  it('getMidpoint returns the midpoint of two points', () => {
    expect(getMidpoint({ x: 1, y: 1 }, { x: 3, y: 5 })).toEqual({ x: 2, y: 3 });
  });

  it('getRectCorners returns the corners clockwise from the top-left', () => {
    expect(getRectCorners(RECT)).toEqual([
      { x: 1, y: 2 },
      { x: 11, y: 2 },
      { x: 11, y: 22 },
      { x: 1, y: 22 },
    ]);
  });

  it('mapQuad maps each corner with its index', () => {
    const quad = mapQuad(getRectCorners(RECT), ({ x }, index) => ({
      x,
      y: index,
    }));
    expect(quad).toEqual([
      { x: 1, y: 0 },
      { x: 11, y: 1 },
      { x: 11, y: 2 },
      { x: 1, y: 3 },
    ]);
  });

  it('scaleToLongSide rounds to integers', () => {
    expect(scaleToLongSide({ width: 400, height: 600 }, 100)).toEqual({
      width: 67,
      height: 100,
    });
  });

  it('scaleToLongSide keeps the short side at 1 px or more', () => {
    expect(scaleToLongSide({ width: 4000, height: 1 }, 100).height).toBe(1);
  });
});
