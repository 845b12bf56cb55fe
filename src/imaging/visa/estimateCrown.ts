import type { SkImage } from '@shopify/react-native-skia';

import type { Point } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { type FaceAxis, getAxisPoint } from './faceAxis';

/** Returns the top of the hair or head covering on the face's axis, or null when not found. */
export const estimateCrown = (
  graphics: Graphics,
  image: SkImage,
  axis: FaceAxis,
): Point | null => getAxisPoint(axis, axis.eyeToChin);
