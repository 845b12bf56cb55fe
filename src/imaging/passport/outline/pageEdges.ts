import type { Point } from '@/types/geometry';

import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from '../passportTargets';

export type Line = [start: Point, end: Point];

/** One edge of the predicted page, in page millimeters. */
export interface PageEdge {
  /** Edges run clockwise. */
  start: Point;
  end: Point;
  /** The standard deviation of the real edge's distance from the predicted one. */
  uncertainty: number;
  /** How far inside the prediction the real edge can lie without cutting the MRZ or the print. */
  maxInset: number;
}

const TOP_LEFT = { x: 0, y: 0 };
const TOP_RIGHT = { x: PAGE_WIDTH_MM, y: 0 };
const BOTTOM_RIGHT = { x: PAGE_WIDTH_MM, y: PAGE_HEIGHT_MM };
const BOTTOM_LEFT = { x: 0, y: PAGE_HEIGHT_MM };

// The uncertainty grows with the distance from the MRZ's first column, and issuers vary most in
// the height at which they print the MRZ.
export const TOP_EDGE: PageEdge = {
  start: TOP_LEFT,
  end: TOP_RIGHT,
  uncertainty: 3.5,
  maxInset: 7,
};
export const RIGHT_EDGE: PageEdge = {
  start: TOP_RIGHT,
  end: BOTTOM_RIGHT,
  uncertainty: 3,
  maxInset: 5,
};
export const BOTTOM_EDGE: PageEdge = {
  start: BOTTOM_RIGHT,
  end: BOTTOM_LEFT,
  uncertainty: 3,
  maxInset: 4,
};
export const LEFT_EDGE: PageEdge = {
  start: BOTTOM_LEFT,
  end: TOP_LEFT,
  uncertainty: 2,
  maxInset: 3,
};

/** Returns the point `offset` millimeters outside `edge`, at `fraction` of its length. */
export const getEdgePoint = (
  edge: PageEdge,
  fraction: number,
  offset: number,
): Point => {
  const x = edge.end.x - edge.start.x;
  const y = edge.end.y - edge.start.y;
  const normalScale = offset / Math.hypot(x, y);
  return {
    x: edge.start.x + fraction * x + normalScale * y,
    y: edge.start.y + fraction * y - normalScale * x,
  };
};
