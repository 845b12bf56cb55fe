export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  left: number;
  top: number;
}

/** Four corners, clockwise from the top-left. */
export type Quad = [Point, Point, Point, Point];

/** A row-major 3 × 3 matrix with the perspective terms last, as `Skia.Matrix` takes it. */
export type Matrix = [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];
