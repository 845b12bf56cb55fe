import type { SkColorFilter, SkImage } from '@shopify/react-native-skia';

import type { ColorSpace } from '@/types/color';
import { AppError } from '@/types/errors';
import type { Graphics } from '@/types/graphics';

import { createScaleMatrix } from './matrix';
import { transformImage, withDisposal } from './raster';

/** Linear Display P3 to linear sRGB, as a 4 × 5 color matrix. */
// prettier-ignore
const P3_TO_SRGB = [
  1.22494, -0.22494, 0, 0, 0,
  -0.04206, 1.04206, 0, 0, 0,
  -0.01964, -0.07864, 1.09828, 0, 0,
  0, 0, 0, 1, 0,
];

/** Native Skia surfaces have no color space, so Skia does not convert by itself. */
const createP3Filter = ({ Skia: { ColorFilter } }: Graphics): SkColorFilter =>
  ColorFilter.MakeCompose(
    ColorFilter.MakeLinearToSRGBGamma(),
    ColorFilter.MakeCompose(
      ColorFilter.MakeMatrix(P3_TO_SRGB),
      ColorFilter.MakeSRGBToLinearGamma(),
    ),
  );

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
  const encoded = withDisposal(Skia.Data.fromBytes(bytes), (data) =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (!encoded) {
    throw new AppError(
      'unreadableImage',
      `Skia cannot decode ${bytes.length} bytes`,
    );
  }
  const colorFilter =
    colorSpace === 'display-p3' ? createP3Filter(graphics) : undefined;
  try {
    return transformImage(graphics, encoded, {
      matrix: createScaleMatrix(1, 1),
      size: { width: encoded.width(), height: encoded.height() },
      colorFilter,
    });
  } finally {
    colorFilter?.dispose();
    encoded.dispose();
  }
};
