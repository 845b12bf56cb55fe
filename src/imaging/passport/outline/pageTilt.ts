import type { Matrix, Size } from '@/types/geometry';

import { mapQuad } from '../../geometry';
import { composeMatrices, invertMatrix, transformPoint } from '../../matrix';
import { type Mrz, ROW_SPACING_MM } from '../mrz/mrzGeometry';
import { findBest, getMean, getRange, getSum } from '../statistics';
import {
  type EdgeBand,
  measureEdgeBand,
  measureSupport,
  MIN_EDGE_SUPPORT,
  OFFSET_STEP_MM,
} from './edgeBand';
import { DEVIATION_COST } from './edgeFit';
import {
  type EdgeOffsets,
  LEFT_EDGE,
  type PageEdge,
  RIGHT_EDGE,
} from './pageEdges';
import { predictPage } from './pagePrediction';
import type { PageView } from './pageView';

export interface TiltEstimate {
  tiltDeg: number;
  /** A side edge's mean support, less the cost of the deviations. */
  scorePerSide: number;
}

/** People hold the phone nearer the page's bottom more often than its top. */
const TILTS_DEG = getRange(-36, 44, 2);
const TILT_UNCERTAINTY_DEG = 20;

/** Issuers' row spacings differ from the standard by about this much. */
const ROW_SPACING_UNCERTAINTY_MM = 0.3;

/** Covers a side edge at any of `TILTS_DEG`. */
const BAND_RADIUS_MM = 24;

/** Returns where the vertical `edge` of a tilted page runs, relative to that of the frontal page. */
const getTiltedOffsets = (
  edge: PageEdge,
  tiltedToFrontal: Matrix,
): EdgeOffsets => {
  const start = transformPoint(tiltedToFrontal, edge.start);
  const end = transformPoint(tiltedToFrontal, edge.end);
  const slope = (end.x - start.x) / (end.y - start.y);
  const outwardSign = Math.sign(edge.end.y - edge.start.y);
  const getOffset = (y: number): number =>
    outwardSign * (start.x + slope * (y - start.y) - edge.start.x);
  return {
    startOffset: getOffset(edge.start.y),
    endOffset: getOffset(edge.end.y),
  };
};

/** Returns the score of the best line parallel to `offsets`. An invisible edge scores the same at every tilt. */
const scoreSide = (
  band: EdgeBand,
  edge: PageEdge,
  { startOffset, endOffset }: EdgeOffsets,
): number => {
  const scores = getRange(-edge.maxInset, edge.maxInset, OFFSET_STEP_MM).map(
    (shift) =>
      measureSupport(band, {
        startOffset: startOffset + shift,
        endOffset: endOffset + shift,
      }) -
      DEVIATION_COST * (shift / edge.uncertainty) ** 2,
  );
  return Math.max(MIN_EDGE_SUPPORT, ...scores);
};

/** Returns the distance between the MRZ's rows in millimeters, if `pageToSource` is right. */
const measureRowSpacing = (mrz: Mrz, pageToSource: Matrix): number => {
  const sourceToPage = invertMatrix(pageToSource);
  const [topLeft, topRight, bottomRight, bottomLeft] = mapQuad(
    mrz.characterCenters,
    (center) => transformPoint(sourceToPage, center),
  );
  return getMean([bottomLeft.y - topLeft.y, bottomRight.y - topRight.y]);
};

/** Estimates the page's rotation about the MRZ from the convergence of its two side edges. */
export const estimateTilt = (
  view: PageView,
  mrz: Mrz,
  sourceSize: Size,
): TiltEstimate => {
  const frontalToSource = predictPage(mrz, sourceSize, 0);
  const sourceToFrontal = invertMatrix(frontalToSource);
  const sides = [LEFT_EDGE, RIGHT_EDGE].map((edge) => ({
    edge,
    band: measureEdgeBand(view, frontalToSource, edge, BAND_RADIUS_MM),
  }));
  const estimates = TILTS_DEG.map((tiltDeg) => {
    const tiltedToSource = predictPage(mrz, sourceSize, tiltDeg);
    const tiltedToFrontal = composeMatrices(tiltedToSource, sourceToFrontal);
    const sideScores = sides.map(({ band, edge }) =>
      scoreSide(band, edge, getTiltedOffsets(edge, tiltedToFrontal)),
    );
    const spacingError =
      measureRowSpacing(mrz, tiltedToSource) - ROW_SPACING_MM;
    const deviation =
      (tiltDeg / TILT_UNCERTAINTY_DEG) ** 2 +
      (spacingError / ROW_SPACING_UNCERTAINTY_MM) ** 2;
    const score = getSum(sideScores) - DEVIATION_COST * deviation;
    return { tiltDeg, scorePerSide: score / sides.length };
  });
  return findBest(estimates, ({ scorePerSide }) => scorePerSide);
};
