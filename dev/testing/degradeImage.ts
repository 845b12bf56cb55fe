import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { getBrightnessMatrix } from '@/imaging/passport/brightness';

import { drawImage } from './drawImage';
import { graphics } from './graphics';

const { Skia, TileMode } = graphics;

/** Approximates the sRGB transfer function. */
const GAMMA = 2.2;

const redrawImage = (image: SkImage, paint: SkPaint): SkImage =>
  drawImage(
    { width: image.width(), height: image.height() },
    'white',
    (canvas) => canvas.drawImage(image, 0, 0, paint),
  );

export const blurImage = (
  image: SkImage,
  sigmaX: number,
  sigmaY: number,
): SkImage => {
  const paint = Skia.Paint();
  paint.setImageFilter(
    Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, TileMode.Clamp, null),
  );
  return redrawImage(image, paint);
};

export const changeExposure = (image: SkImage, stops: number): SkImage => {
  const gain = 2 ** (stops / GAMMA);
  const paint = Skia.Paint();
  paint.setColorFilter(
    Skia.ColorFilter.MakeMatrix(getBrightnessMatrix((gain - 1) * 100)),
  );
  return redrawImage(image, paint);
};

/** Returns a copy of `image` that was passed to `draw`. */
export const drawOverImage = (
  image: SkImage,
  draw: (canvas: SkCanvas) => void,
): SkImage =>
  drawImage(
    { width: image.width(), height: image.height() },
    'white',
    (canvas) => {
      canvas.drawImage(image, 0, 0);
      draw(canvas);
    },
  );
