import type { Point, Quad, Rect, Size } from '@/types/geometry';

export const getDistance = (first: Point, second: Point): number => {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
};

export const getMidpoint = (first: Point, second: Point): Point => {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
};

export const getRectCorners = ({ left, top, width, height }: Rect): Quad => {
  'worklet';
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
};

export const mapQuad = (
  quad: Quad,
  mapCorner: (corner: Point, index: number) => Point,
): Quad => {
  'worklet';
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
};

/** Scales `size` to whole pixels so that its long side equals `longSide`. */
export const scaleToLongSide = (size: Size, longSide: number): Size => {
  const scale = longSide / Math.max(size.width, size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
};

export const getBounds = (points: Point[]): Rect => {
  'worklet';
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
