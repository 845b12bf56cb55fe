import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import {
  PAGE_HEIGHT_MM,
  PAGE_WIDTH_MM,
} from '@/imaging/passport/passportTargets';
import { withDisposal } from '@/imaging/raster';
import type { Graphics } from '@/types/graphics';

const PIXELS_PER_MM = 10;

/** Returns the image of a page that `drawContent` paints in millimeters. The caller disposes it. */
export const drawFlatPage = (
  { Skia }: Graphics,
  drawContent: (canvas: SkCanvas) => void,
): SkImage =>
  withDisposal(
    Skia.Surface.Make(
      PAGE_WIDTH_MM * PIXELS_PER_MM,
      PAGE_HEIGHT_MM * PIXELS_PER_MM,
    )!,
    (surface) => {
      const canvas = surface.getCanvas();
      canvas.scale(PIXELS_PER_MM, PIXELS_PER_MM);
      drawContent(canvas);
      return surface.makeImageSnapshot();
    },
  );
