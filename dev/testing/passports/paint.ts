import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { type PixelBuffer, withDisposal } from '@/imaging/raster';
import type { Point } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

/** An ellipse that is opaque up to `coreFraction` of its radii and fades out beyond. */
export interface Spot {
  center: Point;
  radiusX: number;
  radiusY: number;
  coreFraction: number;
  color: string;
}

/** Skia's `ClipOp.Intersect`, which `Graphics` does not include. */
export const CLIP_OP_INTERSECT = 1;

const SPOT_BITMAP_SIDE = 96;

/** The caller disposes the result. */
export const createImage = (
  { Skia, AlphaType, ColorType }: Graphics,
  { data, width, height }: PixelBuffer,
): SkImage => {
  const info = {
    width,
    height,
    alphaType: AlphaType.Unpremul,
    colorType: ColorType.RGBA_8888,
  };
  return withDisposal(Skia.Data.fromBytes(data), (bytes) =>
    Skia.Image.MakeImage(info, bytes, 4 * width)!,
  );
};

export const withPaint = (
  { Skia }: Graphics,
  color: string,
  drawContent: (paint: SkPaint) => void,
): void =>
  withDisposal(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(color));
    drawContent(paint);
  });

export const fillPolygons = (
  graphics: Graphics,
  canvas: SkCanvas,
  polygons: Point[][],
  color: string,
): void => {
  const svg = polygons
    .map(
      (polygon) =>
        `M${polygon.map(({ x, y }) => `${x.toFixed(3)},${y.toFixed(3)}`).join('L')}Z`,
    )
    .join('');
  withDisposal(graphics.Skia.Path.MakeFromSVGString(svg)!, (path) =>
    withPaint(graphics, color, (paint) => canvas.drawPath(path, paint)),
  );
};

export const getSpotOpacity = (spot: Spot, { x, y }: Point): number => {
  const distance = Math.hypot(
    (x - spot.center.x) / spot.radiusX,
    (y - spot.center.y) / spot.radiusY,
  );
  return Math.min(1, Math.max(0, 1 - distance) / (1 - spot.coreFraction));
};

/** Draws through a bitmap, since CanvasKit rejects a gradient's color array under Jest. */
export const drawSpot = (
  graphics: Graphics,
  canvas: SkCanvas,
  spot: Spot,
): void => {
  const { center, radiusX, radiusY, color } = spot;
  const rect = {
    x: center.x - radiusX,
    y: center.y - radiusY,
    width: 2 * radiusX,
    height: 2 * radiusY,
  };
  const rgba = graphics.Skia.Color(color).map((value) => 255 * value);
  const data = new Uint8Array(4 * SPOT_BITMAP_SIDE ** 2);
  for (let index = 0; index < SPOT_BITMAP_SIDE ** 2; index++) {
    const column = (index % SPOT_BITMAP_SIDE) + 0.5;
    const row = Math.floor(index / SPOT_BITMAP_SIDE) + 0.5;
    data.set(rgba, 4 * index);
    data[4 * index + 3]! *= getSpotOpacity(spot, {
      x: rect.x + (rect.width * column) / SPOT_BITMAP_SIDE,
      y: rect.y + (rect.height * row) / SPOT_BITMAP_SIDE,
    });
  }
  const size = { width: SPOT_BITMAP_SIDE, height: SPOT_BITMAP_SIDE };
  const { FilterMode, MipmapMode } = graphics;
  withDisposal(createImage(graphics, { ...size, data }), (image) =>
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, ...size },
      rect,
      FilterMode.Linear,
      MipmapMode.None,
    ),
  );
};
