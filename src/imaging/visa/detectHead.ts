import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';
import type { DetectedFace, VisaDetection } from '@/types/project';

import { estimateCrown } from './estimateCrown';
import { getAxisPoint, getFaceAxis } from './faceAxis';

/** Head height over face box height, for an image in which the crown is not found. */
const HEAD_TO_BOX_RATIO = 1.3;

const getBoxArea = ({ box }: DetectedFace): number => box.width * box.height;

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
    estimateCrown(graphics, image, axis) ??
    getAxisPoint(axis, HEAD_TO_BOX_RATIO * face.box.height - axis.eyeToChin);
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
