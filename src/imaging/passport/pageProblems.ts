import type { Problem } from '@/types/checks';
import type { Quad, Size } from '@/types/geometry';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { getDistance } from '../geometry';
import { getUprightCorners } from './corners';
import { findPageCut } from './pageCut';
import {
  getOverhangMm,
  measurePageLayout,
  toOutputFractions,
} from './pageLayout';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from './passportTargets';
import { getSizeCorners } from './quad';
import { getRegion } from './region';

/** The uncertainty of the MRZ outline: a fifth of a character. */
const MAX_MRZ_CUT_MM = 0.5;

/** A row that the photo's border cuts is located too far inside, so the MRZ needs this distance from it. */
const MIN_MRZ_CLEARANCE_MM = 0.5;

/** A page with 12 mm of background on every side fills this fraction of the output. */
const MIN_PAGE_AREA_FRACTION = 0.65;

export const PAGE_NOT_FOUND: Problem = {
  warning: 'pageNotFound',
  remedy: 'retake',
};

/** Returns whether the MRZ runs within 45° of the output's bottom edge, from left to right. */
const isUpright = (
  [, , bottomRight, bottomLeft]: Quad,
  [start, end]: Quad,
): boolean => {
  'worklet';
  const dotProduct =
    (end.x - start.x) * (bottomRight.x - bottomLeft.x) +
    (end.y - start.y) * (bottomRight.y - bottomLeft.y);
  return (
    dotProduct >
    Math.SQRT1_2 *
      getDistance(start, end) *
      getDistance(bottomLeft, bottomRight)
  );
};

/**
 * Returns the worst problem of `adjust`'s outline, derived from the position and size of the MRZ
 * in it. `mrzCorners` and the detected, upright `pageCorners` are in source pixels.
 */
export const findOutlineProblem = (
  adjust: PassportAdjust,
  sourceSize: Size,
  mrzCorners: Quad,
  pageCorners: Quad | null,
): Problem | null => {
  'worklet';
  const corners = getUprightCorners(adjust);
  const sourceCorners = getSizeCorners(sourceSize);
  const region = getRegion(toOutputFractions(mrzCorners, corners), 0);
  if (
    getOverhangMm(mrzCorners, sourceCorners, mrzCorners) > -MIN_MRZ_CLEARANCE_MM
  ) {
    return { warning: 'mrzCropped', remedy: 'retake', region };
  }
  if (!isUpright(corners, mrzCorners))
    return { warning: 'pageNotUpright', remedy: 'adjust' };
  if (getOverhangMm(mrzCorners, corners, mrzCorners) > MAX_MRZ_CUT_MM) {
    return { warning: 'mrzCropped', remedy: 'adjust', region };
  }

  const layout = measurePageLayout(corners, sourceSize, mrzCorners);
  const cutProblem = findPageCut(
    corners,
    sourceSize,
    layout,
    mrzCorners,
    pageCorners,
  );
  if (cutProblem) return cutProblem;
  const areaFraction =
    (PAGE_WIDTH_MM * PAGE_HEIGHT_MM) / (layout.widthMm * layout.minHeightMm);
  return areaFraction < MIN_PAGE_AREA_FRACTION
    ? { warning: 'excessBackground', remedy: 'adjust' }
    : null;
};

/** Returns the problems that need no pixels, for the editor. `adjust.corners` must have no `CornerProblem`. */
export const getPageProblems = (
  adjust: PassportAdjust,
  sourceSize: Size,
  page: DetectedPage | null,
): Problem[] => {
  'worklet';
  if (!page) return [PAGE_NOT_FOUND];
  const problem = findOutlineProblem(
    adjust,
    sourceSize,
    page.mrzCorners,
    getUprightCorners(page),
  );
  return problem ? [problem] : [];
};
