import { isDeepEqual } from './equality';

describe('isDeepEqual', () => {
  it.each([
    [1, 1],
    [null, null],
    [
      { x: 1, y: 2 },
      { y: 2, x: 1 },
    ],
    [{ corners: [{ x: 1 }] }, { corners: [{ x: 1 }] }],
    // JSON stores -0 as 0, which must not count as an edit.
    [{ x: -0 }, { x: 0 }],
  ])('is true for %j and %j', (first, second) => {
    expect(isDeepEqual(first, second)).toBe(true);
  });

  it.each([
    [1, '1'],
    [null, {}],
    [{ x: 1 }, { x: 1, y: 2 }],
    [{ x: 1 }, { y: 1 }],
    [
      [1, 2],
      [2, 1],
    ],
    [{ corners: [{ x: 1 }] }, { corners: [{ x: 2 }] }],
  ])('is false for %j and %j, in either order', (first, second) => {
    expect(isDeepEqual(first, second)).toBe(false);
    expect(isDeepEqual(second, first)).toBe(false);
  });
});
