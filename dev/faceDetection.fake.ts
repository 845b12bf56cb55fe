import type { SkImage } from '@shopify/react-native-skia';
import type * as FaceApiModule from '@vladmandic/face-api';

import { decodeImage } from '@/imaging/decode';
import { scaleToLongSide } from '@/imaging/geometry';
import {
  createScaleMatrix,
  invertMatrix,
  transformPoint,
} from '@/imaging/matrix';
import { samplePixels, type Transform } from '@/imaging/raster';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { FaceDetectionService, FileSystemService } from '@/types/services';
import type { DetectedFace } from '@/types/visa';

import { type CloseUpOptions, createCloseUp, isSameFace } from './faceBox';
import { type Landmarks, mergeLandmarks, readLandmarks } from './faceLandmarks';

export type FaceApi = typeof FaceApiModule;

interface Dependencies {
  /** The face-api module, with its backend ready and the nets of `getFaceNets` loaded. */
  faceApi: FaceApi;
  graphics: Graphics;
  fileSystem: FileSystemService;
}

/** Detector input sizes in the order tried. A larger one finds smaller faces. */
const INPUT_SIZES = [416, 224, 800];
const SCORE_THRESHOLD = { candidate: 0.3, verified: 0.5 };

const VERIFICATION: CloseUpOptions = { inputSize: 160, boxFraction: 0.5 };
const LANDMARKS: CloseUpOptions = { inputSize: 112, boxFraction: 0.85 };

/** Returns the nets to load, each with `loadFromUri` or `loadFromDisk`, before detecting. */
export const getFaceNets = ({ nets }: FaceApi) => [
  nets.tinyFaceDetector,
  nets.faceLandmark68Net,
];

/** Stands in for ML Kit with face-api's tiny detector and 68-point landmarks. */
export const createFakeFaceDetection = ({
  faceApi,
  graphics,
  fileSystem,
}: Dependencies): FaceDetectionService => {
  const runNet = async <Result>(
    image: SkImage,
    transform: Transform,
    run: (input: FaceApiModule.TNetInput) => PromiseLike<Result>,
  ): Promise<Result> => {
    const { data, width, height } = samplePixels(graphics, image, transform);
    const rgb = data.filter((_, index) => index % 4 !== 3);
    const input = faceApi.tf.tensor3d(rgb, [height, width, 3]);
    try {
      return await run(input);
    } finally {
      input.dispose();
    }
  };

  /** Runs the detector on `transform`'s output and returns boxes in source pixels, best first. */
  const locateBoxes = async (
    image: SkImage,
    transform: Transform,
    scoreThreshold: number,
  ): Promise<Rect[]> => {
    const inputSize = Math.max(transform.size.width, transform.size.height);
    const detections = await runNet(image, transform, (input) =>
      faceApi.nets.tinyFaceDetector.locateFaces(input, {
        inputSize,
        scoreThreshold,
      }),
    );
    const inputToSource = invertMatrix(transform.matrix);
    return detections.map(({ box }) => {
      const topLeft = transformPoint(inputToSource, box.topLeft);
      const bottomRight = transformPoint(inputToSource, box.bottomRight);
      return {
        left: topLeft.x,
        top: topLeft.y,
        width: bottomRight.x - topLeft.x,
        height: bottomRight.y - topLeft.y,
      };
    });
  };

  /** Detects again in a close-up of `box`, which rejects false candidates and tightens the box. */
  const verifyBox = async (image: SkImage, box: Rect): Promise<Rect | null> => {
    const transform = createCloseUp(box, VERIFICATION);
    const boxes = await locateBoxes(image, transform, SCORE_THRESHOLD.verified);
    return boxes.find((other) => isSameFace(box, other)) ?? null;
  };

  const detectBoxes = async (image: SkImage): Promise<Rect[]> => {
    const sourceSize = { width: image.width(), height: image.height() };
    const boxes: Rect[] = [];
    for (const inputSize of INPUT_SIZES) {
      const scale = inputSize / Math.max(sourceSize.width, sourceSize.height);
      const transform = {
        matrix: createScaleMatrix(scale, scale),
        size: scaleToLongSide(sourceSize, inputSize),
      };
      for (const candidate of await locateBoxes(
        image,
        transform,
        SCORE_THRESHOLD.candidate,
      )) {
        const box = await verifyBox(image, candidate);
        if (box && !boxes.some((other) => isSameFace(box, other)))
          boxes.push(box);
      }
      if (boxes.length > 0) break;
    }
    return boxes;
  };

  const detectLandmarks = async (
    image: SkImage,
    { bounds, roll }: Pick<Landmarks, 'bounds' | 'roll'>,
    isMirrored: boolean,
  ): Promise<Landmarks> => {
    const transform = createCloseUp(bounds, { ...LANDMARKS, roll, isMirrored });
    const result = await runNet(image, transform, (input) =>
      faceApi.nets.faceLandmark68Net.detectLandmarks(input),
    );
    const inputToSource = invertMatrix(transform.matrix);
    return readLandmarks(
      [result]
        .flat()
        .flatMap(({ positions }) => positions)
        .map((point) => transformPoint(inputToSource, point)),
    );
  };

  /** Each pass levels and centers the face by the last, which removes the jitter of `box`. */
  const measureFace = async (
    image: SkImage,
    box: Rect,
  ): Promise<DetectedFace | null> => {
    const coarse = await detectLandmarks(
      image,
      { bounds: box, roll: 0 },
      false,
    );
    const aligned = await detectLandmarks(image, coarse, false);
    const direct = await detectLandmarks(image, aligned, false);
    const mirrored = await detectLandmarks(image, aligned, true);
    return mergeLandmarks(box, direct, mirrored);
  };

  return {
    detectFaces: async (path) => {
      const bytes = await fileSystem.readFile(path);
      const image = decodeImage(graphics, bytes, 'srgb');
      try {
        const faces: DetectedFace[] = [];
        for (const box of await detectBoxes(image)) {
          const face = await measureFace(image, box);
          if (face) faces.push(face);
        }
        return faces;
      } finally {
        image.dispose();
      }
    },
  };
};
