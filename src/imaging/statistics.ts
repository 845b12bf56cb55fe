import { createRange } from '@/helpers/math';
import type { Point } from '@/types/geometry';

/** Returns `first`, `first + step`, … up to and including `last`. */
export const getRange = (first: number, last: number, step = 1): number[] =>
  createRange(Math.round((last - first) / step) + 1).map(
    (index) => first + index * step,
  );

export const getSum = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Returns 0 without `values`. */
export const getMean = (values: number[]): number =>
  getSum(values) / Math.max(1, values.length);

/** Returns 0 without `values`. */
export const getMedian = (values: number[]): number =>
  [...values].sort((first, second) => first - second)[values.length >> 1] ?? 0;

/** Returns the first of `items` with the highest score. `items` must not be empty. */
export const findMaxBy = <Item>(
  items: Item[],
  getScore: (item: Item) => number,
): Item => {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))]!;
};

/** Returns the least-squares line through `points`, as a function of x. */
export const fitLine = (points: Point[]): ((x: number) => number) => {
  const meanX = getMean(points.map(({ x }) => x));
  const meanY = getMean(points.map(({ y }) => y));
  const slope =
    getSum(points.map(({ x, y }) => (x - meanX) * (y - meanY))) /
    getSum(points.map(({ x }) => (x - meanX) ** 2));
  return (x) => meanY + slope * (x - meanX);
};
