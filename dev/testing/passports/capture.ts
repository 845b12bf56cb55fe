import type { SkCanvas } from '@shopify/react-native-skia';

import { readPixels, withDisposal } from '@/imaging/raster';
import type { Matrix, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { createImage, withPaint } from './paint';
import type { Random } from './random';

/** The geometry and the degradations of a simulated photo. */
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

const drawBlurredPixels = (
  graphics: Graphics,
  { size, matrix, background, blur }: Capture,
  drawContent: (canvas: SkCanvas) => void,
): Uint8Array => {
  const { Skia, TileMode } = graphics;
  return withDisposal(
    Skia.Surface.Make(size.width, size.height)!,
    (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(background));
      canvas.save();
      canvas.concat(matrix);
      drawContent(canvas);
      canvas.restore();
      withDisposal(surface.makeImageSnapshot(), (sharpImage) =>
        withDisposal(
          Skia.ImageFilter.MakeBlur(blur.x, blur.y, TileMode.Clamp, null),
          (filter) =>
            withPaint(graphics, 'black', (paint) => {
              paint.setImageFilter(filter);
              canvas.drawImage(sharpImage, 0, 0, paint);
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

/** Returns the JPEG of what `drawContent` draws in page millimeters, as `capture` records it. */
export const captureJpeg = (
  graphics: Graphics,
  capture: Capture,
  random: Random,
  drawContent: (canvas: SkCanvas) => void,
): Uint8Array => {
  const { size, gain, noise, jpegQuality } = capture;
  const levels = new Uint8ClampedArray(
    drawBlurredPixels(graphics, capture, drawContent),
  );
  for (let offset = 0; offset < levels.length; offset += 4) {
    const noiseOffset = random.nextOffset(noise);
    for (let index = offset; index < offset + 3; index++) {
      levels[index] = gain * levels[index]! + noiseOffset;
    }
  }
  const pixels = { ...size, data: new Uint8Array(levels) };
  return withDisposal(createImage(graphics, pixels), (image) =>
    image.encodeToBytes(graphics.ImageFormat.JPEG, jpegQuality),
  );
};
