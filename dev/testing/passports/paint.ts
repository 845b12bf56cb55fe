import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { withDisposal } from '@/imaging/raster';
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

/** Skia's `TileMode.Clamp`, which `Graphics` does not include. */
export const TILE_MODE_CLAMP = 0;

export const withPaint = (
  { Skia }: Graphics,
  color: string,
  draw: (paint: SkPaint) => void,
): void =>
  withDisposal(Skia.Paint(), (paint) => {
    paint.setColor(Skia.Color(color));
    draw(paint);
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

export const drawSpot = (
  graphics: Graphics,
  canvas: SkCanvas,
  { center, radiusX, radiusY, coreFraction, color }: Spot,
): void => {
  const { Skia } = graphics;
  const shader = Skia.Shader.MakeRadialGradient(
    Skia.Point(0, 0),
    1,
    [Skia.Color(color), Skia.Color(color).slice().fill(0, 3)],
    [coreFraction, 1],
    TILE_MODE_CLAMP,
  );
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(radiusX, radiusY);
  withPaint(graphics, 'black', (paint) => {
    paint.setShader(shader);
    canvas.drawCircle(0, 0, 1, paint);
  });
  canvas.restore();
  shader.dispose();
};
