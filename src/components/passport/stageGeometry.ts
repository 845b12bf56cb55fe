import {
  composeMatrices,
  createRotationMatrix,
  createScaleMatrix,
  createTranslationMatrix,
} from '@/imaging/matrix';
import { clampCorner } from '@/imaging/passport/corners';
import type { Matrix, Point, Quad, Size } from '@/types/geometry';
import type { QuarterTurns } from '@/types/project';

/** Keeps the center of a handle at its limit this many points inside the stage. */
const HANDLE_INSET = 8;

export const MAGNIFIER_RADIUS = 56;
const MAGNIFIER_MARGIN = 12;

/** Maps source pixels to the stage: turned as the output is, with every corner limit in view. */
export const getStageMatrix = (
  sourceSize: Size,
  stageSize: Size,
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
    (stageSize.width - 2 * HANDLE_INSET) / width,
    (stageSize.height - 2 * HANDLE_INSET) / height,
  );
  return [
    createTranslationMatrix(-sourceSize.width / 2, -sourceSize.height / 2),
    createRotationMatrix((quarterTurns * Math.PI) / 2),
    createScaleMatrix(scale, scale),
    createTranslationMatrix(stageSize.width / 2, stageSize.height / 2),
  ].reduce((first, second) => composeMatrices(first, second));
};

/** Returns the top corner of the stage that is across from the dragged corner. */
export const getMagnifierCenter = (corner: Point, stageSize: Size): Point => {
  'worklet';
  const inset = MAGNIFIER_MARGIN + MAGNIFIER_RADIUS;
  return {
    x: corner.x < stageSize.width / 2 ? stageSize.width - inset : inset,
    y: inset,
  };
};

export const getOutlinePath = (corners: Quad): string => {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join(' L')}Z`;
};
