import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { VisaDetection } from '@/types/project';
import type { DetectedFace } from '@/types/visa';

import { estimateCrown, MIN_CROWN_HEIGHT } from './estimateCrown';
import { type FaceAxis, getAxisPoint, getFaceAxis } from './faceAxis';

/** Head height over face box height, for an image in which the crown is not found. */
const HEAD_TO_BOX_RATIO = 1.3;

const getBoxArea = ({ box }: DetectedFace): number => box.width * box.height;

const getCrownFromBox = (axis: FaceAxis, box: Rect): Point =>
  getAxisPoint(
    axis,
    Math.max(
      HEAD_TO_BOX_RATIO * box.height - axis.eyeToChin,
      MIN_CROWN_HEIGHT * axis.eyeToChin,
    ),
  );

/** Measures the head of the largest of `faces` in `image`. */
export const detectHead = (
  graphics: Graphics,
  image: SkImage,
  faces: DetectedFace[],
): VisaDetection => {
  const [face] = [...faces].sort(
    (first, second) => getBoxArea(second) - getBoxArea(first),
  );
  if (!face) return { head: null, faceCount: 0 };
  const axis = getFaceAxis(face);
  const crown =
    estimateCrown(graphics, image, axis) ?? getCrownFromBox(axis, face.box);
  return {
    head: {
      crown,
      eyeCenter: axis.eyeCenter,
      chin: getAxisPoint(axis, -axis.eyeToChin),
      rollDeg: axis.rollDeg,
    },
    faceCount: faces.length,
  };
};
