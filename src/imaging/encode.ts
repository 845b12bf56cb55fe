import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';

export const BYTES_PER_KB = 1000;

/** The byte limit of both outputs, by a project's `byteLimit`. */
export const BYTE_LIMITS = {
  default: 1000 * BYTES_PER_KB,
  small: 200 * BYTES_PER_KB,
};

/** On Skia's scale of 0 to 100. */
const JPEG_QUALITY = { initial: 90, step: 10, min: 60 };

export const encodeAtQuality = (
  { ImageFormat }: Graphics,
  image: SkImage,
  quality: number,
): Uint8Array => {
  // Native Skia returns null on failure, although its type does not say so.
  const bytes: Uint8Array | null = image.encodeToBytes(
    ImageFormat.JPEG,
    quality,
  );
  if (!bytes) throw new Error(`encodeToBytes failed at quality ${quality}`);
  return bytes;
};

/** Encodes at quality 90, stepping down until the file fits `maxBytes` or quality is 60. */
export const encodeJpeg = (
  graphics: Graphics,
  image: SkImage,
  maxBytes = BYTE_LIMITS.default,
): Uint8Array => {
  for (let quality = JPEG_QUALITY.initial; ; quality -= JPEG_QUALITY.step) {
    const bytes = encodeAtQuality(graphics, image, quality);
    if (bytes.length <= maxBytes || quality <= JPEG_QUALITY.min) return bytes;
  }
};
