import { scaleToLongSide } from '@/imaging/geometry';
import {
  createScaleMatrix,
  invertMatrix,
  transformPoint,
} from '@/imaging/matrix';
import type { Transform } from '@/imaging/raster';
import type { Rect } from '@/types/geometry';

import { createFaceCrop, type FaceCropOptions, isSameFace } from './faceBox';
import { type NetInput, runNet } from './faceNet';

interface ScoredBox extends Rect {
  score: number;
}

/** Detector input sizes in the order tried. A larger size detects smaller faces. */
const INPUT_SIZES = [416, 224, 800];
const SCORE_THRESHOLD = { candidate: 0.3, verified: 0.5, upright: 0.75 };
const QUARTER_TURNS = [Math.PI / 2, Math.PI, -Math.PI / 2];

const VERIFICATION_CROP: FaceCropOptions = { inputSize: 160, boxFraction: 0.5 };

/** Runs the detector on `transform`'s output and returns boxes in source pixels, by descending score. */
const locateBoxes = async (
  input: NetInput,
  transform: Transform,
  scoreThreshold: number,
): Promise<ScoredBox[]> => {
  const inputSize = Math.max(transform.size.width, transform.size.height);
  const detections = await runNet(input, transform, (tensor) =>
    input.faceApi.nets.tinyFaceDetector.locateFaces(tensor, {
      inputSize,
      scoreThreshold,
    }),
  );
  const inputToSource = invertMatrix(transform.matrix);
  return detections.map(({ box, score }) => {
    const topLeft = transformPoint(inputToSource, box.topLeft);
    const bottomRight = transformPoint(inputToSource, box.bottomRight);
    return {
      left: topLeft.x,
      top: topLeft.y,
      width: bottomRight.x - topLeft.x,
      height: bottomRight.y - topLeft.y,
      score,
    };
  });
};

const locateInFaceCrop = async (
  input: NetInput,
  box: Rect,
  roll: number,
): Promise<ScoredBox[]> =>
  locateBoxes(
    input,
    createFaceCrop(box, { ...VERIFICATION_CROP, roll }),
    SCORE_THRESHOLD.verified,
  );

/**
 * Detects again in a crop around `candidate`, which rejects false positives and refines the box. A
 * face that scores higher when rotated is not upright, and its landmarks would be wrong.
 */
const verifyBox = async (
  input: NetInput,
  candidate: ScoredBox,
): Promise<Rect | null> => {
  const boxes = await locateInFaceCrop(input, candidate, 0);
  const match = boxes.find((other) => isSameFace(candidate, other));
  if (!match) return null;
  const { score, ...box } = match;
  const uprightScore = Math.max(score, candidate.score);
  for (const roll of uprightScore < SCORE_THRESHOLD.upright
    ? QUARTER_TURNS
    : []) {
    const [rotatedBox] = await locateInFaceCrop(input, candidate, roll);
    if (rotatedBox && rotatedBox.score > uprightScore) return null;
  }
  return box;
};

export const detectBoxes = async (input: NetInput): Promise<Rect[]> => {
  const { image } = input;
  const sourceSize = { width: image.width(), height: image.height() };
  const boxes: Rect[] = [];
  for (const inputSize of INPUT_SIZES) {
    const scale = inputSize / Math.max(sourceSize.width, sourceSize.height);
    const transform = {
      matrix: createScaleMatrix(scale, scale),
      size: scaleToLongSide(sourceSize, inputSize),
    };
    for (const candidate of await locateBoxes(
      input,
      transform,
      SCORE_THRESHOLD.candidate,
    )) {
      const box = await verifyBox(input, candidate);
      if (box && !boxes.some((other) => isSameFace(box, other)))
        boxes.push(box);
    }
    if (boxes.length > 0) break;
  }
  return boxes;
};
