import type { Matrix } from '@/types/geometry';

import { transformPoint } from '../../matrix';
import { getRange } from '../../statistics';
import {
  measureEdgeBand,
  measureSupport,
  MIN_EDGE_SUPPORT,
  OFFSET_STEP_MM,
} from './edgeBand';
import { DEVIATION_COST } from './edgeFit';
import type { PageEdge } from './pageEdges';
import { MRZ_ORIGIN_MM } from './pagePrediction';
import type { PageView } from './pageView';

/** The slant of a near page at the steepest tilt. */
const MAX_SLANT_MM = 40;

/** Covers `MAX_SLANT_MM` along the part of the edge that such a foreshortened page has. */
const BAND_RADIUS_MM = 28;

/**
 * A tilt turns a side edge about its point beside the MRZ. Returns its slant: how many millimeters
 * to the right of the frontal page's top corner it passes.
 */
export const getSlant = (edge: PageEdge, tiltedToFrontal: Matrix): number => {
  const start = transformPoint(tiltedToFrontal, edge.start);
  const end = transformPoint(tiltedToFrontal, edge.end);
  return (-MRZ_ORIGIN_MM.y * (end.x - start.x)) / (end.y - start.y);
};

/**
 * Returns a function from a slant to the score of the best line near `edge` with that slant. An
 * invisible edge scores the same at every slant. Scores are cached by whole millimeters.
 */
export const createSideScorer = (
  view: PageView,
  frontalToSource: Matrix,
  edge: PageEdge,
): ((slant: number) => number) => {
  const band = measureEdgeBand(view, frontalToSource, edge, BAND_RADIUS_MM);
  const shifts = getRange(-edge.maxInset, edge.maxInset, OFFSET_STEP_MM);
  const outwardSign = Math.sign(edge.end.y - edge.start.y);

  const scoreSlant = (slant: number): number => {
    const getOffset = (y: number): number =>
      outwardSign * slant * (1 - y / MRZ_ORIGIN_MM.y);
    const startOffset = getOffset(edge.start.y);
    const endOffset = getOffset(edge.end.y);
    const scores = shifts.map(
      (shift) =>
        measureSupport(band, startOffset + shift, endOffset + shift) -
        DEVIATION_COST * (shift / edge.uncertainty) ** 2,
    );
    return Math.max(MIN_EDGE_SUPPORT, ...scores);
  };
  const scores: number[] = [];
  return (slant) => {
    if (!(Math.abs(slant) <= MAX_SLANT_MM)) return MIN_EDGE_SUPPORT;
    const roundedSlant = Math.round(slant);
    return (scores[roundedSlant + MAX_SLANT_MM] ??= scoreSlant(roundedSlant));
  };
};
