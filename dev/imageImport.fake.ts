import type { SkImage } from '@shopify/react-native-skia';
import { load as loadMetadata } from 'exifreader';

import {
  assertFileSize,
  assertImageSize,
  MAX_SOURCE_LONG_SIDE,
} from '@/helpers/importLimits';
import { decodeImage } from '@/imaging/decode';
import { scaleToLongSide } from '@/imaging/geometry';
import { createScaleMatrix } from '@/imaging/matrix';
import { transformImage, withDisposal } from '@/imaging/raster';
import { AppError } from '@/types/errors';
import type { Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { ImageImportService } from '@/types/services';

import type { FakeFileSystem } from './fileSystem.fake';

interface FakeImageImportOptions {
  graphics: Graphics;
  fileSystem: FakeFileSystem;
  readUri: (uri: string) => Promise<Uint8Array>;
}

type ImageCopy = Size & { bytes: Uint8Array };

/** Two RGBA copies and the mipmaps of this many pixels fit CanvasKit's 2 GB heap. */
const MAX_PIXEL_COUNT = 110_000_000;

const COPY_JPEG_QUALITY = 95;

/** CanvasKit allocates the pixels as it opens a file, so the size comes from the header. */
const readHeaderSize = (bytes: Uint8Array): Size | null => {
  try {
    const { file, pngFile, riff, gif } = loadMetadata(
      new Uint8Array(bytes).buffer,
      { expanded: true, excludeTags: { xmp: true } },
    );
    const header = file ?? pngFile ?? gif;
    const width = (header?.['Image Width'] ?? riff?.ImageWidth)?.value;
    const height = (header?.['Image Height'] ?? riff?.ImageHeight)?.value;
    return width && height ? { width, height } : null;
  } catch (cause) {
    throw new AppError('unreadableImage', 'The file has no image header', {
      cause,
    });
  }
};

const getImageSize = (image: SkImage): Size => ({
  width: image.width(),
  height: image.height(),
});

const encodeCopy = (graphics: Graphics, image: SkImage): ImageCopy => {
  const { width, height } = getImageSize(image);
  const longSide = Math.min(Math.max(width, height), MAX_SOURCE_LONG_SIDE);
  const size = scaleToLongSide({ width, height }, longSide);
  const matrix = createScaleMatrix(size.width / width, size.height / height);
  const bytes = withDisposal(
    transformImage(graphics, image, { matrix, size }),
    (copy) => copy.encodeToBytes(graphics.ImageFormat.JPEG, COPY_JPEG_QUALITY),
  );
  return { ...size, bytes };
};

const createCopy = (graphics: Graphics, sourceBytes: Uint8Array): ImageCopy => {
  assertFileSize(sourceBytes.length);
  const headerSize = readHeaderSize(sourceBytes);
  if (headerSize) assertImageSize(headerSize, MAX_PIXEL_COUNT);
  return withDisposal(decodeImage(graphics, sourceBytes, 'srgb'), (image) => {
    // A simple WebP header has no size that the metadata reader reports.
    assertImageSize(getImageSize(image), MAX_PIXEL_COUNT);
    return encodeCopy(graphics, image);
  });
};

/** Keyed by the source's bytes. The tests of a file import the same samples many times. */
const copyCache = new WeakMap<Uint8Array, ImageCopy>();

/**
 * Imports with Skia, which applies the EXIF orientation and cannot decode HEIC.
 * Transparent pixels become white, so the copy is always a JPEG.
 */
export const createFakeImageImport = ({
  graphics,
  fileSystem,
  readUri,
}: FakeImageImportOptions): ImageImportService => ({
  maxPixelCount: MAX_PIXEL_COUNT,
  importImage: async (source, pathStem) => {
    fileSystem.retainedUris.add(source.uri);
    try {
      const sourceBytes = await readUri(source.uri);
      const copy =
        copyCache.get(sourceBytes) ?? createCopy(graphics, sourceBytes);
      copyCache.set(sourceBytes, copy);
      const { bytes, ...size } = copy;
      const path = `${pathStem}.jpg`;
      await fileSystem.writeFile(path, bytes);
      return { ...size, path, colorSpace: 'srgb' };
    } finally {
      fileSystem.retainedUris.delete(source.uri);
      fileSystem.temporaryFiles.delete(source.uri);
    }
  },
});
