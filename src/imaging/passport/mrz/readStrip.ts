import type { Quad } from '@/types/geometry';

import { mapQuad } from '../../geometry';
import { transformPoint } from '../../matrix';
import { getMean } from '../../statistics';
import { measureChevrons } from './chevrons';
import { LAST_COLUMN, type Mrz, reverseMrz } from './mrzGeometry';
import { findRowPair } from './rowPair';
import type { Strip } from './strip';
import type { MrzRow } from './verifyRow';

/** The result of `measureChevrons` for a typical MRZ. Digits alone reach about half of it, with either sign. */
const TYPICAL_CHEVRON_SCORE = 0.004;

/** Columns farther from the camera are closer together, which moves the middle one toward them. */
const getDepthRatio = ({ grid }: MrzRow): number => {
  const middleX = grid.getCenter(LAST_COLUMN / 2).x;
  return (
    (middleX - grid.getCenter(0).x) / (grid.getCenter(LAST_COLUMN).x - middleX)
  );
};

/** Returns the MRZ in `strip`, or null when it has none. */
export const readStrip = (strip: Strip): Mrz | null => {
  const rows = findRowPair(strip);
  if (!rows) return null;

  const [upper, lower] = rows;
  const stripCenters: Quad = [
    upper.grid.getCenter(0),
    upper.grid.getCenter(LAST_COLUMN),
    lower.grid.getCenter(LAST_COLUMN),
    lower.grid.getCenter(0),
  ];
  const chevronScore = measureChevrons(strip, rows);
  const mrz = {
    characterCenters: mapQuad(stripCenters, (center) =>
      transformPoint(strip.toSource, center),
    ),
    depthRatio: getMean(rows.map(getDepthRatio)),
    directionConfidence: Math.abs(chevronScore) / TYPICAL_CHEVRON_SCORE,
  };
  return chevronScore < 0 ? reverseMrz(mrz) : mrz;
};
