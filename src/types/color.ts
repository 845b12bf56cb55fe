import type { Matrix } from './geometry';

/** ICC's parametric curve. The linear value of `x` is `x < d ? c·x + f : (a·x + b)^g + e`. */
export type TransferFunction = Record<
  'g' | 'a' | 'b' | 'c' | 'd' | 'e' | 'f',
  number
>;

export interface RgbProfile {
  transfer: 'srgb' | TransferFunction;
  /** Maps the profile's linear RGB to linear sRGB. */
  toSrgb: Matrix;
}

/** The color space of the pixels that Skia decodes from a file. Format 1 stored `display-p3`. */
export type ColorSpace = 'srgb' | 'display-p3' | RgbProfile;
