import type { SkImage } from '@shopify/react-native-skia';
import { load as loadTags } from 'exifreader';

import type { Size } from '@/types/geometry';

import { decodeImageFile } from './imageFiles';
import { createState } from './state';

/** A JPEG above this is measured from its header and treated as plain gray. */
const MAX_REAL_PIXEL_COUNT = 8e6;

export const nativeMemory = createState(() => ({
  unreleasedObjects: new Set<object>(),
  peakObjectCount: 0,
  largestDecodedPixelCount: 0,
}));

export class SharedObject {
  constructor() {
    const { unreleasedObjects, peakObjectCount } = nativeMemory;
    unreleasedObjects.add(this);
    nativeMemory.peakObjectCount = Math.max(
      peakObjectCount,
      unreleasedObjects.size,
    );
  }

  release(): void {
    nativeMemory.unreleasedObjects.delete(this);
  }
}

export interface Bitmap extends Size {
  content: SkImage | null;
}

const readJpegSize = (file: Uint8Array): Size => {
  const isJpeg = file[0] === 0xff && file[1] === 0xd8;
  const tags = isJpeg ? loadTags(Buffer.from(file)) : null;
  return {
    width: tags?.['Image Width']?.value ?? 0,
    height: tags?.['Image Height']?.value ?? 0,
  };
};

/** Decodes upright pixels, as both platforms do, subsampled to `maxSide`. */
export const decodeBitmap = (file: Uint8Array, maxSide = Infinity): Bitmap => {
  let size = readJpegSize(file);
  let content: SkImage | null = null;
  if (size.width * size.height <= MAX_REAL_PIXEL_COUNT) {
    content = decodeImageFile(file);
    if (!content) throw new Error('Could not load the image');
    size = { width: content.width(), height: content.height() };
  }
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  nativeMemory.largestDecodedPixelCount = Math.max(
    nativeMemory.largestDecodedPixelCount,
    width * height,
  );
  return { width, height, content };
};
