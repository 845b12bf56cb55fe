import type { SkImage } from '@shopify/react-native-skia';

import type { ColorSpace } from '@/types/color';
import { AppError } from '@/types/errors';
import type { Graphics } from '@/types/graphics';

import { convertToSrgb, DISPLAY_P3 } from './decodeColor';
import { createScaleMatrix } from './matrix';
import { transformImage, withDisposal } from './raster';

/**
 * Decodes a file into opaque sRGB pixels. Skia's own decoded images are lazy and decode again
 * whenever its cache drops them; the result here is decoded once. The caller disposes it.
 */
export const decodeImage = (
  graphics: Graphics,
  bytes: Uint8Array,
  colorSpace: ColorSpace,
): SkImage => {
  const { Skia } = graphics;
  const encodedImage = withDisposal(Skia.Data.fromBytes(bytes), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!encodedImage) {
    throw new AppError(
      'unreadableImage',
      `Skia cannot decode ${bytes.length} bytes`,
    );
  }
  return withDisposal(encodedImage, () => {
    if (colorSpace === 'srgb') {
      return transformImage(graphics, encodedImage, {
        matrix: createScaleMatrix(1, 1),
        size: { width: encodedImage.width(), height: encodedImage.height() },
      });
    }
    const profile = colorSpace === 'display-p3' ? DISPLAY_P3 : colorSpace;
    return convertToSrgb(graphics, encodedImage, profile);
  });
};
