import type { CheckStatus } from '@/types/checks';

import type { PixelBuffer } from '../raster';
import { hasDetachedObject } from './detachedObjects';
import { getLuma, getPercentile } from './luma';
import { type Color, getColor, getColorDifference } from './pixelColor';

interface Corner {
  color: Color;
  /** The local contrast that the most textured part of the corner reaches. */
  texture: number;
}

/**
 * The legs of the two top corner triangles, as fractions of the frame. With the `TEXTURE_DISTANCE`
 * that is read beyond them, they stay clear of hair as wide as the frame and of a bun at the top edge.
 */
const CORNER_SIZE = { width: 0.22, height: 0.18 };

/** A white wall underexposed by 1.5 stops. Darker walls look gray. */
export const MIN_WALL_LEVEL = 160;

/** Largest minus smallest channel. Cream and pale blue are near 35. */
const MAX_WALL_CHROMA = 45;

/** About one stop between the two corners, which is a shadow or a second surface. */
const MAX_CORNER_DIFFERENCE = 55;

/** Differences over `TEXTURE_DISTANCE` pixels. Noise and light falloff stay under half the limit. */
const TEXTURE_DISTANCE = 2;
const TEXTURE_FRACTION = 0.95;
const MAX_TEXTURE = 12;

/** No person is that close to the wall's color from the forehead to the chin. */
const MIN_SUBJECT_DIFFERENCE = 20;
const SUBJECT_ROWS = [0.3, 0.4, 0.5, 0.6];
const SUBJECT_COLUMNS = [0.4, 0.5, 0.6];

const getMedian = (values: number[]): number =>
  getPercentile(Uint8Array.from(values), 0.5);

const measureCorner = (frame: PixelBuffer, side: 'left' | 'right'): Corner => {
  const getCornerColor = (inset: number, y: number): Color =>
    getColor(frame, side === 'left' ? inset : frame.width - 1 - inset, y);
  const colors: Color[] = [];
  const contrasts: number[] = [];
  const rowCount = CORNER_SIZE.height * frame.height;
  for (let y = 0; y < rowCount; y++) {
    const columnCount = CORNER_SIZE.width * frame.width * (1 - y / rowCount);
    for (let inset = 0; inset < columnCount; inset++) {
      const color = getCornerColor(inset, y);
      colors.push(color);
      contrasts.push(
        Math.max(
          getColorDifference(
            color,
            getCornerColor(inset + TEXTURE_DISTANCE, y),
          ),
          getColorDifference(
            color,
            getCornerColor(inset, y + TEXTURE_DISTANCE),
          ),
        ),
      );
    }
  }
  return {
    color: [
      getMedian(colors.map(([red]) => red)),
      getMedian(colors.map(([, green]) => green)),
      getMedian(colors.map(([, , blue]) => blue)),
    ],
    texture: getPercentile(Uint8Array.from(contrasts), TEXTURE_FRACTION),
  };
};

const isPlainAndNeutral = ({ color, texture }: Corner): boolean =>
  texture <= MAX_TEXTURE &&
  Math.max(...color) - Math.min(...color) <= MAX_WALL_CHROMA;

const hasSubject = (frame: PixelBuffer, wallColor: Color): boolean =>
  SUBJECT_ROWS.some((row) =>
    SUBJECT_COLUMNS.some((column) => {
      const color = getColor(
        frame,
        Math.floor(column * frame.width),
        Math.floor(row * frame.height),
      );
      return getColorDifference(color, wallColor) >= MIN_SUBJECT_DIFFERENCE;
    }),
  );

/** Checks for a plain light wall. `frame` is the whole photo at about 100 × 150 px. */
export const checkBackground = (
  frame: PixelBuffer,
  isUnderexposed: boolean,
): CheckStatus => {
  const left = measureCorner(frame, 'left');
  const right = measureCorner(frame, 'right');
  const isPlain =
    isPlainAndNeutral(left) &&
    isPlainAndNeutral(right) &&
    getColorDifference(left.color, right.color) <= MAX_CORNER_DIFFERENCE &&
    !hasDetachedObject(frame, 'left', left.color) &&
    !hasDetachedObject(frame, 'right', right.color);
  if (!isPlain) return 'warning';

  // In an underexposed photo a white wall and a gray one look the same.
  if (isUnderexposed) return 'skipped';
  if (
    Math.max(getLuma(...left.color), getLuma(...right.color)) < MIN_WALL_LEVEL
  )
    return 'warning';

  // Without a subject in front of them, the corners are not known to be background.
  return hasSubject(frame, left.color) ? 'passed' : 'skipped';
};
