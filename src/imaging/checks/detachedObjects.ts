import type { PixelBuffer } from '../raster';
import { type Color, getColor, getColorDifference } from './pixelColor';

/** The strip between a side edge and the face, above the shoulders, as fractions of the frame. */
const STRIP_SIZE = { width: 0.3, height: 0.6 };

/** More than the light falls off along a wall within the frame. */
const MIN_OBJECT_DIFFERENCE = 40;

/** As a share of the frame: about 3 × 3 cm beside a head. Stray curls are smaller. */
const MIN_OBJECT_AREA = 0.008;

/**
 * Returns whether something other than the wall enters from the `side` edge without touching the
 * person. Hair and head coverings connect to the face or the shoulders, so they never count.
 */
export const hasDetachedObject = (
  frame: PixelBuffer,
  side: 'left' | 'right',
  wallColor: Color,
): boolean => {
  const columnCount = Math.round(STRIP_SIZE.width * frame.width);
  const rowCount = Math.round(STRIP_SIZE.height * frame.height);
  const visited = new Uint8Array(columnCount * rowCount);

  const isObjectPixel = (inset: number, y: number): boolean => {
    const x = side === 'left' ? inset : frame.width - 1 - inset;
    return (
      getColorDifference(getColor(frame, x, y), wallColor) >=
      MIN_OBJECT_DIFFERENCE
    );
  };

  /** Flood-fills from the edge pixel of `startRow`; returns 0 when the fill reaches the person. */
  const measureDetachedArea = (startRow: number): number => {
    const stack: [inset: number, y: number][] = [[0, startRow]];
    let area = 0;
    let touchesPerson = false;
    for (let next = stack.pop(); next; next = stack.pop()) {
      const [inset, y] = next;
      if (inset === columnCount || y === rowCount) {
        touchesPerson = true;
        continue;
      }
      if (inset < 0 || y < 0 || visited[y * columnCount + inset]) continue;
      visited[y * columnCount + inset] = 1;
      if (!isObjectPixel(inset, y)) continue;
      area++;
      stack.push(
        [inset + 1, y],
        [inset - 1, y],
        [inset, y + 1],
        [inset, y - 1],
      );
    }
    return touchesPerson ? 0 : area;
  };

  const minArea = MIN_OBJECT_AREA * frame.width * frame.height;
  for (let row = 0; row < rowCount; row++) {
    if (measureDetachedArea(row) >= minArea) return true;
  }
  return false;
};
