import type { Matrix } from '@/types/geometry';

import { getRange } from '../../statistics';
import { measureEdgeBand, measureSupport, OFFSET_STEP_MM } from './edgeBand';
import { getEdgePoint, type Line, type PageEdge } from './pageEdges';
import type { PageView } from './pageView';

export interface EdgeMatch {
  /** In page millimeters. */
  line: Line;
  /** The line's support, less the cost of its deviation from the prediction. */
  score: number;
}

/**
 * The support that a line loses at one standard deviation from its prediction. The cost is
 * quadratic, so at three the line needs 0.45 more: the gap between plain paper and a clear edge.
 */
export const DEVIATION_COST = 0.05;

/** About three standard deviations of an edge's prediction. */
const MAX_OUTSET_MM = 10;

/** A slant is the difference between a line's two offsets, from a bent page or an inexact prediction. */
const SLANT_UNCERTAINTY_MM = 2.5;
const MAX_SLANT_MM = 2 * SLANT_UNCERTAINTY_MM;

/** One step moves each end of the line by one sample. */
const SLANTS_MM = getRange(-MAX_SLANT_MM, MAX_SLANT_MM, 2 * OFFSET_STEP_MM);

/** Returns the best supported line near the predicted `edge`. */
export const fitEdge = (
  view: PageView,
  pageToSource: Matrix,
  edge: PageEdge,
): EdgeMatch => {
  // The band covers the farthest end of any line, and the sample beyond it.
  const radius =
    Math.max(MAX_OUTSET_MM, edge.maxInset) + MAX_SLANT_MM / 2 + OFFSET_STEP_MM;
  const band = measureEdgeBand(view, pageToSource, edge, radius);

  let bestLine = { startOffset: 0, endOffset: 0, score: -Infinity };
  for (const offset of getRange(
    -edge.maxInset,
    MAX_OUTSET_MM,
    OFFSET_STEP_MM,
  )) {
    for (const slant of SLANTS_MM) {
      const startOffset = offset - slant / 2;
      const endOffset = offset + slant / 2;
      if (Math.min(startOffset, endOffset) < -edge.maxInset) continue;
      const cost =
        DEVIATION_COST *
        ((offset / edge.uncertainty) ** 2 +
          (slant / SLANT_UNCERTAINTY_MM) ** 2);
      // Support is at most 1, so this line cannot be the best.
      if (1 - cost <= bestLine.score) continue;
      const score = measureSupport(band, startOffset, endOffset) - cost;
      if (score > bestLine.score) bestLine = { startOffset, endOffset, score };
    }
  }
  return {
    line: [
      getEdgePoint(edge, 0, bestLine.startOffset),
      getEdgePoint(edge, 1, bestLine.endOffset),
    ],
    score: bestLine.score,
  };
};
