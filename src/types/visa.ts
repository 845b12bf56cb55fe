import type { Point, Rect } from './geometry';

export interface VisaAdjust {
  /** 1 to 6. At 1 the window is the largest unrotated 2:3 rectangle inside the source. */
  scale: number;
  /** Window center minus source center, in source pixels. */
  offsetX: number;
  offsetY: number;
  /** Rotation of the image inside the window, -15 to 15; positive is clockwise. */
  rotationDeg: number;
  faceFound: boolean;
}

/** One result of the face detector, in source pixels. */
export interface DetectedFace {
  box: Rect;
  /** The eye with the smaller x first. */
  eyes: [Point, Point] | null;
  chin: Point | null;
}

/** Landmarks on the head's vertical axis, in source pixels. */
export interface HeadGeometry {
  crown: Point;
  eyeCenter: Point;
  chin: Point;
  /** Angle of the line through the eyes; positive is clockwise. */
  rollDeg: number;
}
