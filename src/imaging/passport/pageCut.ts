import type { Problem } from '@/types/checks';
import type { Point, Quad, Rect, Size } from '@/types/geometry';

import { mapQuad } from '../geometry';
import { transformPoint } from '../matrix';
import { createUnitHomography } from './homography';
import {
  getHeightAboveMrz,
  getLayoutDeviation,
  getOverhangMm,
  measurePageLayout,
  type PageLayout,
} from './pageLayout';
import { getOverhang, getSizeCorners } from './quad';
import { getRegion } from './region';

/** A page's rounded corner ends about this far inside the intersection of its edges. */
const MAX_GAP_MM = 1.25;

/** The page's unprinted margin. A smaller cut may be a correction of the detected edge. */
const MAX_PAGE_CUT_MM = 6;

/** Whole pages have 66 mm or more above the MRZ. With less than this, the heading is cut. */
const MIN_HEIGHT_ABOVE_MRZ_MM = 63;

const UNIT_CORNERS = getSizeCorners({ width: 1, height: 1 });

/** In fractions of the output. */
const HEADING_REGION: Rect = { left: 0, top: 0, width: 1, height: 0.12 };
const CORNER_MARGIN = 0.12;

/** Returns the source points of the smallest outline that holds the MRZ and the heading. */
const getRequiredCorners = (
  corners: Quad,
  { mrz, maxHeightMm }: PageLayout,
): Quad => {
  'worklet';
  const outputToSource = createUnitHomography(corners);
  return mapQuad(mrz, ({ x, y }, index) =>
    transformPoint(outputToSource, {
      x,
      y: index < 2 ? y - MIN_HEIGHT_ABOVE_MRZ_MM / maxHeightMm : y,
    }),
  );
};

/** Returns `pageCropped`, or null when the page is whole. */
export const findPageCut = (
  corners: Quad,
  sourceSize: Size,
  layout: PageLayout,
  mrzCorners: Quad,
  pageCorners: Quad | null,
): Problem | null => {
  'worklet';
  const sourceCorners = getSizeCorners(sourceSize);
  // The detection may be wrong, so it counts only if it fits the MRZ at least as well as `corners`.
  const plausibleCorners =
    pageCorners &&
    getLayoutDeviation(
      measurePageLayout(pageCorners, sourceSize, mrzCorners),
    ) <= getLayoutDeviation(layout)
      ? pageCorners
      : [];
  const cutsPage = (points: Point[], boundary: Quad): boolean =>
    getOverhangMm(points, boundary, mrzCorners) > MAX_PAGE_CUT_MM;
  const cutCorners = UNIT_CORNERS.filter(
    (_, index) =>
      getOverhangMm([corners[index]!], sourceCorners, mrzCorners) >
        MAX_GAP_MM ||
      cutsPage(plausibleCorners.slice(index, index + 1), corners),
  );
  const isHeadingCut =
    getHeightAboveMrz(layout, layout.maxHeightMm) < MIN_HEIGHT_ABOVE_MRZ_MM;
  if (!isHeadingCut && cutCorners.length === 0) return null;

  const isCutBySource =
    cutsPage(plausibleCorners, sourceCorners) ||
    getOverhang(getRequiredCorners(corners, layout), sourceCorners) > 0;
  return {
    warning: 'pageCropped',
    remedy: isCutBySource ? 'retake' : 'adjust',
    region: isHeadingCut
      ? HEADING_REGION
      : getRegion(cutCorners, CORNER_MARGIN),
  };
};
