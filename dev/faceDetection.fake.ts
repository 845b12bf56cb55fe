import { decodeImage } from '@/imaging/decode';
import { invertMatrix, transformPoint } from '@/imaging/matrix';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { FaceDetectionService, FileSystemService } from '@/types/services';
import type { DetectedFace } from '@/types/visa';

import { createFaceCrop, type FaceCropOptions } from './faceBox';
import { type Landmarks, mergeLandmarks, readLandmarks } from './faceLandmarks';
import { type FaceApi, type NetInput, runNet } from './faceNet';
import { detectBoxes } from './faceSearch';

interface Dependencies {
  /** The face-api module, with its backend ready and the nets of `getFaceNets` loaded. */
  faceApi: FaceApi;
  graphics: Graphics;
  fileSystem: FileSystemService;
}

const LANDMARK_CROP: FaceCropOptions = { inputSize: 112, boxFraction: 0.85 };

/** Returns the nets to load, each with `loadFromUri` or `loadFromDisk`, before detecting. */
export const getFaceNets = ({ nets }: FaceApi) => [
  nets.tinyFaceDetector,
  nets.faceLandmark68Net,
];

const detectLandmarks = async (
  input: NetInput,
  { bounds, roll }: Pick<Landmarks, 'bounds' | 'roll'>,
  isMirrored: boolean,
): Promise<Landmarks> => {
  const transform = createFaceCrop(bounds, {
    ...LANDMARK_CROP,
    roll,
    isMirrored,
  });
  const result = await runNet(input, transform, (tensor) =>
    input.faceApi.nets.faceLandmark68Net.detectLandmarks(tensor),
  );
  const inputToSource = invertMatrix(transform.matrix);
  return readLandmarks(
    [result]
      .flat()
      .flatMap(({ positions }) => positions)
      .map((point) => transformPoint(inputToSource, point)),
  );
};

/** Each pass aligns its crop with the previous pass's landmarks, which removes the jitter of `box`. */
const measureFace = async (
  input: NetInput,
  box: Rect,
): Promise<DetectedFace> => {
  const coarse = await detectLandmarks(input, { bounds: box, roll: 0 }, false);
  const aligned = await detectLandmarks(input, coarse, false);
  const direct = await detectLandmarks(input, aligned, false);
  const mirrored = await detectLandmarks(input, aligned, true);
  return mergeLandmarks(box, direct, mirrored);
};

/** Replaces ML Kit with face-api's tiny detector and 68-point landmarks. */
export const createFakeFaceDetection = ({
  faceApi,
  graphics,
  fileSystem,
}: Dependencies): FaceDetectionService => ({
  detectFaces: async (path) => {
    const image = decodeImage(
      graphics,
      await fileSystem.readFile(path),
      'srgb',
    );
    const input = { faceApi, graphics, image };
    try {
      const faces: DetectedFace[] = [];
      for (const box of await detectBoxes(input)) {
        faces.push(await measureFace(input, box));
      }
      return faces;
    } finally {
      image.dispose();
    }
  },
});
