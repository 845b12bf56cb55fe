import type { Size } from '@/types/geometry';

import type { PixelBuffer } from '../raster';

/** Gamma-encoded luma from 0 to 255, one byte per pixel, row by row. */
export interface LumaImage extends Size {
  data: Uint8Array;
}

/** ITU-R BT.601 weights, as in JPEG, in 256ths. */
export const getLuma = (red: number, green: number, blue: number): number =>
  (77 * red + 150 * green + 29 * blue) >> 8;

export const toLumaImage = ({
  data,
  width,
  height,
}: PixelBuffer): LumaImage => {
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 4;
    luma[index] = getLuma(data[offset]!, data[offset + 1]!, data[offset + 2]!);
  }
  return { data: luma, width, height };
};

/** Returns the smallest value that at least `fraction` of `values` do not exceed. */
export const getPercentile = (
  values: Uint8Array | Uint8ClampedArray,
  fraction: number,
): number => {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < values.length; index++) {
    histogram[values[index]!]!++;
  }
  let level = 0;
  let count = histogram[0]!;
  while (count < fraction * values.length) count += histogram[++level]!;
  return level;
};

/** Noise and JPEG compression leave a clipped channel a few levels under 255. */
export const CLIPPED_LEVEL = 248;
