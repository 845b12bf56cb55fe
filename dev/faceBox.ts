import { getDistance } from '@/imaging/geometry';
import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/imaging/matrix';
import type { Transform } from '@/imaging/raster';
import type { Point, Rect } from '@/types/geometry';

export interface FaceCropOptions {
  /** Side of the square output, in pixels. */
  inputSize: number;
  /** The box's long side as a fraction of `inputSize`. */
  boxFraction: number;
  /** The face's clockwise angle in radians, which the transform removes. */
  roll?: number;
  isMirrored?: boolean;
}

const getBoxCenter = ({ left, top, width, height }: Rect): Point => ({
  x: left + width / 2,
  y: top + height / 2,
});

export const isSameFace = (first: Rect, second: Rect): boolean =>
  getDistance(getBoxCenter(first), getBoxCenter(second)) < first.width / 2;

/** Returns the transform that centers `box` in a square net input. */
export const createFaceCrop = (
  box: Rect,
  { inputSize, boxFraction, roll = 0, isMirrored = false }: FaceCropOptions,
): Transform => {
  const center = getBoxCenter(box);
  const scale = (inputSize * boxFraction) / Math.max(box.width, box.height);
  const matrix = [
    createTranslationMatrix(-center.x, -center.y),
    createRotationMatrix(-roll),
    createScaleMatrix(isMirrored ? -scale : scale, scale),
    createTranslationMatrix(inputSize / 2, inputSize / 2),
  ].reduce(composeMatrices);
  return { matrix, size: { width: inputSize, height: inputSize } };
};
