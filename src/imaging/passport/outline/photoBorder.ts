import type { Matrix, Size } from '@/types/geometry';

import { getDistance, mapQuad } from '../../geometry';
import { invertMatrix, transformPoint } from '../../matrix';
import { isInBounds } from '../pixelSource';
import { getCorner, getCrossProduct, getSizeCorners } from '../quad';
import {
  BOTTOM_EDGE,
  getEdgePoint,
  LEFT_EDGE,
  type Line,
  type PageEdge,
  RIGHT_EDGE,
  TOP_EDGE,
} from './pageEdges';

/** In standard deviations of the edge's prediction. */
const MAX_BORDER_DEVIATION = 1.5;

/** Returns the side of the photo that runs along the predicted `edge`, as in a cropped scan, in page millimeters. */
export const findBorder = (
  sourceSize: Size,
  pageToSource: Matrix,
  edge: PageEdge,
): Line | null => {
  const sourceToPage = invertMatrix(pageToSource);
  const corners = mapQuad(getSizeCorners(sourceSize), (corner) =>
    transformPoint(sourceToPage, corner),
  );
  const isAlongEdge = (border: Line): boolean =>
    [edge.start, edge.end].every(
      (point) =>
        Math.abs(getCrossProduct(...border, point)) / getDistance(...border) <=
        MAX_BORDER_DEVIATION * edge.uncertainty,
    );
  return (
    corners
      .map((corner, index): Line => [corner, getCorner(corners, index + 1)])
      .find(isAlongEdge) ?? null
  );
};

/** Returns whether the photo's border runs along three edges, and along the fourth or inside it. */
export const isCroppedScan = (
  sourceSize: Size,
  pageToSource: Matrix,
): boolean => {
  const [edge, ...otherEdges] = [
    TOP_EDGE,
    RIGHT_EDGE,
    BOTTOM_EDGE,
    LEFT_EDGE,
  ].filter((candidate) => !findBorder(sourceSize, pageToSource, candidate));
  if (!edge) return true;
  const midpoint = transformPoint(pageToSource, getEdgePoint(edge, 0.5, 0));
  return otherEdges.length === 0 && !isInBounds(midpoint, sourceSize);
};
