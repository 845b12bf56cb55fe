import type { Size } from '@/types/geometry';

import type { GrayImage } from './grayImage';

/** The pixels that lie on thin dark lines. */
export interface RidgeMap extends Size {
  indices: number[];
  /** By pixel index: the direction across the line in radians, or NaN off a line. */
  normals: Float32Array;
}

/** A row of `<` fillers in dim light is about twice this much darker than the paper. */
export const MIN_RIDGE_CONTRAST = 0.02;

/** A line's Laplacian is twice its depth. An integer, since every pixel is tested with it. */
const LAPLACIAN_DIVISOR = Math.round(1 / (2 * MIN_RIDGE_CONTRAST));

/** From a row's center to the paper beside it, in pixels: half the typical row spacing. */
const FLANK_DISTANCE = 2.3;

const BORDER_WIDTH = Math.round(FLANK_DISTANCE);

/**
 * Finds pixels that are darker than both flanks, which the edge of a dark object is not.
 * The Hessian's principal direction locates the flanks.
 */
export const findRidges = ({ data, width, height }: GrayImage): RidgeMap => {
  const indices: number[] = [];
  const normals = new Float32Array(data.length).fill(NaN);
  const twoRows = 2 * width;
  for (let y = BORDER_WIDTH; y < height - BORDER_WIDTH; y++) {
    const endIndex = (y + 1) * width - BORDER_WIDTH;
    for (let index = y * width + BORDER_WIDTH; index < endIndex; index++) {
      const center = data[index]!;
      const horizontal = data[index - 2]! + data[index + 2]!;
      const vertical = data[index - twoRows]! + data[index + twoRows]!;
      const laplacian = horizontal + vertical - 4 * center;
      if (laplacian * LAPLACIAN_DIVISOR <= center) continue;

      const xy =
        data[index - width - 1]! +
        data[index + width + 1]! -
        data[index - width + 1]! -
        data[index + width - 1]!;
      const normal = Math.atan2(2 * xy, horizontal - vertical) / 2;
      const flankOffset =
        Math.round(FLANK_DISTANCE * Math.sin(normal)) * width +
        Math.round(FLANK_DISTANCE * Math.cos(normal));
      const minDepth = MIN_RIDGE_CONTRAST * center;
      if (
        data[index - flankOffset]! - center > minDepth &&
        data[index + flankOffset]! - center > minDepth
      ) {
        indices.push(index);
        normals[index] = normal;
      }
    }
  }
  return { indices, normals, width, height };
};
