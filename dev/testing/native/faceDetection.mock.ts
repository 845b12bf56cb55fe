/** `@react-native-ml-kit/face-detection` 2.0.1 */
import type {
  FaceDetectionOptions,
  Frame,
  Point,
} from '@react-native-ml-kit/face-detection';

import { disk, IS_IOS } from './disk';
import { createState } from './state';

/** Any landmark, contour or angle may be absent, whatever the library's types declare. */
interface NativeFace {
  frame: Frame;
  landmarks?: Record<string, { position: Point }>;
  contours?: Record<string, { points: Point[] }>;
  rotationX?: number;
  rotationY?: number;
}

export const detector = createState(() => ({
  faces: [] as NativeFace[],
  isLinked: true,
  hasCrashed: false,
}));

export default {
  detect: (
    uri: string,
    options: FaceDetectionOptions,
  ): Promise<NativeFace[]> => {
    if (!detector.isLinked) throw new Error('The package is not linked');
    if (!disk.files.has(uri)) {
      detector.hasCrashed = IS_IOS;
      return Promise.reject(new Error('Face detection failed'));
    }
    const hasContoursOnly =
      options.contourMode === 'all' && options.landmarkMode !== 'all';
    return Promise.resolve(
      hasContoursOnly ? detector.faces.slice(0, 1) : detector.faces,
    );
  },
};
