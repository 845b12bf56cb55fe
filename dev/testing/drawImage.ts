import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { type PixelBuffer, readPixels } from '@/imaging/raster';
import type { Size } from '@/types/geometry';

import { graphics } from './graphics';

export const createPaint = (color: string): SkPaint => {
  const paint = graphics.Skia.Paint();
  paint.setColor(graphics.Skia.Color(color));
  return paint;
};

/** Returns an image filled with `background` and then passed to `draw`. */
export const drawImage = (
  { width, height }: Size,
  background: string,
  draw?: (canvas: SkCanvas) => void,
): SkImage => {
  const surface = graphics.Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Surface.Make failed for ${width}x${height}`);
  surface.getCanvas().clear(graphics.Skia.Color(background));
  draw?.(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
};

export const getRgb = (
  { data, width }: PixelBuffer,
  x: number,
  y: number,
): number[] => {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
};

export const readRgb = (image: SkImage, x: number, y: number): number[] =>
  getRgb(readPixels(graphics, image), x, y);

/** Returns the lowest and highest value of any color channel in `image`. */
export const getLevelRange = (image: SkImage): { min: number; max: number } => {
  const { data } = readPixels(graphics, image);
  const levels = new Set(data.filter((_, index) => index % 4 !== 3));
  return { min: Math.min(...levels), max: Math.max(...levels) };
};
