import type { Matrix } from '@/types/geometry';

import { findBest, getRange } from '../statistics';
import { measureEdgeBand, measureSupport, OFFSET_STEP_MM } from './edgeBand';
import {
  type EdgeOffsets,
  getEdgePoint,
  type Line,
  type PageEdge,
} from './pageEdges';
import type { PageView } from './pageView';

export interface EdgeMatch {
  /** In page millimeters. */
  line: Line;
  /** The line's support, less the cost of its deviation from the prediction. */
  score: number;
}

/** The support that a line forfeits at one standard deviation from its prediction. */
export const DEVIATION_COST = 0.05;

/** About three standard deviations of an edge's prediction. */
const MAX_OUTSET_MM = 10;

/** The difference between a line's two offsets, from a bent page or an inexact prediction. */
const SLANT_UNCERTAINTY_MM = 2.5;
const SLANTS_MM = getRange(-5, 5, 2 * OFFSET_STEP_MM);

/** Covers the outermost line and the samples that its evidence needs. */
const BAND_RADIUS_MM = 13;

const getCandidates = ({ maxInset }: PageEdge): EdgeOffsets[] =>
  getRange(-maxInset, MAX_OUTSET_MM, OFFSET_STEP_MM)
    .flatMap((offset) =>
      SLANTS_MM.map((slant) => ({
        startOffset: offset - slant / 2,
        endOffset: offset + slant / 2,
      })),
    )
    .filter(
      ({ startOffset, endOffset }) =>
        Math.min(startOffset, endOffset) >= -maxInset,
    );

/** Returns the best supported line near the predicted `edge`. */
export const fitEdge = (
  view: PageView,
  pageToSource: Matrix,
  edge: PageEdge,
): EdgeMatch => {
  const band = measureEdgeBand(view, pageToSource, edge, BAND_RADIUS_MM);
  const getScore = (offsets: EdgeOffsets): number => {
    const offset = (offsets.startOffset + offsets.endOffset) / 2;
    const slant = offsets.endOffset - offsets.startOffset;
    const deviation =
      (offset / edge.uncertainty) ** 2 + (slant / SLANT_UNCERTAINTY_MM) ** 2;
    return measureSupport(band, offsets) - DEVIATION_COST * deviation;
  };
  const best = findBest(getCandidates(edge), getScore);
  return {
    line: [
      getEdgePoint(edge, 0, best.startOffset),
      getEdgePoint(edge, 1, best.endOffset),
    ],
    score: getScore(best),
  };
};
