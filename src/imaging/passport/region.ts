import { clampValue } from '@/helpers/math';
import type { Point, Rect } from '@/types/geometry';

/** A region that lies outside the output is still marked, this wide, at the nearest edge. */
const MIN_REGION_SIDE = 0.05;

const getSpan = (
  values: number[],
  margin: number,
): [start: number, length: number] => {
  'worklet';
  const start = clampValue(
    Math.min(...values) - margin,
    0,
    1 - MIN_REGION_SIDE,
  );
  const end = clampValue(
    Math.max(...values) + margin,
    start + MIN_REGION_SIDE,
    1,
  );
  return [start, end - start];
};

/** Returns the bounds of `points` and a `margin`, within the output. All are fractions of the output. */
export const getRegion = (points: Point[], margin: number): Rect => {
  'worklet';
  const [left, width] = getSpan(
    points.map(({ x }) => x),
    margin,
  );
  const [top, height] = getSpan(
    points.map(({ y }) => y),
    margin,
  );
  return { left, top, width, height };
};
