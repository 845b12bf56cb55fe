import { toDegrees } from '@/helpers/math';
import { getBounds, getDistance, getMidpoint } from '@/imaging/geometry';
import { createRotationMatrix, transformPoint } from '@/imaging/matrix';
import type { Point, Rect } from '@/types/geometry';
import type { DetectedFace } from '@/types/visa';

export interface Landmarks {
  /** The eye with the smaller x first. */
  eyes: [Point, Point];
  chin: Point;
  /** The bounding box of all points. */
  bounds: Rect;
  /** Clockwise angle of the eyes, in radians. */
  roll: number;
  yawDeg: number;
  pitchDeg: number;
}

/** Index ranges in the 68-point layout. */
const POINT_RANGES = {
  firstEar: [0, 2],
  chin: [8, 9],
  secondEar: [15, 17],
  firstEye: [36, 42],
  secondEye: [42, 48],
} as const;

/**
 * The ends of the jaw line relative to the eyes in a frontal face, as fractions of the distance
 * between them. The effective depth is smaller for yaw, since the points follow the silhouette.
 */
const EAR_OFFSET = { below: 0.09, yawDepth: 0.3, pitchDepth: 0.5 };

const getCentroid = (points: Point[]): Point => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

/** The ears lie behind the eyes, so yaw and pitch offset the ears' midpoint from the eyes'. */
const estimatePose = (
  points: Point[],
  eyeCenter: Point,
  roll: number,
): Pick<Landmarks, 'yawDeg' | 'pitchDeg'> => {
  const first = getCentroid(points.slice(...POINT_RANGES.firstEar));
  const second = getCentroid(points.slice(...POINT_RANGES.secondEar));
  const earCenter = getMidpoint(first, second);
  const earDistance = getDistance(first, second);
  const offset = transformPoint(createRotationMatrix(-roll), {
    x: (earCenter.x - eyeCenter.x) / earDistance,
    y: (earCenter.y - eyeCenter.y) / earDistance,
  });
  return {
    yawDeg: toDegrees(Math.atan2(-offset.x, EAR_OFFSET.yawDepth)),
    pitchDeg: toDegrees(
      Math.atan2(offset.y - EAR_OFFSET.below, EAR_OFFSET.pitchDepth),
    ),
  };
};

/** Summarizes face-api's 68 landmark points. */
export const readLandmarks = (points: Point[]): Landmarks => {
  const first = getCentroid(points.slice(...POINT_RANGES.firstEye));
  const second = getCentroid(points.slice(...POINT_RANGES.secondEye));
  const [left, right] = first.x < second.x ? [first, second] : [second, first];
  const roll = Math.atan2(right.y - left.y, right.x - left.x);
  return {
    eyes: [left, right],
    chin: getCentroid(points.slice(...POINT_RANGES.chin)),
    bounds: getBounds(points),
    roll,
    ...estimatePose(points, getMidpoint(left, right), roll),
  };
};

/** Averages the landmarks of a face and of its mirror image, which cancels the net's left-right bias. */
export const mergeLandmarks = (
  box: Rect,
  direct: Landmarks,
  mirrored: Landmarks,
): DetectedFace => ({
  box,
  eyes: [
    getMidpoint(direct.eyes[0], mirrored.eyes[0]),
    getMidpoint(direct.eyes[1], mirrored.eyes[1]),
  ],
  chin: getMidpoint(direct.chin, mirrored.chin),
  yawDeg: (direct.yawDeg + mirrored.yawDeg) / 2,
  pitchDeg: (direct.pitchDeg + mirrored.pitchDeg) / 2,
});
