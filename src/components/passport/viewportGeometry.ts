import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/imaging/matrix';
import { clampCorner } from '@/imaging/passport/corners';
import type { Matrix, Point, Quad, Size } from '@/types/geometry';
import type { QuarterTurns } from '@/types/passport';

/** Keeps the center of a handle at its limit this many points inside the viewport. */
const HANDLE_INSET = 8;

export const MAGNIFIER_RADIUS = 56;
const MAGNIFIER_MARGIN = 12;

/** Maps source pixels to the viewport: turned as the output is, with every corner limit in view. */
export const getViewportMatrix = (
  sourceSize: Size,
  viewportSize: Size,
  quarterTurns: QuarterTurns,
): Matrix => {
  'worklet';
  const overhang = -clampCorner({ x: -Infinity, y: 0 }, sourceSize).x;
  const isTurned = quarterTurns % 2 === 1;
  const width =
    (isTurned ? sourceSize.height : sourceSize.width) + 2 * overhang;
  const height =
    (isTurned ? sourceSize.width : sourceSize.height) + 2 * overhang;
  const scale = Math.min(
    (viewportSize.width - 2 * HANDLE_INSET) / width,
    (viewportSize.height - 2 * HANDLE_INSET) / height,
  );
  return [
    createTranslationMatrix(-sourceSize.width / 2, -sourceSize.height / 2),
    createRotationMatrix((quarterTurns * Math.PI) / 2),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(viewportSize.width / 2, viewportSize.height / 2),
  ].reduce((first, second) => composeMatrices(first, second));
};

/** Returns the top corner of the viewport that is across from the dragged corner. */
export const getMagnifierCenter = (
  corner: Point,
  viewportSize: Size,
): Point => {
  'worklet';
  const inset = MAGNIFIER_MARGIN + MAGNIFIER_RADIUS;
  return {
    x: corner.x < viewportSize.width / 2 ? viewportSize.width - inset : inset,
    y: inset,
  };
};

export const getOutlinePath = (corners: Quad): string => {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join(' L')}Z`;
};
