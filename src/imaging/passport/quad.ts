import type { Point, Quad, Size } from '@/types/geometry';

import { getDistance, getRectCorners, mapQuad } from '../geometry';

/** Returns the corner at `index` modulo 4. */
export const getCorner = (quad: Quad, index: number): Point => {
  'worklet';
  return quad[(((index % 4) + 4) % 4) as 0 | 1 | 2 | 3];
};

export const getSizeCorners = ({ width, height }: Size): Quad => {
  'worklet';
  return getRectCorners({ left: 0, top: 0, width, height });
};

/** Twice the signed area of the triangle; positive when it runs clockwise on screen. */
export const getCrossProduct = (
  first: Point,
  second: Point,
  third: Point,
): number => {
  'worklet';
  return (
    (second.x - first.x) * (third.y - first.y) -
    (second.y - first.y) * (third.x - first.x)
  );
};

/** Positive when `quad` runs clockwise on screen. */
export const getSignedArea = ([first, second, third, fourth]: Quad): number => {
  'worklet';
  return (
    (getCrossProduct(first, second, third) +
      getCrossProduct(first, third, fourth)) /
    2
  );
};

/** Side `index` runs from corner `index` to the next corner. */
export const getSideLengths = (quad: Quad): number[] => {
  'worklet';
  return quad.map((corner, index) =>
    getDistance(corner, getCorner(quad, index + 1)),
  );
};

/** Returns the same cycle of corners, starting at `startIndex`. */
export const shiftCorners = (quad: Quad, startIndex: number): Quad => {
  'worklet';
  return mapQuad(quad, (_, index) => getCorner(quad, startIndex + index));
};

/** Returns the index of the corner that lies farthest toward the top-left. */
export const findTopLeftIndex = (quad: Quad): number => {
  'worklet';
  const sums = quad.map(({ x, y }) => x + y);
  return sums.indexOf(Math.min(...sums));
};

/** Returns a clockwise `quad` unchanged, and any other reordered clockwise from its top-left. */
export const orderClockwise = (quad: Quad): Quad => {
  'worklet';
  if (getSignedArea(quad) >= 0) return quad;
  const reversed: Quad = [quad[3], quad[2], quad[1], quad[0]];
  return shiftCorners(reversed, findTopLeftIndex(reversed));
};

/** Returns the largest distance by which one of `points` lies beyond a side of `boundary`; negative when all are inside. */
export const getOverhang = (points: Point[], boundary: Quad): number => {
  'worklet';
  const clockwise = orderClockwise(boundary);
  const distances = clockwise.flatMap((start, index) => {
    const end = getCorner(clockwise, index + 1);
    return points.map(
      (point) => -getCrossProduct(start, end, point) / getDistance(start, end),
    );
  });
  return Math.max(...distances);
};
