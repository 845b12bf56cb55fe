import { createRange } from '@/helpers/math';

import type { PixelBuffer } from '../raster';
import { getLuma, getPercentile } from './luma';

export type Color = [red: number, green: number, blue: number];

/** Returns the color of pixel number `index`, counted row by row. */
export const getColor = ({ data }: PixelBuffer, index: number): Color => [
  data[index * 4]!,
  data[index * 4 + 1]!,
  data[index * 4 + 2]!,
];

export const getColors = (pixels: PixelBuffer): Color[] =>
  createRange(pixels.width * pixels.height).map((index) =>
    getColor(pixels, index),
  );

export const getColorLuma = (color: Color): number =>
  getLuma(color[0], color[1], color[2]);

/** Returns the largest difference in any channel. */
export const getColorDifference = (first: Color, second: Color): number =>
  Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );

/** Returns the largest minus the smallest channel. */
export const getChroma = (color: Color): number =>
  Math.max(color[0], color[1], color[2]) -
  Math.min(color[0], color[1], color[2]);

/** Returns 0 for gray and 1 for a pure color, at any exposure. */
export const getSaturation = (color: Color): number =>
  getChroma(color) / Math.max(1, color[0], color[1], color[2]);

export const getMedianColor = (colors: Color[]): Color => {
  const getMedian = (channel: 0 | 1 | 2): number =>
    getPercentile(Uint8Array.from(colors.map((color) => color[channel])), 0.5);
  return [getMedian(0), getMedian(1), getMedian(2)];
};

/** Returns the median color of the brightest `fraction` of `colors`. */
export const getBrightColor = (colors: Color[], fraction: number): Color => {
  const lumas = Uint8Array.from(colors.map(getColorLuma));
  const minLuma = getPercentile(lumas, 1 - fraction);
  return getMedianColor(colors.filter((_, index) => lumas[index]! >= minLuma));
};
