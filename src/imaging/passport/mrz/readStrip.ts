import type { Quad } from '@/types/geometry';

import { mapQuad } from '../../geometry';
import { transformPoint } from '../../matrix';
import { shiftCorners } from '../quad';
import { getMean } from '../statistics';
import { isUpsideDown } from './chevrons';
import { LAST_COLUMN, type Mrz } from './mrzGeometry';
import type { MrzRow } from './mrzRow';
import { findRowPair } from './rowPair';
import type { Strip } from './strip';

/** Columns farther from the camera are closer together, which moves the middle one toward them. */
const getDepthRatio = ({ grid }: MrzRow): number => {
  const middleX = grid(LAST_COLUMN / 2).x;
  return (middleX - grid(0).x) / (grid(LAST_COLUMN).x - middleX);
};

/** Returns the MRZ in `strip`, or null when it has none. */
export const readStrip = (strip: Strip): Mrz | null => {
  const rows = findRowPair(strip);
  if (!rows) return null;

  const [upper, lower] = rows;
  const stripCenters: Quad = [
    upper.grid(0),
    upper.grid(LAST_COLUMN),
    lower.grid(LAST_COLUMN),
    lower.grid(0),
  ];
  const centers = mapQuad(stripCenters, (center) =>
    transformPoint(strip.toSource, center),
  );
  const depthRatio = getMean(rows.map(getDepthRatio));
  return isUpsideDown(strip, rows)
    ? { characterCenters: shiftCorners(centers, 2), depthRatio: 1 / depthRatio }
    : { characterCenters: centers, depthRatio };
};
