import type { SkImage } from '@shopify/react-native-skia';

import type { Point, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { CrownStatus, HeadGeometry } from '@/types/visa';

import { type PixelBuffer, samplePixels } from '../raster';
import { getMean } from '../statistics';
import { type FaceAxis, getFacePoint } from './faceAxis';
import {
  createAppearanceModel,
  keepDominantBackground,
} from './headAppearance';
import { type OutlinePoint, traceHeadOutline } from './headOutline';
import { getRayTransform, type Ray, readRays } from './headRays';

export type HeadExtent = Pick<HeadGeometry, 'crown' | 'crownStatus' | 'sides'>;

/**
 * Eyes to crown, in face units. A bald adult head measures about 0.8, and less when it is
 * photographed from below. An outline under `certain` may also be the hairline.
 */
const MIN_CROWN_HEIGHT = { plausible: 0.6, certain: 0.7, guessed: 0.75 };

/** Mean edge strengths, for steps of 5 levels (above noise), 16 and 30. */
const MIN_EDGE_STRENGTH = { plausible: 0.2, certain: 0.45, sharp: 0.6 };

/** The middle parts of the outline: the top of the head, and the apex that sets the crown. */
const TOP_FRACTION = 0.5;
const APEX_FRACTION = 0.2;

/** Mean head evidence just beyond the outline. Above the apex, a value near 0 may be more hair. */
const MAX_OUTER_EVIDENCE = { top: 0, apex: -0.2 };

/** A single point outside the source may be a stray hair. */
const MIN_CROPPED_POINT_COUNT = 2;

/**
 * An outline that reaches `minRadius` on its diagonals, and `maxRatio` times as far as at its apex,
 * has a corner or a lobe. The fractions are middle parts of the outline, as above.
 */
const DIAGONALS = {
  innerFraction: 0.37,
  outerFraction: 0.76,
  minRadius: 0.95,
  maxRatio: 1.1,
};

/** Head height over face box height, for an image in which no outline is found. */
const HEAD_TO_BOX_RATIO = 1.3;

/** Axis to the outer edge of an ear, in face units. */
const EAR_OFFSET = 0.65;

const getEdgeStrength = (points: OutlinePoint[]): number =>
  getMean(points.flatMap(({ edgeStrength }) => edgeStrength ?? []));

const getOuterEvidence = (points: OutlinePoint[]): number =>
  getMean(points.flatMap(({ outerEvidence }) => outerEvidence ?? []));

const getMiddlePoints = (
  outline: OutlinePoint[],
  fraction: number,
): OutlinePoint[] => {
  const endCount = Math.round((outline.length * (1 - fraction)) / 2);
  return outline.slice(endCount, -endCount);
};

const isSharp = (outline: OutlinePoint[]): boolean =>
  getEdgeStrength(outline) >= MIN_EDGE_STRENGTH.sharp;

/** Returns the point with the second-highest `getValue`, since the highest may be a stray hair. */
const findExtremePoint = (
  outline: OutlinePoint[],
  getValue: (point: OutlinePoint) => number,
): Pick<OutlinePoint, 'height' | 'offset'> =>
  [...outline].sort(
    (first, second) => getValue(second) - getValue(first),
  )[1] ?? { height: 0, offset: 0 };

const getEars = (axis: FaceAxis): [Point, Point] => [
  getFacePoint(axis, 0, -EAR_OFFSET),
  getFacePoint(axis, 0, EAR_OFFSET),
];

const getCrownHeight = (outline: OutlinePoint[]): number =>
  findExtremePoint(outline, ({ height }) => height).height;

const getMaxRadius = (points: OutlinePoint[]): number =>
  Math.max(...points.map(({ radius }) => radius));

/** A head is a dome. Any other shape may include an object behind it. */
const isDomeShaped = (outline: OutlinePoint[]): boolean => {
  const innerPoints = getMiddlePoints(outline, DIAGONALS.innerFraction);
  const diagonalRadius = getMaxRadius(
    getMiddlePoints(outline, DIAGONALS.outerFraction).filter(
      (point) => !innerPoints.includes(point),
    ),
  );
  const apexRadius = getMaxRadius(getMiddlePoints(outline, APEX_FRACTION));
  return (
    diagonalRadius < DIAGONALS.minRadius ||
    diagonalRadius <= DIAGONALS.maxRatio * apexRadius
  );
};

const getCrownStatus = (outline: OutlinePoint[]): CrownStatus => {
  const outsidePoints = outline.filter(
    ({ edgeStrength }) => edgeStrength === null,
  );
  if (outsidePoints.length >= MIN_CROPPED_POINT_COUNT) return 'cropped';
  const topPoints = getMiddlePoints(outline, TOP_FRACTION);
  const isBackgroundOutside =
    getOuterEvidence(topPoints) <= MAX_OUTER_EVIDENCE.top &&
    getOuterEvidence(getMiddlePoints(outline, APEX_FRACTION)) <=
      MAX_OUTER_EVIDENCE.apex;
  return isBackgroundOutside &&
    getEdgeStrength(topPoints) >= MIN_EDGE_STRENGTH.certain &&
    getCrownHeight(outline) >= MIN_CROWN_HEIGHT.certain
    ? 'traced'
    : 'guessed';
};

/**
 * Hair that fills most of the fan is learned as background, and gives a faint outline inside
 * it. A second trace assumes a plain wall, and counts only if its outline is sharp.
 */
const findOutline = (rays: Ray[]): OutlinePoint[] => {
  const model = createAppearanceModel(rays);
  const outline = traceHeadOutline(rays, model);
  if (isSharp(outline)) return outline;
  const secondOutline = traceHeadOutline(rays, keepDominantBackground(model));
  return isSharp(secondOutline) ? secondOutline : outline;
};

/** The pure part of `traceHeadExtent`. `pixels` is the source after `getRayTransform(axis)`. */
const locateHeadExtent = (
  pixels: PixelBuffer,
  axis: FaceAxis,
  sourceSize: Size,
): HeadExtent | null => {
  const outline = findOutline(readRays(pixels, axis, sourceSize));
  const crownHeight = getCrownHeight(outline);
  const left = findExtremePoint(outline, ({ offset }) => -offset);
  const right = findExtremePoint(outline, ({ offset }) => offset);
  const crownStatus = getCrownStatus(outline);
  const isPlausible =
    getEdgeStrength(outline) >= MIN_EDGE_STRENGTH.plausible &&
    crownHeight >= MIN_CROWN_HEIGHT.plausible;
  if (!isPlausible && crownStatus !== 'cropped') return null;
  return {
    crown: getFacePoint(axis, crownHeight),
    // Not part of `getCrownStatus`: the sides of a clear outline hold, whatever its shape.
    crownStatus:
      crownStatus === 'traced' && !isDomeShaped(outline)
        ? 'guessed'
        : crownStatus,
    sides:
      crownStatus === 'guessed'
        ? getEars(axis)
        : [
            getFacePoint(axis, left.height, left.offset),
            getFacePoint(axis, right.height, right.offset),
          ],
  };
};

/** Traces the hair or head covering. Returns null when `image` shows no plausible outline. */
export const traceHeadExtent = (
  graphics: Graphics,
  image: SkImage,
  axis: FaceAxis,
): HeadExtent | null =>
  locateHeadExtent(samplePixels(graphics, image, getRayTransform(axis)), axis, {
    width: image.width(),
    height: image.height(),
  });

/** Derives the extent from the height of the detector's box, in source pixels. */
export const guessHeadExtent = (
  axis: FaceAxis,
  boxHeight: number,
): HeadExtent => ({
  crown: getFacePoint(
    axis,
    Math.max(
      (HEAD_TO_BOX_RATIO * boxHeight) / axis.eyeToChin - 1,
      MIN_CROWN_HEIGHT.guessed,
    ),
  ),
  crownStatus: 'guessed',
  sides: getEars(axis),
});
