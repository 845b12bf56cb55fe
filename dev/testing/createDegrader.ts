import type {
  ClipOp,
  SkCanvas,
  SkImage,
  SkPaint,
  TileMode,
} from '@shopify/react-native-skia';

import { withDisposal } from '@/imaging/raster';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

type Gains = [red: number, green: number, blue: number];

/** Each function returns a new image. */
export interface Degrader {
  drawOverImage(image: SkImage, draw: (canvas: SkCanvas) => void): SkImage;
  fillRects(image: SkImage, color: string, rects: Rect[]): SkImage;
  blurImage(image: SkImage, sigmaX: number, sigmaY: number): SkImage;
  /** Multiplies each encoded channel by its gain, as a colored light or lens does. */
  tintImage(image: SkImage, gains: Gains, rect?: Rect): SkImage;
  /** Changes `rect`, or the whole image without it. */
  changeExposure(image: SkImage, stops: number, rect?: Rect): SkImage;
  removeColor(image: SkImage): SkImage;
}

/** Approximates the sRGB transfer function. */
const GAMMA = 2.2;
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

/** Members of Skia's enums, which `Graphics` does not carry. */
const CLIP_INTERSECT: ClipOp.Intersect = 1;
const TILE_CLAMP: TileMode.Clamp = 0;

const toSkiaRect = ({ left, top, width, height }: Rect) => ({
  x: left,
  y: top,
  width,
  height,
});

/** Takes `graphics` as a parameter, since tests and benchmarks load different builds of Skia. */
export const createDegrader = ({ Skia }: Graphics): Degrader => {
  const drawOverImage: Degrader['drawOverImage'] = (image, draw) =>
    withDisposal(
      Skia.Surface.Make(image.width(), image.height())!,
      (surface) => {
        surface.getCanvas().drawImage(image, 0, 0);
        draw(surface.getCanvas());
        return surface.makeImageSnapshot();
      },
    );

  const filterImage = (
    image: SkImage,
    setFilter: (paint: SkPaint) => void,
    rect?: Rect,
  ): SkImage =>
    drawOverImage(image, (canvas) => {
      const paint = Skia.Paint();
      setFilter(paint);
      if (rect) canvas.clipRect(toSkiaRect(rect), CLIP_INTERSECT, false);
      canvas.drawImage(image, 0, 0, paint);
    });

  /** `rows` holds the weights of red, green and blue in each output channel. */
  const mixChannels = (
    image: SkImage,
    rows: number[][],
    rect?: Rect,
  ): SkImage => {
    const matrix = [...rows.flatMap((row) => [...row, 0, 0]), 0, 0, 0, 1, 0];
    return filterImage(
      image,
      (paint) => paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix)),
      rect,
    );
  };

  const tintImage: Degrader['tintImage'] = (image, [red, green, blue], rect) =>
    mixChannels(
      image,
      [
        [red, 0, 0],
        [0, green, 0],
        [0, 0, blue],
      ],
      rect,
    );

  return {
    drawOverImage,
    tintImage,
    fillRects: (image, color, rects) =>
      drawOverImage(image, (canvas) => {
        const paint = Skia.Paint();
        paint.setColor(Skia.Color(color));
        for (const rect of rects) canvas.drawRect(toSkiaRect(rect), paint);
      }),
    blurImage: (image, sigmaX, sigmaY) =>
      filterImage(image, (paint) =>
        paint.setImageFilter(
          Skia.ImageFilter.MakeBlur(sigmaX, sigmaY, TILE_CLAMP, null),
        ),
      ),
    changeExposure: (image, stops, rect) => {
      const gain = 2 ** (stops / GAMMA);
      return tintImage(image, [gain, gain, gain], rect);
    },
    removeColor: (image) =>
      mixChannels(image, [LUMA_WEIGHTS, LUMA_WEIGHTS, LUMA_WEIGHTS]),
  };
};
