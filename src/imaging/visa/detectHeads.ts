import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/helpers/scheduling';
import type { Graphics } from '@/types/graphics';
import type { DetectedFace, HeadGeometry } from '@/types/visa';

import { getFaceAxis, getFacePoint } from './faceAxis';
import { guessHeadExtent, traceHeadExtent } from './headExtent';

/** Bounds the time on a crowd. The smaller faces get a guessed crown. */
export const MAX_TRACED_HEAD_COUNT = 6;

const getBoxArea = ({ box }: DetectedFace): number => box.width * box.height;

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
  for (const [index, face] of sortedFaces.entries()) {
    const isTraced = index < MAX_TRACED_HEAD_COUNT;
    if (isTraced && index > 0) await yieldToEventLoop();
    const axis = getFaceAxis(face);
    const extent = isTraced ? traceHeadExtent(graphics, image, axis) : null;
    heads.push({
      ...(extent ?? guessHeadExtent(axis, face.box.height)),
      eyeCenter: axis.eyeCenter,
      chin: getFacePoint(axis, -1),
      rollDeg: axis.rollDeg,
      yawDeg: face.yawDeg,
      pitchDeg: face.pitchDeg,
    });
  }
  return heads;
};
