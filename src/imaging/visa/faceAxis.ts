import { toDegrees, toRadians } from '@/helpers/math';
import type { Point, Rect } from '@/types/geometry';
import type { DetectedFace } from '@/types/visa';

import { getMidpoint } from '../geometry';

/** The line through the midpoint of the eyes, perpendicular to the line between them. */
export interface FaceAxis {
  eyeCenter: Point;
  rollDeg: number;
  /** Distance along the axis, in source pixels. */
  eyeToChin: number;
}

/** A face box spans forehead to chin, which puts the eyes about a third of the way down. */
const EYE_DEPTH_IN_BOX = 0.35;

/** Returns the point `distance` source pixels above the eyes; below them when negative. */
export const getAxisPoint = (
  { eyeCenter, rollDeg }: FaceAxis,
  distance: number,
): Point => ({
  x: eyeCenter.x + distance * Math.sin(toRadians(rollDeg)),
  y: eyeCenter.y - distance * Math.cos(toRadians(rollDeg)),
});

const getBoxAxis = ({ left, top, width, height }: Rect): FaceAxis => ({
  eyeCenter: { x: left + width / 2, y: top + EYE_DEPTH_IN_BOX * height },
  rollDeg: 0,
  eyeToChin: (1 - EYE_DEPTH_IN_BOX) * height,
});

/** Derives the axis from the landmarks, and from `box` where they are absent or inconsistent. */
export const getFaceAxis = ({ box, eyes, chin }: DetectedFace): FaceAxis => {
  const boxAxis = getBoxAxis(box);
  const eyeCenter = eyes ? getMidpoint(...eyes) : boxAxis.eyeCenter;
  const roll = eyes
    ? Math.atan2(eyes[1].y - eyes[0].y, eyes[1].x - eyes[0].x)
    : 0;
  const eyeToChin = chin
    ? (chin.y - eyeCenter.y) * Math.cos(roll) -
      (chin.x - eyeCenter.x) * Math.sin(roll)
    : box.top + box.height - eyeCenter.y;
  return eyeToChin > 0
    ? { eyeCenter, rollDeg: toDegrees(roll), eyeToChin }
    : boxAxis;
};
