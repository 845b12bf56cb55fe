import type { Quad, Rect, Size } from '@/types/geometry';

import { getRectCorners, mapQuad } from '../../geometry';
import { transformPoint } from '../../matrix';
import { LAST_COLUMN } from '../mrz/mrzGeometry';
import { getRegion } from '../region';
import { type Band, BAND_PITCH } from './band';
import type { CellPose } from './cell';

/** The printed size of a digit, in band pixels. */
const CHARACTER_SIZE = { width: 0.7 * BAND_PITCH, height: 1.08 * BAND_PITCH };

/** Returns the outline of the character at `pose`, in fractions of the image's `size`. */
const getCharacterCorners = (band: Band, pose: CellPose, size: Size): Quad => {
  const width = CHARACTER_SIZE.width * pose.scaleX;
  const height = CHARACTER_SIZE.height * pose.scaleY;
  const [left, top] = [pose.x - width / 2, pose.y - height / 2];
  return mapQuad(getRectCorners({ left, top, width, height }), (corner) => {
    const { x, y } = transformPoint(band.toSource, corner);
    return { x: x / size.width, y: y / size.height };
  });
};

/** Returns the outline of both rows, clockwise, in fractions of the image's `size`. */
export const getRowsCorners = (
  band: Band,
  [upper, lower]: CellPose[][],
  size: Size,
): Quad => [
  getCharacterCorners(band, upper![0]!, size)[0],
  getCharacterCorners(band, upper![LAST_COLUMN]!, size)[1],
  getCharacterCorners(band, lower![LAST_COLUMN]!, size)[2],
  getCharacterCorners(band, lower![0]!, size)[3],
];

/** Returns the bounding box of `poses`, in fractions of the image's `size`. */
export const getCellsRegion = (
  band: Band,
  poses: CellPose[],
  size: Size,
): Rect =>
  getRegion(
    poses.flatMap((pose) => getCharacterCorners(band, pose, size)),
    0,
  );
