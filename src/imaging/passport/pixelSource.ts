import type { SkImage } from '@shopify/react-native-skia';

import type { Matrix, Point, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { type PixelBuffer, samplePixels } from '../raster';

/** Read access to the photo's pixels, so that the detection steps do not depend on Skia. */
export interface PixelSource extends Size {
  /** Returns the photo after the affine `matrix`. Pixels outside the photo are transparent. */
  samplePixels(matrix: Matrix, size: Size): PixelBuffer;
}

export const isInBounds = ({ x, y }: Point, { width, height }: Size): boolean =>
  x >= 0 && y >= 0 && x <= width && y <= height;

/** Returns the index in `data` of the pixel at (x, y), or -1 outside the sample or the photo. */
export const getPixelIndex = (
  { data, width, height }: PixelBuffer,
  x: number,
  y: number,
): number => {
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return -1;
  const index = 4 * (Math.floor(y) * width + Math.floor(x));
  return data[index + 3] === 0 ? -1 : index;
};

export const createPixelSource = (
  graphics: Graphics,
  image: SkImage,
): PixelSource => ({
  width: image.width(),
  height: image.height(),
  // One mipmap level is enough for detection, and three times as fast as blending two.
  samplePixels: (matrix, size) =>
    samplePixels(graphics, image, {
      matrix,
      size,
      mipmap: 'Nearest',
      background: 'transparent',
    }),
});
