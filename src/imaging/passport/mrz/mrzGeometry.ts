import type { Quad } from '@/types/geometry';

import { getRectCorners, mapQuad } from '../../geometry';
import { transformPoint } from '../../matrix';
import { createUnitHomography } from '../homography';
import { shiftCorners } from '../quad';

/** The machine-readable zone (MRZ) of a TD3 page: two rows of OCR-B characters on a fixed grid. */
export const COLUMN_COUNT = 44;
export const LAST_COLUMN = COLUMN_COUNT - 1;
export const COLUMN_PITCH_MM = 2.54;
export const ROW_SPACING_MM = 6.35;
export const CHARACTER_HEIGHT_MM = 2.7;
const CHARACTER_WIDTH_MM = 1.7;

/** From the center of a row's first character to that of its last. */
export const ROW_SPAN_MM = LAST_COLUMN * COLUMN_PITCH_MM;

/** The outline of the printed characters. */
export const MRZ_WIDTH_MM = ROW_SPAN_MM + CHARACTER_WIDTH_MM;
export const MRZ_HEIGHT_MM = ROW_SPACING_MM + CHARACTER_HEIGHT_MM;

/** A row's length in units of the row spacing. */
export const ROW_LENGTH_RATIO =
  (COLUMN_COUNT * COLUMN_PITCH_MM) / ROW_SPACING_MM;

export interface Mrz {
  /** Centers of the four outermost characters in source pixels, clockwise from the first. */
  characterCenters: Quad;
  /** The last column's distance from the camera divided by the first column's. */
  depthRatio: number;
  /** The confidence in the reading direction, from the `<` fillers; typically 1. */
  directionConfidence: number;
}

/** Returns `mrz` with the opposite reading direction. */
export const reverseMrz = (mrz: Mrz): Mrz => ({
  ...mrz,
  characterCenters: shiftCorners(mrz.characterCenters, 2),
  depthRatio: 1 / mrz.depthRatio,
});

/** Returns the outline of the printed characters. */
export const getMrzOutline = ({ characterCenters }: Mrz): Quad => {
  const homography = createUnitHomography(characterCenters);
  const width = MRZ_WIDTH_MM / ROW_SPAN_MM;
  const height = MRZ_HEIGHT_MM / ROW_SPACING_MM;
  return mapQuad(
    getRectCorners({
      left: (1 - width) / 2,
      top: (1 - height) / 2,
      width,
      height,
    }),
    (corner) => transformPoint(homography, corner),
  );
};
