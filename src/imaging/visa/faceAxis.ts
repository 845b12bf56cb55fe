import { toDegrees, toRadians } from '@/helpers/math';
import type { Point, Rect } from '@/types/geometry';
import type { DetectedFace } from '@/types/visa';

import { getMidpoint } from '../geometry';

/** The line through the midpoint of the eyes, perpendicular to the line between them. */
export interface FaceAxis {
  eyeCenter: Point;
  rollDeg: number;
  /** Distance along the axis, in source pixels. It is the length of one face unit. */
  eyeToChin: number;
}

/** A face box spans forehead to chin, which puts the eyes about a third of the way down. */
const EYE_DEPTH_IN_BOX = 0.35;

/** Returns the source point `height` above the eyes and `offset` right of the axis, in face units. */
export const getFacePoint = (
  { eyeCenter, rollDeg, eyeToChin }: FaceAxis,
  height: number,
  offset = 0,
): Point => {
  const sine = eyeToChin * Math.sin(toRadians(rollDeg));
  const cosine = eyeToChin * Math.cos(toRadians(rollDeg));
  return {
    x: eyeCenter.x + height * sine + offset * cosine,
    y: eyeCenter.y - height * cosine + offset * sine,
  };
};

/** As a fraction of the box's height. A chin nearer to the eyes is a misplaced landmark. */
const MIN_EYE_TO_CHIN = 0.25;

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
  const minEyeToChin = MIN_EYE_TO_CHIN * box.height;
  const rollDeg = toDegrees(roll);
  if (eyeToChin > minEyeToChin) return { eyeCenter, rollDeg, eyeToChin };
  // The eyes are ordered by x, so a face that is rolled by over 90° has its chin on the other side.
  if (eyeToChin < -minEyeToChin) {
    return {
      eyeCenter,
      rollDeg: rollDeg + (rollDeg > 0 ? -180 : 180),
      eyeToChin: -eyeToChin,
    };
  }
  return boxAxis;
};
