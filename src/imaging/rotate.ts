import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';

import { encodeAtQuality } from './encode';
import { transformImage, withDisposal } from './raster';

/** High enough that three re-encodings stay invisible in the 400 × 600 px output. */
const COPY_QUALITY = 97;

/** Returns a JPEG of `image` rotated 90° clockwise. */
export const encodeRotatedCopy = (
  graphics: Graphics,
  image: SkImage,
): Uint8Array =>
  withDisposal(
    transformImage(graphics, image, {
      matrix: [0, -1, image.height(), 1, 0, 0, 0, 0, 1],
      size: { width: image.height(), height: image.width() },
      mipmap: 'None',
    }),
    (rotatedImage) => encodeAtQuality(graphics, rotatedImage, COPY_QUALITY),
  );
