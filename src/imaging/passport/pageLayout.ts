import { clampValue } from '@/helpers/math';
import type { Point, Quad, Size } from '@/types/geometry';

import { getDistance, getMidpoint, mapQuad } from '../geometry';
import { invertMatrix, transformPoint } from '../matrix';
import { createUnitHomography } from './homography';
import { MRZ_HEIGHT_MM, MRZ_WIDTH_MM } from './mrz/mrzGeometry';
import { getRectangleAspect } from './pageAspect';
import { PAGE_WIDTH_MM } from './passportTargets';
import { getOverhang } from './quad';

/** The output's physical size, measured with the MRZ, whose own size is fixed by ICAO 9303. */
export interface PageLayout {
  /** The MRZ's outline, in fractions of the output's width and height. */
  mrz: Quad;
  widthMm: number;
  /**
   * The range of two estimates. The one from the aspect is too low on a zoomed photo, and the one
   * from the MRZ's height varies with the issuer's row spacing.
   */
  minHeightMm: number;
  maxHeightMm: number;
}

const STANDARD_HEIGHT_ABOVE_MRZ_MM = 70;

/** Standard deviations on whole pages. `slope` is over the MRZ's width, `shear` over its height. */
const UNCERTAINTY_MM = { height: 2, width: 2, slope: 0.6, shear: 0.25 };

/** Maps source pixels to fractions of the output whose upright corners are `corners`. */
export const toOutputFractions = (points: Quad, corners: Quad): Quad => {
  'worklet';
  const sourceToOutput = invertMatrix(createUnitHomography(corners));
  return mapQuad(points, (point) => transformPoint(sourceToOutput, point));
};

/** `mrzCorners` must be upright and inside `corners`. Both are in source pixels. */
export const measurePageLayout = (
  corners: Quad,
  sourceSize: Size,
  mrzCorners: Quad,
): PageLayout => {
  'worklet';
  const mrz = toOutputFractions(mrzCorners, corners);
  const aspect = getRectangleAspect(corners, sourceSize, 1);
  // In units of the output's width on both axes.
  const [topLeft, topRight, bottomRight, bottomLeft] = mapQuad(
    mrz,
    ({ x, y }) => ({ x, y: y / aspect }),
  );
  const mrzWidth = getDistance(
    getMidpoint(topLeft, bottomLeft),
    getMidpoint(topRight, bottomRight),
  );
  const mrzHeight = getDistance(
    getMidpoint(topLeft, topRight),
    getMidpoint(bottomLeft, bottomRight),
  );
  const widthMm = MRZ_WIDTH_MM / mrzWidth;
  const heightsMm = [widthMm / aspect, MRZ_HEIGHT_MM / mrzHeight / aspect];
  return {
    mrz,
    widthMm,
    minHeightMm: Math.min(...heightsMm),
    maxHeightMm: Math.max(...heightsMm),
  };
};

/** Returns the distance from the MRZ to the output's top, for an output of `heightMm`. */
export const getHeightAboveMrz = (
  { mrz }: PageLayout,
  heightMm: number,
): number => {
  'worklet';
  return Math.min(mrz[0].y, mrz[1].y) * heightMm;
};

/** Returns how far `layout` is from that of a whole page, in standard deviations. */
export const getLayoutDeviation = (layout: PageLayout): number => {
  'worklet';
  const { mrz, widthMm, minHeightMm, maxHeightMm } = layout;
  const heightAboveMrz = clampValue(
    STANDARD_HEIGHT_ABOVE_MRZ_MM,
    getHeightAboveMrz(layout, minHeightMm),
    getHeightAboveMrz(layout, maxHeightMm),
  );
  return Math.hypot(
    (heightAboveMrz - STANDARD_HEIGHT_ABOVE_MRZ_MM) / UNCERTAINTY_MM.height,
    (widthMm - PAGE_WIDTH_MM) / UNCERTAINTY_MM.width,
    ((mrz[0].y - mrz[1].y) * maxHeightMm) / UNCERTAINTY_MM.slope,
    ((mrz[0].x - mrz[3].x) * widthMm) / UNCERTAINTY_MM.shear,
    ((mrz[1].x - mrz[2].x) * widthMm) / UNCERTAINTY_MM.shear,
  );
};

/** Returns how many millimeters one of `points` lies outside `boundary`, at the scale of `mrzCorners`. */
export const getOverhangMm = (
  points: Point[],
  boundary: Quad,
  mrzCorners: Quad,
): number => {
  'worklet';
  return (
    (getOverhang(points, boundary) * MRZ_WIDTH_MM) /
    getDistance(mrzCorners[0], mrzCorners[1])
  );
};
