import { toRadians } from '@/helpers/math';
import type { Matrix, Point, Quad, Size } from '@/types/geometry';

import { getDistance, getMidpoint, mapQuad } from '../../geometry';
import { transformPoint } from '../../matrix';
import { findMaxBy } from '../../statistics';
import { PASSPORT_ASPECT } from '../passportTargets';
import { getCrossProduct, getSizeCorners, shiftCorners } from '../quad';
import { MIN_EDGE_SUPPORT } from './edgeBand';
import { fitEdge } from './edgeFit';
import {
  BOTTOM_EDGE,
  LEFT_EDGE,
  type Line,
  type PageEdge,
  RIGHT_EDGE,
  TOP_EDGE,
} from './pageEdges';
import type { PagePose } from './pagePose';
import { FRONTAL_VIEWPOINT, predictPage } from './pagePrediction';
import { findBorder, isCroppedScan } from './photoBorder';

/** In a cropped scan, print near the border scores less than this and a real edge more. */
const MIN_SCORE_BESIDE_BORDER = 0.6;

/** The standard deviation that a tilt of 45° adds to the top edge's prediction. */
const FORESHORTENING_UNCERTAINTY_MM = 7;

/** In standard deviations. */
const MAX_TOP_DEVIATION = 3;

const intersectLines = ([start, end]: Line, other: Line): Point => {
  const startSide = getCrossProduct(...other, start);
  const fraction = startSide / (startSide - getCrossProduct(...other, end));
  return {
    x: start.x + fraction * (end.x - start.x),
    y: start.y + fraction * (end.y - start.y),
  };
};

/** Returns the homography from page millimeters to source pixels. A scan cropped at both sides is not tilted. */
const getPageToSource = (
  sourceSize: Size,
  { mrz, viewpoint, scorePerSide }: PagePose,
): Matrix => {
  const frontalToSource = predictPage(mrz, sourceSize, FRONTAL_VIEWPOINT);
  const isScan =
    scorePerSide < MIN_SCORE_BESIDE_BORDER &&
    [LEFT_EDGE, RIGHT_EDGE].every((edge) =>
      findBorder(sourceSize, frontalToSource, edge),
    );
  return isScan ? frontalToSource : predictPage(mrz, sourceSize, viewpoint);
};

/** Returns the source's own corners, starting at the one nearest the page's top-left. */
const getWholeSource = (sourceSize: Size, pageToSource: Matrix): Quad => {
  const corners = getSizeCorners(sourceSize);
  const topLeft = transformPoint(pageToSource, TOP_EDGE.start);
  const nearest = findMaxBy(corners, (corner) => -getDistance(corner, topLeft));
  return shiftCorners(corners, corners.indexOf(nearest));
};

/**
 * The top edge is often a faint fold, so its prediction is refined from the three fitted edges.
 * Foreshortening makes the page's height less certain.
 */
const predictTopEdge = (
  left: Line,
  right: Line,
  bottom: Line,
  tiltDeg: number,
): PageEdge => {
  const bottomLeft = intersectLines(bottom, left);
  const bottomRight = intersectLines(bottom, right);
  const height = getDistance(bottomLeft, bottomRight) / PASSPORT_ASPECT;
  const y = getMidpoint(bottomLeft, bottomRight).y - height;
  const line: Line = [
    { x: 0, y },
    { x: 1, y },
  ];
  const uncertainty = Math.hypot(
    TOP_EDGE.uncertainty,
    FORESHORTENING_UNCERTAINTY_MM * Math.tan(toRadians(tiltDeg)),
  );
  return {
    start: intersectLines(line, left),
    end: intersectLines(line, right),
    uncertainty,
    maxInset: Math.round(MAX_TOP_DEVIATION * uncertainty),
  };
};

/** Returns the page's corners in source pixels, clockwise from its own top-left. */
export const fitOutline = (sourceSize: Size, pose: PagePose): Quad => {
  const pageToSource = getPageToSource(sourceSize, pose);
  if (isCroppedScan(sourceSize, pageToSource))
    return getWholeSource(sourceSize, pageToSource);

  // The visible edge, else the photo's border where that is the edge, else the prediction.
  const findEdge = (edge: PageEdge): Line => {
    const { line, score } = fitEdge(pose.view, pageToSource, edge);
    const border = findBorder(sourceSize, pageToSource, edge);
    if (border) return score > MIN_SCORE_BESIDE_BORDER ? line : border;
    return score > MIN_EDGE_SUPPORT ? line : [edge.start, edge.end];
  };
  const left = findEdge(LEFT_EDGE);
  const right = findEdge(RIGHT_EDGE);
  const bottom = findEdge(BOTTOM_EDGE);
  const top = findEdge(
    predictTopEdge(left, right, bottom, pose.viewpoint.tiltDeg),
  );
  return mapQuad(
    [
      intersectLines(top, left),
      intersectLines(top, right),
      intersectLines(bottom, right),
      intersectLines(bottom, left),
    ],
    (corner) => transformPoint(pageToSource, corner),
  );
};
