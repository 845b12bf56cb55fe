import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { DetectedFace, HeadGeometry } from '@/types/visa';

import { estimateCrown, MIN_CROWN_HEIGHT } from './estimateCrown';
import { type FaceAxis, getAxisPoint, getFaceAxis } from './faceAxis';

/** Head height over face box height, for an image in which the crown is not found. */
const HEAD_TO_BOX_RATIO = 1.3;

/** Head width, ears included, over the distance from the eyes to the chin. */
const WIDTH_TO_FACE_RATIO = 1.35;

/** Bounds the time on a crowd. Smaller faces get a guessed crown. */
export const MAX_TRACED_HEAD_COUNT = 6;

const getBoxArea = ({ box }: DetectedFace): number => box.width * box.height;

const getCrownFromBox = (axis: FaceAxis, box: Rect): Point =>
  getAxisPoint(
    axis,
    Math.max(
      HEAD_TO_BOX_RATIO * box.height - axis.eyeToChin,
      MIN_CROWN_HEIGHT * axis.eyeToChin,
    ),
  );

/** Measures the head of each of `faces` in `image`, largest first. */
export const detectHeads = async (
  graphics: Graphics,
  image: SkImage,
  faces: DetectedFace[],
): Promise<HeadGeometry[]> => {
  const sortedFaces = [...faces].sort(
    (first, second) => getBoxArea(second) - getBoxArea(first),
  );
  const heads: HeadGeometry[] = [];
  for (const face of sortedFaces) {
    const axis = getFaceAxis(face);
    const crown =
      heads.length < MAX_TRACED_HEAD_COUNT
        ? estimateCrown(graphics, image, axis)
        : null;
    heads.push({
      crown: crown ?? getCrownFromBox(axis, face.box),
      crownStatus: crown ? 'traced' : 'guessed',
      eyeCenter: axis.eyeCenter,
      chin: getAxisPoint(axis, -axis.eyeToChin),
      width: WIDTH_TO_FACE_RATIO * axis.eyeToChin,
      rollDeg: axis.rollDeg,
      yawDeg: face.yawDeg,
      pitchDeg: face.pitchDeg,
    });
  }
  return heads;
};
