import type { Problem } from '@/types/checks';
import type { Point, Quad, Rect, Size } from '@/types/geometry';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { getDistance, mapQuad } from '../geometry';
import { transformPoint } from '../matrix';
import { getUprightCorners } from './corners';
import { createUnitHomography } from './homography';
import { MRZ_WIDTH_MM } from './mrz/mrzGeometry';
import { getHeightAboveMrz, getLayoutDeviation, measurePageLayout, type PageLayout, toOutputFractions } from './pageLayout';
import { PAGE_HEIGHT_MM, PAGE_WIDTH_MM } from './passportTargets';
import { getOverhang, getSizeCorners } from './quad';
import { getRegion } from './region';

/** The uncertainty of the MRZ outline: a fifth of a character. */
const MAX_MRZ_CUT_MM = 0.5;

/** A row that the photo's border cuts is located too far inside, so the MRZ must stay clear of it. */
const MIN_MRZ_CLEARANCE_MM = 0.5;

/** A page's rounded corner ends about this far inside the intersection of its edges. */
const MAX_GAP_MM = 1.25;

/** The page's unprinted margin. A smaller cut may be a correction of the detected edge. */
const MAX_PAGE_CUT_MM = 6;

/** Whole pages have 66 mm or more above the MRZ. With less than this, the heading is cut. */
const MIN_HEIGHT_ABOVE_MRZ_MM = 63;

/** A page with 12 mm of table on every side fills this fraction of the output. */
const MIN_PAGE_AREA_FRACTION = 0.65;

export const PAGE_NOT_FOUND: Problem = { warning: 'pageNotFound', remedy: 'retake' };

const UNIT_CORNERS = getSizeCorners({ width: 1, height: 1 });

/** In fractions of the output. */
const HEADING_REGION: Rect = { left: 0, top: 0, width: 1, height: 0.12 };
const CORNER_MARGIN = 0.12;

/** Returns how many millimeters one of `points` lies outside `boundary`, at the scale of `mrzCorners`. */
export const getOverhangMm = (points: Point[], boundary: Quad, mrzCorners: Quad): number => {
  'worklet';
  return (getOverhang(points, boundary) * MRZ_WIDTH_MM) / getDistance(mrzCorners[0], mrzCorners[1]);
};

/** Returns whether the MRZ runs within 45° of the output's bottom edge, from left to right. */
const isUpright = ([, , bottomRight, bottomLeft]: Quad, [start, end]: Quad): boolean => {
  'worklet';
  const dotProduct =
    (end.x - start.x) * (bottomRight.x - bottomLeft.x) +
    (end.y - start.y) * (bottomRight.y - bottomLeft.y);
  return dotProduct > Math.SQRT1_2 * getDistance(start, end) * getDistance(bottomLeft, bottomRight);
};

/** Returns the source points of the smallest outline that holds the MRZ and the heading. */
const getRequiredCorners = (corners: Quad, { mrz, maxHeightMm }: PageLayout): Quad => {
  'worklet';
  const outputToSource = createUnitHomography(corners);
  return mapQuad(mrz, ({ x, y }, index) =>
    transformPoint(outputToSource, { x, y: index < 2 ? y - MIN_HEIGHT_ABOVE_MRZ_MM / maxHeightMm : y }),
  );
};

/** Returns the part of the output at which the page is cut, or null when it is whole. */
const findCutRegion = (
  corners: Quad,
  sourceSize: Size,
  layout: PageLayout,
  mrzCorners: Quad,
  pageCorners: Quad,
): Rect | null => {
  'worklet';
  if (getHeightAboveMrz(layout, layout.maxHeightMm) < MIN_HEIGHT_ABOVE_MRZ_MM) return HEADING_REGION;
  // The detection may be wrong, so it counts only if it fits the MRZ at least as well as `corners`.
  const isDetectionBetter =
    getLayoutDeviation(measurePageLayout(pageCorners, sourceSize, mrzCorners)) <= getLayoutDeviation(layout);
  const sourceCorners = getSizeCorners(sourceSize);
  const cutCorners = UNIT_CORNERS.filter(
    (_, index) =>
      getOverhangMm([corners[index]!], sourceCorners, mrzCorners) > MAX_GAP_MM ||
      (isDetectionBetter && getOverhangMm([pageCorners[index]!], corners, mrzCorners) > MAX_PAGE_CUT_MM),
  );
  return cutCorners.length > 0 ? getRegion(cutCorners, CORNER_MARGIN) : null;
};

/**
 * Returns the worst problem of `adjust`'s outline, judged by the position and size of the MRZ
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
  if (getOverhangMm(mrzCorners, sourceCorners, mrzCorners) > -MIN_MRZ_CLEARANCE_MM) {
    return { warning: 'mrzCropped', remedy: 'retake', region };
  }
  if (!isUpright(corners, mrzCorners)) return { warning: 'pageNotUpright', remedy: 'adjust' };
  if (getOverhangMm(mrzCorners, corners, mrzCorners) > MAX_MRZ_CUT_MM) {
    return { warning: 'mrzCropped', remedy: 'adjust', region };
  }

  const layout = measurePageLayout(corners, sourceSize, mrzCorners);
  const cutRegion = findCutRegion(corners, sourceSize, layout, mrzCorners, pageCorners ?? corners);
  if (cutRegion) {
    const isInSource = getOverhang(getRequiredCorners(corners, layout), sourceCorners) <= 0;
    return { warning: 'pageCropped', remedy: isInSource ? 'adjust' : 'retake', region: cutRegion };
  }
  const areaFraction = (PAGE_WIDTH_MM * PAGE_HEIGHT_MM) / (layout.widthMm * layout.minHeightMm);
  return areaFraction < MIN_PAGE_AREA_FRACTION ? { warning: 'excessBackground', remedy: 'adjust' } : null;
};

/** Returns the problems that need no pixels, for the editor. `adjust.corners` must have no `CornerProblem`. */
export const getPageProblems = (
  adjust: PassportAdjust,
  sourceSize: Size,
  page: DetectedPage | null,
): Problem[] => {
  'worklet';
  if (!page) return [PAGE_NOT_FOUND];
  const problem = findOutlineProblem(adjust, sourceSize, page.mrzCorners, getUprightCorners(page));
  return problem ? [problem] : [];
};
