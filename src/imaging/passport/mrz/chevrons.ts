import type { Point } from '@/types/geometry';

import { getMean } from '../../statistics';
import { getPitch } from './characterGrid';
import { type GrayImage, WHITE } from './grayImage';
import type { MrzRow } from './verifyRow';

interface WeightedPoint extends Point {
  weight: number;
}

/** A character cell's height over its width, with room for an inexact row center. */
const CELL_ASPECT = 1.6;

/** Returns a cell's pixels, weighted by how much darker than its mean they are, in units of `pitch`. */
const getInkPoints = (
  { data, width }: GrayImage,
  center: Point,
  pitch: number,
): WeightedPoint[] => {
  const radiusX = pitch / 2;
  const radiusY = CELL_ASPECT * radiusX;
  const [left, right] = [center.x - radiusX, center.x + radiusX];
  const [top, bottom] = [center.y - radiusY, center.y + radiusY];
  const cellPixels: (Point & { value: number })[] = [];
  for (let y = Math.round(top); y < Math.round(bottom); y++) {
    for (let x = Math.round(left); x < Math.round(right); x++) {
      cellPixels.push({ x, y, value: data[y * width + x] ?? WHITE });
    }
  }
  const mean = getMean(cellPixels.map(({ value }) => value));
  return cellPixels
    .filter(({ value }) => value <= mean)
    .map(({ x, y, value }) => ({
      x: x / pitch,
      y: y / pitch,
      weight: mean - value,
    }));
};

/** The covariance of x and the distance from the middle: positive for `<`, zero for `0`. */
const measureChevron = (points: WeightedPoint[]): number => {
  const sumWeighted = (getValue: (point: Point) => number): number =>
    points.reduce((sum, point) => sum + point.weight * getValue(point), 0);
  const totalWeight = sumWeighted(() => 1);
  if (totalWeight === 0) return 0;
  const meanX = sumWeighted(({ x }) => x) / totalWeight;
  const meanY = sumWeighted(({ y }) => y) / totalWeight;
  return (
    sumWeighted(({ x, y }) => (x - meanX) * Math.abs(y - meanY)) / totalWeight
  );
};

/**
 * Positive when the `<` fillers of `rows` point left, as on an upright page. Letters and digits
 * are less asymmetric, so the fillers determine the sign unless there are few of them.
 */
export const measureChevrons = (strip: GrayImage, rows: MrzRow[]): number => {
  const scores = rows.flatMap(({ grid, characters }) =>
    characters.map(({ column, x }) =>
      measureChevron(
        getInkPoints(
          strip,
          { x, y: grid.getCenter(column).y },
          getPitch(grid, column),
        ),
      ),
    ),
  );
  return getMean(scores);
};
