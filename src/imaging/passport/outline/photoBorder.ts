import type { Matrix, Size } from '@/types/geometry';

import { getDistance, mapQuad } from '../../geometry';
import { invertMatrix, transformPoint } from '../../matrix';
import { getCorner, getCrossProduct, getSizeCorners } from '../quad';
import type { Line, PageEdge } from './pageEdges';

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
