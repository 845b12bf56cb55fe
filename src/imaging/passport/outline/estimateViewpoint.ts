import type { Matrix, Size } from '@/types/geometry';

import { mapQuad } from '../../geometry';
import { composeMatrices, invertMatrix, transformPoint } from '../../matrix';
import { getMean, getRange } from '../../statistics';
import { type Mrz, ROW_SPACING_MM } from '../mrz/mrzGeometry';
import { DEFAULT_FOCAL_LENGTH_RATIO } from '../pageAspect';
import { DEVIATION_COST } from './edgeFit';
import { LEFT_EDGE, RIGHT_EDGE } from './pageEdges';
import {
  FRONTAL_VIEWPOINT,
  predictPage,
  type Viewpoint,
} from './pagePrediction';
import type { PageView } from './pageView';
import { createSideScorer, getSlant } from './sideEdge';

export interface ViewpointEstimate {
  viewpoint: Viewpoint;
  /** A side edge's mean support, less the cost of the deviations. */
  scorePerSide: number;
}

/** People hold the phone nearer the page's bottom more often than its top. */
const TILTS_DEG = getRange(-36, 54, 3);

/** A zoomed or cropped photo foreshortens the page as much, but its sides converge less. */
const ZOOMS = [1, 1.4, 2, 3];

/** Sorted by likelihood, so that the first scores prune most of the other candidates. */
const VIEWPOINTS: Viewpoint[] = ZOOMS.flatMap((zoom) =>
  [...TILTS_DEG]
    .sort((first, second) => Math.abs(first) - Math.abs(second))
    .map((tiltDeg) => ({
      tiltDeg,
      focalLengthRatio: zoom * DEFAULT_FOCAL_LENGTH_RATIO,
      shear: 0,
    })),
);

/** In order of magnitude. */
const SHEARS_MM = [0, -1, 1, -2, 2, -3, 3, -4, 4, -6, 6];

/** The support of a sharp edge between white paper and a dark table. */
const MAX_SIDE_SCORE = 0.9;

/** Standard deviations. The zoom's is that of its logarithm. */
const TILT_UNCERTAINTY_DEG = 40;
const ZOOM_UNCERTAINTY = 1.2;
const SHEAR_UNCERTAINTY_MM = 3;

/** Issuers' row spacings differ from the standard by about this much. */
const ROW_SPACING_UNCERTAINTY_MM = 0.4;

/** Returns the distance between the MRZ's rows in millimeters, if `pageToSource` is right. */
const measureRowSpacing = (mrz: Mrz, pageToSource: Matrix): number => {
  const sourceToPage = invertMatrix(pageToSource);
  const [topLeft, topRight, bottomRight, bottomLeft] = mapQuad(
    mrz.characterCenters,
    (center) => transformPoint(sourceToPage, center),
  );
  return getMean([bottomLeft.y - topLeft.y, bottomRight.y - topRight.y]);
};

const getCost = (
  { tiltDeg, focalLengthRatio }: Viewpoint,
  rowSpacing: number,
): number => {
  const zoom = focalLengthRatio / DEFAULT_FOCAL_LENGTH_RATIO;
  return (
    DEVIATION_COST *
    ((tiltDeg / TILT_UNCERTAINTY_DEG) ** 2 +
      (Math.log(zoom) / ZOOM_UNCERTAINTY) ** 2 +
      ((rowSpacing - ROW_SPACING_MM) / ROW_SPACING_UNCERTAINTY_MM) ** 2)
  );
};

/** Returns the viewpoint that best fits the MRZ's row spacing and the page's two side edges. */
export const estimateViewpoint = (
  view: PageView,
  mrz: Mrz,
  sourceSize: Size,
): ViewpointEstimate => {
  const frontalToSource = predictPage(mrz, sourceSize, FRONTAL_VIEWPOINT);
  const sourceToFrontal = invertMatrix(frontalToSource);
  const scoreLeft = createSideScorer(view, frontalToSource, LEFT_EDGE);
  const scoreRight = createSideScorer(view, frontalToSource, RIGHT_EDGE);

  let bestEstimate: ViewpointEstimate = {
    viewpoint: FRONTAL_VIEWPOINT,
    scorePerSide: -Infinity,
  };
  const canImprove = (sideScoreSum: number, cost: number): boolean =>
    (sideScoreSum - cost) / 2 > bestEstimate.scorePerSide;

  for (const viewpoint of VIEWPOINTS) {
    const tiltedToSource = predictPage(mrz, sourceSize, viewpoint);
    const cost = getCost(viewpoint, measureRowSpacing(mrz, tiltedToSource));
    if (!canImprove(2 * MAX_SIDE_SCORE, cost)) continue;

    const tiltedToFrontal = composeMatrices(tiltedToSource, sourceToFrontal);
    const leftSlant = getSlant(LEFT_EDGE, tiltedToFrontal);
    const rightSlant = getSlant(RIGHT_EDGE, tiltedToFrontal);
    for (const shear of SHEARS_MM) {
      const totalCost =
        cost + DEVIATION_COST * (shear / SHEAR_UNCERTAINTY_MM) ** 2;
      if (!canImprove(2 * MAX_SIDE_SCORE, totalCost)) break;
      const leftScore = scoreLeft(leftSlant + shear);
      if (!canImprove(leftScore + MAX_SIDE_SCORE, totalCost)) continue;
      const sideScoreSum = leftScore + scoreRight(rightSlant + shear);
      if (canImprove(sideScoreSum, totalCost)) {
        bestEstimate = {
          viewpoint: { ...viewpoint, shear },
          scorePerSide: (sideScoreSum - totalCost) / 2,
        };
      }
    }
  }
  return bestEstimate;
};
