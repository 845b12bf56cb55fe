import type { SkImage } from '@shopify/react-native-skia';

import { toRadians } from '@/helpers/math';
import type { Matrix, Rect, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { HeadGeometry } from '@/types/visa';

import { getBounds, getDistance, getRectCorners } from '../geometry';
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
  invertMatrix,
  transformPoint,
} from '../matrix';
import { type PixelBuffer, samplePixels } from '../raster';
import { sampleSharpness } from './sampleRegion';
import type { SharpnessSample } from './sharpness';

type Pair = [left: PixelBuffer, right: PixelBuffer];

export interface FaceSamples {
  /** The openings of the eyes. */
  eyes: Pair;
  /** Just below the eyes: behind any lens, and more than twice as tall as the rim of clear glasses. */
  lowerLids: Pair;
  cheeks: Pair;
  /** Both cheeks and the nose, which neither hair nor a beard covers. */
  skin: PixelBuffer;
  features: SharpnessSample;
}

/*
 * Rectangles are in face coordinates: the origin lies between the eyes, y runs to the chin, and the
 * unit is the distance from the eyes to the chin. A pair is given by its right half.
 */
export const FACE_RECT: Rect = {
  left: -0.5,
  top: -0.25,
  width: 1,
  height: 1.05,
};
export const EYES_RECT: Rect = {
  left: -0.55,
  top: -0.2,
  width: 1.1,
  height: 0.4,
};
const EYE_RECT: Rect = { left: 0.15, top: -0.05, width: 0.3, height: 0.1 };
const LOWER_LID_RECT: Rect = {
  left: 0.17,
  top: 0.05,
  width: 0.22,
  height: 0.16,
};
const CHEEK_RECT: Rect = { left: 0.18, top: 0.25, width: 0.24, height: 0.2 };
const SKIN_RECT: Rect = { left: -0.35, top: 0.15, width: 0.7, height: 0.27 };

/** Pixels per unit. The sclera of a narrow eye needs nearly the output's resolution. */
const RESOLUTION = { eyes: 160, skin: 50 };

const getFaceToOutputMatrix = ({
  eyeCenter,
  chin,
  rollDeg,
}: HeadGeometry): Matrix => {
  const eyeToChin = getDistance(eyeCenter, chin);
  return [
    createScaleMatrix(eyeToChin, eyeToChin),
    createRotationMatrix(toRadians(rollDeg)),
    createTranslationMatrix(eyeCenter.x, eyeCenter.y),
  ].reduce(composeMatrices);
};

/** Returns the bounds of `rect`, given in face coordinates, in fractions of `outputSize`. */
export const getFaceRegion = (
  head: HeadGeometry,
  rect: Rect,
  outputSize: Size,
): Rect => {
  const matrix = getFaceToOutputMatrix(head);
  const corners = getRectCorners(rect).map((corner) =>
    transformPoint(matrix, corner),
  );
  return getBounds(
    corners.map(({ x, y }) => ({
      x: x / outputSize.width,
      y: y / outputSize.height,
    })),
  );
};

/** Samples the parts of the face. `FACE_RECT` must lie inside `output`. */
export const sampleFace = (
  graphics: Graphics,
  output: SkImage,
  head: HeadGeometry,
): FaceSamples => {
  const outputToFace = invertMatrix(getFaceToOutputMatrix(head));
  const sampleRect = (
    { left, top, width, height }: Rect,
    resolution: number,
  ): PixelBuffer =>
    samplePixels(graphics, output, {
      matrix: [
        outputToFace,
        createTranslationMatrix(-left, -top),
        createScaleMatrix(resolution, resolution),
      ].reduce(composeMatrices),
      size: {
        width: Math.round(width * resolution),
        height: Math.round(height * resolution),
      },
    });
  const samplePair = (rect: Rect, resolution: number): Pair => [
    sampleRect({ ...rect, left: -rect.left - rect.width }, resolution),
    sampleRect(rect, resolution),
  ];
  const outputSize = { width: output.width(), height: output.height() };
  return {
    eyes: samplePair(EYE_RECT, RESOLUTION.eyes),
    lowerLids: samplePair(LOWER_LID_RECT, RESOLUTION.skin),
    cheeks: samplePair(CHEEK_RECT, RESOLUTION.skin),
    skin: sampleRect(SKIN_RECT, RESOLUTION.skin),
    features: sampleSharpness(
      graphics,
      output,
      getFaceRegion(head, FACE_RECT, outputSize),
      1,
    ),
  };
};
