import type { SkImage } from '@shopify/react-native-skia';

import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import {
  composeMatrices,
  createScaleMatrix,
  createTranslationMatrix,
} from '../matrix';
import { type PixelBuffer, samplePixels } from '../raster';
import { COARSE_REDUCTION, type SharpnessSample } from './sharpness';

export const WHOLE_IMAGE: Rect = { left: 0, top: 0, width: 1, height: 1 };

/** Returns the pixels of `region`, given in fractions of `image`, at `scale` times their size. */
export const sampleRegion = (
  graphics: Graphics,
  image: SkImage,
  region: Rect,
  scale: number,
): PixelBuffer => {
  const width = image.width() * scale;
  const height = image.height() * scale;
  return samplePixels(graphics, image, {
    // A whole-pixel offset avoids interpolation, which would blur the sample.
    matrix: composeMatrices(
      createScaleMatrix(scale, scale),
      createTranslationMatrix(
        -Math.round(region.left * width),
        -Math.round(region.top * height),
      ),
    ),
    size: {
      width: Math.max(1, Math.floor(region.width * width)),
      height: Math.max(1, Math.floor(region.height * height)),
    },
  });
};

/** Returns `region` at `scale` and at the coarser scale that `checkBlur` compares it with. */
export const sampleSharpness = (
  graphics: Graphics,
  image: SkImage,
  region: Rect,
  scale: number,
): SharpnessSample => ({
  fine: sampleRegion(graphics, image, region, scale),
  coarse: sampleRegion(graphics, image, region, scale / COARSE_REDUCTION),
});
