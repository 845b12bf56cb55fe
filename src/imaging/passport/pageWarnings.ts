import type { Warning } from '@/types/checks';
import type { Quad, Size } from '@/types/geometry';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { PAGE_WIDTH_MM } from './passportTargets';
import { getOverhang, getSideLengths, getSizeCorners } from './quad';

/** A page's rounded corner ends about this far inside the intersection of its edges. */
const MAX_GAP_MM = 1.25;

/** The page's unprinted margin. A smaller cut may be a correction of the detected edge. */
const MAX_PAGE_CUT_MM = 6;

/** The uncertainty of the MRZ outline: a fifth of a character. */
const MAX_MRZ_CUT_MM = 0.5;

const getPixelsPerMm = (pageCorners: Quad): number => {
  'worklet';
  return Math.max(...getSideLengths(pageCorners)) / PAGE_WIDTH_MM;
};

/** Compares the user's `corners` with the source's bounds and with the detected `page`. */
export const getPageWarnings = (
  { corners }: PassportAdjust,
  sourceSize: Size,
  page: DetectedPage | null,
): Warning[] => {
  'worklet';
  const sourceCorners = getSizeCorners(sourceSize);
  const pixelsPerMm = getPixelsPerMm(page?.corners ?? corners);
  const getOverhangMm = (points: Quad, boundary: Quad): number =>
    getOverhang(points, boundary) / pixelsPerMm;

  const hasGap = getOverhangMm(corners, sourceCorners) > MAX_GAP_MM;
  if (!page) return ['pageNotFound'];

  const warnings: Warning[] = [];
  if (hasGap || getOverhangMm(page.corners, corners) > MAX_PAGE_CUT_MM) {
    warnings.push('pageCropped');
  }
  if (
    getOverhangMm(page.mrzCorners, corners) > MAX_MRZ_CUT_MM ||
    getOverhangMm(page.mrzCorners, sourceCorners) > MAX_MRZ_CUT_MM
  ) {
    warnings.push('mrzCropped');
  }
  return warnings;
};
