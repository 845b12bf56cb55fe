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

/** An angle is null when the detector did not report it. */
export interface HeadPose {
  /** Positive when the face turns toward the image's right. */
  yawDeg: number | null;
  /** Positive when the face looks up. */
  pitchDeg: number | null;
}

/** One result of the face detector, in source pixels. */
export interface DetectedFace extends HeadPose {
  box: Rect;
  /** The eye with the smaller x first. */
  eyes: [Point, Point] | null;
  chin: Point | null;
}

/**
 * `traced`: a clear outline lies inside the source. `cropped`: the outline crosses the source's border.
 * `guessed`: the outline is unclear or missing, so the crown is an estimate.
 */
export const CROWN_STATUSES = ['traced', 'cropped', 'guessed'] as const;

export type CrownStatus = (typeof CROWN_STATUSES)[number];

/** In source pixels. `crown`, `eyeCenter` and `chin` lie on the head's vertical axis. */
export interface HeadGeometry extends HeadPose {
  crown: Point;
  crownStatus: CrownStatus;
  eyeCenter: Point;
  chin: Point;
  /** The outermost points of the hair or ears: the one left of the axis, then the one right of it. */
  sides: [Point, Point];
  /** Angle of the line through the eyes; positive is clockwise. */
  rollDeg: number;
}
