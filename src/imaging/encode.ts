import type { SkImage } from '@shopify/react-native-skia';

import type { Graphics } from '@/types/graphics';

export const BYTES_PER_KB = 1000;

/** The byte limit of both outputs. */
export const MAX_OUTPUT_BYTES = 1000 * BYTES_PER_KB;

/** On Skia's scale of 0 to 100. */
const JPEG_QUALITY = { initial: 90, step: 10, min: 60 };

/** Encodes at quality 90, stepping down until the file fits `maxBytes` or quality is 60. */
export const encodeJpeg = (
  { ImageFormat }: Graphics,
  image: SkImage,
  maxBytes = MAX_OUTPUT_BYTES,
): Uint8Array => {
  for (let quality = JPEG_QUALITY.initial; ; quality -= JPEG_QUALITY.step) {
    // Native Skia returns null on failure, although its type does not say so.
    const bytes: Uint8Array | null = image.encodeToBytes(
      ImageFormat.JPEG,
      quality,
    );
    if (!bytes) throw new Error(`encodeToBytes failed at quality ${quality}`);
    if (bytes.length <= maxBytes || quality <= JPEG_QUALITY.min) return bytes;
  }
};
