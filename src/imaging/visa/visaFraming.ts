import { type Warning, WARNINGS } from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { getDistance } from '../geometry';
import { transformPoint } from '../matrix';
import { isHeadSideways, isHeadTilted, isHeadTurned } from './headPose';
import { getVisaMatrix } from './visaCrop';
import {
  CONCLUSIVE_RANGES,
  VISA_OUTPUT_SIZE,
  VISA_TARGETS,
} from './visaTargets';

/** In the units of `VISA_TARGETS`. */
export interface Framing {
  headHeight: number;
  /** Negative when the crown is above the window. */
  topMargin: number;
  /** The smaller gap beside the head, as a fraction of the width; negative when it is cut off. */
  sideMargin: number;
  /** Positive when the head is right of the center axis. */
  centerOffset: number;
}

/** `moveUp` and `moveDown` are the direction in which to drag the photo for the top margin. */
export type FramingHint =
  'moveUp' | 'moveDown' | 'crownGuessed' | 'nearLimit' | 'sideways';

export const measureFraming = (
  adjust: VisaAdjust,
  sourceSize: Size,
  head: HeadGeometry,
): Framing => {
  'worklet';
  const { width, height } = VISA_OUTPUT_SIZE;
  const matrix = getVisaMatrix(adjust, sourceSize);
  const crownY = transformPoint(matrix, head.crown).y;
  const leftX = transformPoint(matrix, head.sides[0]).x;
  const rightX = transformPoint(matrix, head.sides[1]).x;
  return {
    headHeight: (transformPoint(matrix, head.chin).y - crownY) / height,
    topMargin: crownY / height,
    sideMargin: Math.min(leftX, width - rightX) / width,
    centerOffset: transformPoint(matrix, head.eyeCenter).x / width - 0.5,
  };
};

/** Returns the smallest gap between the head and the window's edge; negative when it is cut off. */
export const getHeadClearance = ({
  headHeight,
  topMargin,
  sideMargin,
}: Framing): number => {
  'worklet';
  return Math.min(topMargin, 1 - topMargin - headHeight, sideMargin);
};

/** Returns whether `framing` is far enough inside the targets to hold despite the measuring error. */
export const isFramingConclusive = (framing: Framing): boolean => {
  'worklet';
  const { headHeight, topMargin } = CONCLUSIVE_RANGES;
  return (
    framing.headHeight >= headHeight.min &&
    framing.headHeight <= headHeight.max &&
    framing.topMargin >= topMargin.min &&
    framing.topMargin <= topMargin.max
  );
};

/** Returns the warnings about the size and position of `head`, worst first. */
export const getPositionWarnings = (
  adjust: VisaAdjust,
  sourceSize: Size,
  head: HeadGeometry,
): Warning[] => {
  'worklet';
  const framing = measureFraming(adjust, sourceSize, head);
  const { headHeight, topMargin, centerOffset } = framing;
  const warnings: Warning[] = [];
  if (head.crownStatus === 'cropped' || getHeadClearance(framing) < 0) {
    warnings.push('headCropped');
  }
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

/** Returns the index of the head whose eyes are in the window and nearest the guide's, or -1. */
export const findFramedHeadIndex = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): number => {
  'worklet';
  const { width, height } = VISA_OUTPUT_SIZE;
  const { headHeight, topMargin } = VISA_TARGETS;
  const guideEyes = {
    x: width / 2,
    y: (topMargin.default + headHeight.default / 2) * height,
  };
  const matrix = getVisaMatrix(adjust, sourceSize);
  const distances = heads.map(({ eyeCenter }) => {
    const eyes = transformPoint(matrix, eyeCenter);
    const isInside =
      eyes.x >= 0 && eyes.x <= width && eyes.y >= 0 && eyes.y <= height;
    return isInside ? getDistance(eyes, guideEyes) : Infinity;
  });
  const minDistance = Math.min(...distances);
  return Number.isFinite(minDistance) ? distances.indexOf(minDistance) : -1;
};

/** The editor's chips, worst first. `multipleFaces` is about the source, not the crop. */
export const getFramingWarnings = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): Warning[] => {
  'worklet';
  const head = heads[findFramedHeadIndex(adjust, sourceSize, heads)];
  if (!head) return ['faceNotFound'];
  const warnings = getPositionWarnings(adjust, sourceSize, head);
  if (heads.length > 1) warnings.push('multipleFaces');
  if (isHeadTurned(head)) warnings.push('headTurned');
  if (isHeadTilted(head, adjust.rotationDeg)) warnings.push('headTilted');
  return WARNINGS.filter((warning) => warnings.includes(warning));
};

/** What the editor says beside the chips about the head in the window. */
export const getFramingHints = (
  adjust: VisaAdjust,
  sourceSize: Size,
  heads: HeadGeometry[],
): FramingHint[] => {
  'worklet';
  const head = heads[findFramedHeadIndex(adjust, sourceSize, heads)];
  if (!head) return [];
  if (isHeadSideways(head)) return ['sideways'];
  const framing = measureFraming(adjust, sourceSize, head);
  const { topMargin } = framing;
  const hints: FramingHint[] = [];
  if (topMargin < VISA_TARGETS.topMargin.min) hints.push('moveDown');
  if (topMargin > VISA_TARGETS.topMargin.max) hints.push('moveUp');
  if (head.crownStatus === 'guessed') hints.push('crownGuessed');
  if (
    getPositionWarnings(adjust, sourceSize, head).length === 0 &&
    !isFramingConclusive(framing)
  )
    hints.push('nearLimit');
  return hints;
};
