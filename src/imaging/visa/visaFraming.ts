import type { FramingWarning } from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { VisaDetection } from '@/types/project';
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

export const getFramingWarnings = (
  adjust: VisaAdjust,
  sourceSize: Size,
  { head, faceCount }: VisaDetection,
): FramingWarning[] => {
  'worklet';
  if (!head) return ['faceNotFound'];
  const { headHeight, topMargin, centerOffset } = measureFraming(
    adjust,
    sourceSize,
    head,
  );
  const warnings: FramingWarning[] = [];
  if (faceCount > 1) warnings.push('multipleFaces');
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
