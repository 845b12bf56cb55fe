import type { Size } from '@/types/geometry';

import type { PixelBuffer } from '../../raster';

/** One value from 0 to 255 per pixel, row by row. */
export interface GrayImage extends Size {
  data: Float32Array;
}

/**
 * Keeps each pixel's brightest channel: black print is dark in all three, security printing is
 * not. Transparent pixels become white.
 */
export const toGrayImage = ({
  data,
  width,
  height,
}: PixelBuffer): GrayImage => {
  const gray = new Float32Array(width * height);
  for (let index = 0, offset = 0; offset < data.length; index++, offset += 4) {
    let value = data[offset + 3] === 0 ? 255 : data[offset]!;
    if (data[offset + 1]! > value) value = data[offset + 1]!;
    if (data[offset + 2]! > value) value = data[offset + 2]!;
    gray[index] = value;
  }
  return { data: gray, width, height };
};

/** Applies the kernel [1 2 1] / 4 to elements `stride` apart. The ends keep their values. */
export const smoothValues = (
  values: Float32Array,
  stride = 1,
): Float32Array => {
  const smoothed = values.slice();
  const endIndex = values.length - stride;
  for (let index = stride; index < endIndex; index++) {
    smoothed[index] =
      (values[index - stride]! + 2 * values[index]! + values[index + stride]!) /
      4;
  }
  return smoothed;
};

export const smoothImage = (image: GrayImage): GrayImage => ({
  ...image,
  data: smoothValues(smoothValues(image.data), image.width),
});

/** Interpolates linearly at a fractional `index`, which must be below the last one. */
export const interpolateValue = (
  values: Float32Array,
  index: number,
): number => {
  const lowerIndex = Math.floor(index);
  const lower = values[lowerIndex]!;
  return lower + (values[lowerIndex + 1]! - lower) * (index - lowerIndex);
};
