import type { Point, Rect } from '@/types/geometry';

export interface Landmarks {
  /** The eye with the smaller x first. */
  eyes: [Point, Point];
  chin: Point;
  /** The bounding box of all points. */
  bounds: Rect;
  /** Clockwise angle of the eyes, in radians. */
  roll: number;
}

/** Index ranges in the 68-point layout. */
const POINT_RANGES = {
  chin: [8, 9],
  firstEye: [36, 42],
  secondEye: [42, 48],
} as const;

const getCentroid = (points: Point[]): Point => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

const getBounds = (points: Point[]): Rect => {
  const columns = points.map(({ x }) => x);
  const rows = points.map(({ y }) => y);
  const left = Math.min(...columns);
  const top = Math.min(...rows);
  return {
    left,
    top,
    width: Math.max(...columns) - left,
    height: Math.max(...rows) - top,
  };
};

/** Summarizes face-api's 68 landmark points. */
export const readLandmarks = (points: Point[]): Landmarks => {
  const first = getCentroid(points.slice(...POINT_RANGES.firstEye));
  const second = getCentroid(points.slice(...POINT_RANGES.secondEye));
  const [left, right] = first.x < second.x ? [first, second] : [second, first];
  return {
    eyes: [left, right],
    chin: getCentroid(points.slice(...POINT_RANGES.chin)),
    bounds: getBounds(points),
    roll: Math.atan2(right.y - left.y, right.x - left.x),
  };
};
