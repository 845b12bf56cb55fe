import type { Face } from '@react-native-ml-kit/face-detection';
import FaceDetection from '@react-native-ml-kit/face-detection';

import { AppError } from '@/types/errors';
import type { FaceDetectionService } from '@/types/services';
import type { DetectedFace } from '@/types/visa';

import { getDocumentFile } from './files/locations';

/** ML Kit's face contour has 36 points, clockwise from the top of the forehead. */
const CHIN_POINT_INDEX = 18;

// The library's types declare every landmark, contour and angle, but the native code omits
// missing ones.
const getEyes = ({ landmarks }: Face): DetectedFace['eyes'] => {
  const leftEye = landmarks?.leftEye?.position;
  const rightEye = landmarks?.rightEye?.position;
  if (!leftEye || !rightEye) return null;
  return leftEye.x <= rightEye.x ? [leftEye, rightEye] : [rightEye, leftEye];
};

const toDetectedFace = (face: Face): DetectedFace => ({
  box: face.frame,
  eyes: getEyes(face),
  chin: face.contours?.face?.points[CHIN_POINT_INDEX] ?? null,
  yawDeg: face.rotationY ?? null,
  pitchDeg: face.rotationX ?? null,
});

export const faceDetectionService: FaceDetectionService = {
  detectFaces: async (path) => {
    const file = getDocumentFile(path);
    // On iOS a missing file raises a native exception that JavaScript cannot catch.
    if (!file.exists) {
      throw new AppError('sourceMissing', `No file at path ${path}`);
    }
    // With contours alone, ML Kit returns only the most prominent face.
    const faces = await FaceDetection.detect(file.uri, {
      performanceMode: 'accurate',
      landmarkMode: 'all',
      contourMode: 'all',
    });
    return faces.map(toDetectedFace);
  },
};
