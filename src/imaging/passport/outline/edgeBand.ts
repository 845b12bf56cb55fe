import type { Matrix } from '@/types/geometry';

import { composeMatrices } from '../../matrix';
import { getRange } from '../../statistics';
import { getPixelIndex } from '../pixelSource';
import { getEdgePoint, type Line, type PageEdge } from './pageEdges';
import type { PageView } from './pageView';

/** Evidence of an edge, from 0 to 1, along short scan lines that cross a predicted edge. */
export interface EdgeBand {
  radius: number;
  /** One array per entry of `SCAN_FRACTIONS`, by offset from `-radius`. NaN outside the photo. */
  scans: Float32Array[];
}

export const OFFSET_STEP_MM = 0.5;

/** The unprinted margin, which a fold crosses and a line of text does not, is scanned more densely. */
const MARGIN_FRACTIONS = [0.02, 0.03, 0.04];

/** Where the scan lines cross the edge. */
const SCAN_FRACTIONS = [
  ...MARGIN_FRACTIONS,
  ...getRange(0.05, 0.95, 0.03),
  ...MARGIN_FRACTIONS.map((fraction) => 1 - fraction),
];

/** Evidence is even along an edge and uneven along text, so its standard deviation lowers the support. */
const STANDARD_DEVIATION_WEIGHT = 0.3;
const TYPICAL_STANDARD_DEVIATION = 0.15;

/** The support of a line through slightly patterned paper. A real edge has more. */
export const MIN_EDGE_SUPPORT = 0.35;

/** The color step, in gray levels, that counts as half an edge: a few times the noise of a photo. */
const HALF_EVIDENCE_STEP = 5;

/** A step this many samples farther inside marks the outer one as print or background. */
const INNER_DISTANCE = 3;

/** Returns the indices in `view.data` of evenly spaced points on a line of the page. */
const getScanIndices = (
  view: PageView,
  pageToView: Matrix,
  [start, end]: Line,
  sampleCount: number,
): Int32Array => {
  const [a, b, c, d, e, f, g, h, i] = pageToView;
  const stepX = (end.x - start.x) / (sampleCount - 1);
  const stepY = (end.y - start.y) / (sampleCount - 1);
  const indices = new Int32Array(sampleCount);
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const x = start.x + sampleIndex * stepX;
    const y = start.y + sampleIndex * stepY;
    const w = g * x + h * y + i;
    indices[sampleIndex] = getPixelIndex(
      view,
      (a * x + b * y + c) / w,
      (d * x + e * y + f) / w,
    );
  }
  return indices;
};

/**
 * A page's edge is a color step with plain paper inside it. The evidence saturates, so a long
 * faint edge outweighs a short strong one.
 */
const measureEvidence = (
  { data }: PageView,
  indices: Int32Array,
): Float32Array => {
  const steps = new Float32Array(indices.length);
  const evidence = new Float32Array(indices.length).fill(NaN);
  for (
    let sampleIndex = INNER_DISTANCE;
    sampleIndex < indices.length - 1;
    sampleIndex++
  ) {
    const innerIndex = indices[sampleIndex - 1]!;
    const outerIndex = indices[sampleIndex + 1]!;
    if (innerIndex < 0 || outerIndex < 0) continue;
    const step = Math.max(
      Math.abs(data[outerIndex]! - data[innerIndex]!),
      Math.abs(data[outerIndex + 1]! - data[innerIndex + 1]!),
      Math.abs(data[outerIndex + 2]! - data[innerIndex + 2]!),
    );
    steps[sampleIndex] = step;
    evidence[sampleIndex] =
      step / (step + steps[sampleIndex - INNER_DISTANCE]! + HALF_EVIDENCE_STEP);
  }
  return evidence;
};

export const measureEdgeBand = (
  view: PageView,
  pageToSource: Matrix,
  edge: PageEdge,
  radius: number,
): EdgeBand => {
  const pageToView = composeMatrices(pageToSource, view.fromSource);
  const sampleCount = (2 * radius) / OFFSET_STEP_MM + 1;
  const scans = SCAN_FRACTIONS.map((fraction) => {
    const scanLine: Line = [
      getEdgePoint(edge, fraction, -radius),
      getEdgePoint(edge, fraction, radius),
    ];
    return measureEvidence(
      view,
      getScanIndices(view, pageToView, scanLine, sampleCount),
    );
  });
  return { radius, scans };
};

/**
 * Returns the mean evidence along the line between two offsets. A scan outside the photo counts
 * as `MIN_EDGE_SUPPORT`.
 */
export const measureSupport = (
  { radius, scans }: EdgeBand,
  startOffset: number,
  endOffset: number,
): number => {
  const startIndex = (radius + startOffset) / OFFSET_STEP_MM;
  const indexChange = (endOffset - startOffset) / OFFSET_STEP_MM;
  let sum = 0;
  let squareSum = 0;
  for (let scanIndex = 0; scanIndex < scans.length; scanIndex++) {
    const index = Math.round(
      startIndex + indexChange * SCAN_FRACTIONS[scanIndex]!,
    );
    const evidence = scans[scanIndex]![index] ?? NaN;
    const value = evidence >= 0 ? evidence : MIN_EDGE_SUPPORT;
    sum += value;
    squareSum += value * value;
  }
  const mean = sum / scans.length;
  const standardDeviation = Math.sqrt(
    Math.max(0, squareSum / scans.length - mean * mean),
  );
  return (
    mean -
    STANDARD_DEVIATION_WEIGHT * (standardDeviation - TYPICAL_STANDARD_DEVIATION)
  );
};
