import type { SkCanvas } from '@shopify/react-native-skia';

import { readPixels, withDisposal } from '@/imaging/raster';
import type { Matrix, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { createImage, withPaint } from './paint';
import type { Random } from './random';

/** A camera's view of a page and its faults. */
export interface Capture {
  size: Size;
  /** Maps page millimeters to pixels. */
  matrix: Matrix;
  background: string;
  /** Gaussian sigmas in pixels. Unequal values imitate motion. */
  blur: { x: number; y: number };
  gain: number;
  /** The amplitude of the sensor noise, in levels. */
  noise: number;
  jpegQuality: number;
}

/** Skia's `TileMode.Clamp`, which `Graphics` does not include. */
const TILE_MODE_CLAMP = 0;

const drawBlurred = (
  graphics: Graphics,
  { size, matrix, background, blur }: Capture,
  draw: (canvas: SkCanvas) => void,
): Uint8Array => {
  const { Skia } = graphics;
  return withDisposal(
    Skia.Surface.Make(size.width, size.height)!,
    (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(background));
      canvas.save();
      canvas.concat(matrix);
      draw(canvas);
      canvas.restore();
      withDisposal(surface.makeImageSnapshot(), (sharp) =>
        withDisposal(
          Skia.ImageFilter.MakeBlur(blur.x, blur.y, TILE_MODE_CLAMP, null),
          (filter) =>
            withPaint(graphics, 'black', (paint) => {
              paint.setImageFilter(filter);
              canvas.drawImage(sharp, 0, 0, paint);
            }),
        ),
      );
      return withDisposal(
        surface.makeImageSnapshot(),
        (image) => readPixels(graphics, image).data,
      );
    },
  );
};

/** Returns the JPEG of what `draw` draws in page millimeters, as `capture` records it. */
export const captureJpeg = (
  graphics: Graphics,
  capture: Capture,
  random: Random,
  draw: (canvas: SkCanvas) => void,
): Uint8Array => {
  const { size, gain, noise, jpegQuality } = capture;
  const levels = new Uint8ClampedArray(drawBlurred(graphics, capture, draw));
  for (let offset = 0; offset < levels.length; offset += 4) {
    const error = random.nextOffset(noise);
    for (let index = offset; index < offset + 3; index++) {
      levels[index] = gain * levels[index]! + error;
    }
  }
  const pixels = { ...size, data: new Uint8Array(levels) };
  return withDisposal(createImage(graphics, pixels), (image) =>
    image.encodeToBytes(graphics.ImageFormat.JPEG, jpegQuality),
  );
};
