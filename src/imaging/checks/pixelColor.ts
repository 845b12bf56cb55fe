import type { PixelBuffer } from '../raster';

export type Color = [red: number, green: number, blue: number];

export const getColor = (
  { data, width }: PixelBuffer,
  x: number,
  y: number,
): Color => {
  const offset = (y * width + x) * 4;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
};

/** Returns the largest difference in any channel. */
export const getColorDifference = (first: Color, second: Color): number =>
  Math.max(
    Math.abs(first[0] - second[0]),
    Math.abs(first[1] - second[1]),
    Math.abs(first[2] - second[2]),
  );
