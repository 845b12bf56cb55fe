import type { Warning } from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { transformPoint } from '../matrix';
import { getVisaMatrix } from './visaCrop';
import { VISA_OUTPUT_SIZE, VISA_TARGETS } from './visaTargets';

/** In the units of `VISA_TARGETS`. */
export interface Framing {
  headHeight: number;
  /** Negative when the crown is above the window. */
  topMargin: number;
  /** Positive when the head is right of the center axis. */
  centerOffset: number;
}

export const measureFraming = (
  adjust: VisaAdjust,
  sourceSize: Size,
  head: HeadGeometry,
): Framing => {
  'worklet';
  const { width, height } = VISA_OUTPUT_SIZE;
  const matrix = getVisaMatrix(adjust, sourceSize);
  const crownY = transformPoint(matrix, head.crown).y;
  return {
    headHeight: (transformPoint(matrix, head.chin).y - crownY) / height,
    topMargin: crownY / height,
    centerOffset: transformPoint(matrix, head.eyeCenter).x / width - 0.5,
  };
};

export const findFramedHeadIndex = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): number => {
  'worklet';
  const { width, height } = VISA_OUTPUT_SIZE;
  const matrix = getVisaMatrix(adjust, sourceSize);
  return heads.findIndex((head) => {
    const { x, y } = transformPoint(matrix, head.eyeCenter);
    return x >= 0 && x <= width && y >= 0 && y <= height;
  });
};

export const getFramingWarnings = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): Warning[] => {
  'worklet';
  const head = heads[findFramedHeadIndex(adjust, sourceSize, heads)];
  if (!head) return ['faceNotFound'];
  const { headHeight, topMargin, centerOffset } = measureFraming(
    adjust,
    sourceSize,
    head,
  );
  const warnings: Warning[] = [];
  if (heads.length > 1) warnings.push('multipleFaces');
  if (headHeight < VISA_TARGETS.headHeight.min) warnings.push('headTooSmall');
  if (headHeight > VISA_TARGETS.headHeight.max) warnings.push('headTooLarge');
  if (Math.abs(centerOffset) > VISA_TARGETS.maxCenterOffset) {
    warnings.push('offCenter');
  }
  if (
    topMargin < VISA_TARGETS.topMargin.min ||
    topMargin > VISA_TARGETS.topMargin.max
  ) {
    warnings.push('topMarginOutOfRange');
  }
  return warnings;
};

/** `moveUp` and `moveDown` are the direction in which to drag the photo. */
export type FramingHint = 'moveUp' | 'moveDown' | 'crownGuessed';

export const getFramingHints = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): FramingHint[] => {
  'worklet';
  const head = heads[findFramedHeadIndex(adjust, sourceSize, heads)];
  if (!head) return [];
  const { topMargin } = measureFraming(adjust, sourceSize, head);
  const hints: FramingHint[] = [];
  if (topMargin < VISA_TARGETS.topMargin.min) hints.push('moveDown');
  if (topMargin > VISA_TARGETS.topMargin.max) hints.push('moveUp');
  if (head.crownStatus === 'guessed') hints.push('crownGuessed');
  return hints;
};
