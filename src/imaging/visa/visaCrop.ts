import { clampValue, toRadians } from '@/helpers/math';
import type { Matrix, Point, Size } from '@/types/geometry';
import type { VisaAdjust } from '@/types/visa';

import { invertMatrix, transformPoint } from '../matrix';
import {
  MAX_ROTATION_DEG,
  VISA_OUTPUT_SIZE,
  VISA_SCALE_RANGE,
} from './visaTargets';

/** One incremental step, in output pixels: zoom and rotate about `focalPoint`, then translate. */
export interface VisaGesture {
  translation: Point;
  scaleFactor: number;
  rotationDeg: number;
  focalPoint: Point;
}

/** A source pixel and the output pixel that it should map to. */
export interface Anchor {
  sourcePoint: Point;
  outputPoint: Point;
}

/** Returns the output pixels per source pixel at which `windowSize` just fits the source. */
const getCoverEnlargement = (windowSize: Size, sourceSize: Size): number => {
  'worklet';
  return Math.max(
    windowSize.width / sourceSize.width,
    windowSize.height / sourceSize.height,
  );
};

/** Returns the size, in output pixels, of the window's bounding box along the source's axes. */
const getWindowBounds = (rotationDeg: number): Size => {
  'worklet';
  const { width, height } = VISA_OUTPUT_SIZE;
  const cosine = Math.cos(toRadians(rotationDeg));
  const sine = Math.abs(Math.sin(toRadians(rotationDeg)));
  return {
    width: width * cosine + height * sine,
    height: width * sine + height * cosine,
  };
};

/** Returns output pixels per source pixel. Above 1 the crop is enlarged. */
export const getVisaEnlargement = (
  adjust: VisaAdjust,
  sourceSize: Size,
): number => {
  'worklet';
  return adjust.scale * getCoverEnlargement(VISA_OUTPUT_SIZE, sourceSize);
};

/** Maps source pixels to output pixels. The editor, the chips and the renderer all use it. */
export const getVisaMatrix = (adjust: VisaAdjust, sourceSize: Size): Matrix => {
  'worklet';
  const enlargement = getVisaEnlargement(adjust, sourceSize);
  const cosine = enlargement * Math.cos(toRadians(adjust.rotationDeg));
  const sine = enlargement * Math.sin(toRadians(adjust.rotationDeg));
  const centerX = sourceSize.width / 2 + adjust.offsetX;
  const centerY = sourceSize.height / 2 + adjust.offsetY;
  // prettier-ignore
  return [
    cosine, -sine, VISA_OUTPUT_SIZE.width / 2 - cosine * centerX + sine * centerY,
    sine, cosine, VISA_OUTPUT_SIZE.height / 2 - sine * centerX - cosine * centerY,
    0, 0, 1,
  ];
};

/** Limits rotation, then scale, then offset, so that the window lies inside the source. */
export const clampVisaAdjust = (
  adjust: VisaAdjust,
  sourceSize: Size,
): VisaAdjust => {
  'worklet';
  const rotationDeg = clampValue(
    adjust.rotationDeg,
    -MAX_ROTATION_DEG,
    MAX_ROTATION_DEG,
  );
  const bounds = getWindowBounds(rotationDeg);
  const baseEnlargement = getCoverEnlargement(VISA_OUTPUT_SIZE, sourceSize);
  const coverScale = getCoverEnlargement(bounds, sourceSize) / baseEnlargement;
  const scale = clampValue(
    adjust.scale,
    Math.max(VISA_SCALE_RANGE.min, coverScale),
    VISA_SCALE_RANGE.max,
  );
  const enlargement = scale * baseEnlargement;
  const maxOffsetX = (sourceSize.width - bounds.width / enlargement) / 2;
  const maxOffsetY = (sourceSize.height - bounds.height / enlargement) / 2;
  return {
    scale,
    offsetX: clampValue(adjust.offsetX, -maxOffsetX, maxOffsetX),
    offsetY: clampValue(adjust.offsetY, -maxOffsetY, maxOffsetY),
    rotationDeg,
    faceFound: adjust.faceFound,
  };
};

/**
 * Pans the window to satisfy `anchor` as nearly as the source allows. Scale and rotation are
 * clamped before the pan is derived, so exceeding their limits does not move the anchor.
 */
export const anchorVisaAdjust = (
  adjust: VisaAdjust,
  sourceSize: Size,
  { sourcePoint, outputPoint }: Anchor,
): VisaAdjust => {
  'worklet';
  const clamped = clampVisaAdjust(adjust, sourceSize);
  const currentPoint = transformPoint(
    invertMatrix(getVisaMatrix(clamped, sourceSize)),
    outputPoint,
  );
  return clampVisaAdjust(
    {
      ...clamped,
      offsetX: clamped.offsetX + sourcePoint.x - currentPoint.x,
      offsetY: clamped.offsetY + sourcePoint.y - currentPoint.y,
    },
    sourceSize,
  );
};

/** Applies one gesture step and clamps the result. */
export const applyVisaGesture = (
  adjust: VisaAdjust,
  sourceSize: Size,
  { translation, scaleFactor, rotationDeg, focalPoint }: VisaGesture,
): VisaAdjust => {
  'worklet';
  const sourcePoint = transformPoint(
    invertMatrix(getVisaMatrix(adjust, sourceSize)),
    focalPoint,
  );
  const outputPoint = {
    x: focalPoint.x + translation.x,
    y: focalPoint.y + translation.y,
  };
  const next = anchorVisaAdjust(
    {
      ...adjust,
      scale: adjust.scale * scaleFactor,
      rotationDeg: adjust.rotationDeg + rotationDeg,
    },
    sourceSize,
    { sourcePoint, outputPoint },
  );
  // A pinch whose pointers coincide reports NaN, which would otherwise persist in the project.
  return Number.isFinite(next.offsetX + next.offsetY) ? next : adjust;
};
