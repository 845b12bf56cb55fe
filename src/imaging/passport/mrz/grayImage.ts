import type { Size } from '@/types/geometry';

import type { PixelBuffer } from '../../raster';

/** One brightness value per pixel, row by row. Integers keep the loops fast without a JIT. */
export interface GrayImage extends Size {
  data: Uint16Array;
}

export const WHITE = 255;

/**
 * Keeps each pixel's brightest channel: black print is dark in all three, security printing is
 * not. Transparent pixels become white.
 */
export const toGrayImage = (pixels: PixelBuffer): GrayImage => {
  const { data, width, height } = pixels;
  const pixelCount = width * height;
  const gray = new Uint16Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const green = data[offset + 1]!;
    const blue = data[offset + 2]!;
    let value = data[offset + 3] === 0 ? WHITE : data[offset]!;
    if (green > value) value = green;
    gray[index] = blue > value ? blue : value;
  }
  return { data: gray, width, height };
};

/** Applies the kernel [1 2 1] to the elements that are `stride` apart. */
const sumNeighbors = (values: Uint16Array, stride: number): Uint16Array => {
  const sums = new Uint16Array(values.length).fill(4 * values[0]!);
  const endIndex = values.length - stride;
  for (let index = stride; index < endIndex; index++) {
    sums[index] =
      values[index - stride]! + 2 * values[index]! + values[index + stride]!;
  }
  return sums;
};

/** Blurs with a 3 × 3 binomial kernel, which multiplies the values by 16. The border is not meaningful. */
export const smoothImage = (image: GrayImage): GrayImage => ({
  ...image,
  data: sumNeighbors(sumNeighbors(image.data, 1), image.width),
});
