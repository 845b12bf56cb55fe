import type { Point } from '@/types/geometry';

import { type GrayImage, WHITE } from '../mrz/grayImage';

/** The center and shape of one character in a band. A negative scale mirrors the cell. */
export interface CellPose extends Point {
  scaleX: number;
  scaleY: number;
  /** The change of x per cell row. */
  shear: number;
}

export const CELL_WIDTH = 15;
const CELL_HEIGHT = 20;
export const CELL_LENGTH = CELL_WIDTH * CELL_HEIGHT;

/** Indices into a cell's sorted levels. */
const INK_RANK = Math.round(0.03 * CELL_LENGTH);
const PAPER_RANK = Math.round(0.72 * CELL_LENGTH);

/** A fraction of the paper's level. It keeps the noise of a blank cell from becoming print. */
const MIN_CONTRAST = 0.1;

/** Fainter ink becomes 0, which the networks skip. */
const MIN_INK = 0.08;

/** Interpolates bilinearly. Positions outside the image repeat its border. */
const sampleLevels = (
  { data, width, height }: GrayImage,
  { x, y, scaleX, scaleY, shear }: CellPose,
): Float32Array => {
  const levels = new Float32Array(CELL_LENGTH);
  const maxX = width - 2;
  const maxY = height - 2;
  for (let row = 0, index = 0; row < CELL_HEIGHT; row++) {
    const offsetY = row - (CELL_HEIGHT - 1) / 2;
    const sampleY = Math.min(maxY, Math.max(0, y - 0.5 + offsetY * scaleY));
    const top = sampleY | 0;
    const fractionY = sampleY - top;
    const startX = x - 0.5 + offsetY * shear - ((CELL_WIDTH - 1) / 2) * scaleX;
    for (let column = 0; column < CELL_WIDTH; column++) {
      let sampleX = startX + column * scaleX;
      if (sampleX < 0) sampleX = 0;
      if (sampleX > maxX) sampleX = maxX;
      const left = sampleX | 0;
      const fractionX = sampleX - left;
      const offset = top * width + left;
      const topLeft = data[offset]!;
      const bottomLeft = data[offset + width]!;
      const upper = topLeft + (data[offset + 1]! - topLeft) * fractionX;
      const lower =
        bottomLeft + (data[offset + width + 1]! - bottomLeft) * fractionX;
      levels[index++] = upper + (lower - upper) * fractionY;
    }
  }
  return levels;
};

/** Returns the level at index `rank` of the sorted levels that `histogram` counts. */
const getLevelAtRank = (histogram: Uint16Array, rank: number): number => {
  let level = 0;
  for (let count = histogram[0]!; count <= rank; count += histogram[level]!) {
    level++;
  }
  return level;
};

/** Returns a cell's pixels, row by row, from 0 for its paper to about 1 for its ink. */
export const sampleCell = (image: GrayImage, pose: CellPose): Float32Array => {
  const cell = sampleLevels(image, pose);
  const histogram = new Uint16Array(WHITE + 1);
  for (let index = 0; index < CELL_LENGTH; index++) {
    histogram[cell[index]! | 0]!++;
  }
  const paper = getLevelAtRank(histogram, PAPER_RANK);
  const contrast = Math.max(
    paper - getLevelAtRank(histogram, INK_RANK),
    MIN_CONTRAST * paper,
    1,
  );
  for (let index = 0; index < CELL_LENGTH; index++) {
    const ink = (paper - cell[index]!) / contrast - MIN_INK;
    cell[index] = ink > 0 ? ink : 0;
  }
  return cell;
};
