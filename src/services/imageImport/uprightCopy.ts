import { Image } from 'expo-image';
import type { ImageRef, ImageResult } from 'expo-image-manipulator';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { assertImageSize, MAX_SOURCE_LONG_SIDE } from '@/helpers/importLimits';
import { scaleToLongSide } from '@/imaging/geometry';
import { AppError } from '@/types/errors';
import type { Size } from '@/types/geometry';

import type { OpenSource } from './sourceAccess';

/**
 * The largest 200 MP and 64 MP phone sensors. Android subsamples while decoding; iOS decodes
 * every pixel, at 4 bytes each.
 */
export const MAX_PIXEL_COUNT =
  Platform.OS === 'android' ? 16384 * 12288 : 9280 * 6944;

/** The copy is encoded again on export, so this stays above the output's quality. */
const JPEG_QUALITY = 0.95;

/** Registers a native object for release when the import ends. */
type RetainObject = <Shared extends { release(): void }>(
  sharedObject: Shared,
) => Shared;

const isOversized = ({ width, height }: Size): boolean =>
  Math.max(width, height) > MAX_SOURCE_LONG_SIDE;

const needsBoundedDecode = ({ size }: OpenSource): boolean =>
  Platform.OS === 'android' && (!size || isOversized(size));

const loadImage = async (
  source: OpenSource,
  retainObject: RetainObject,
): Promise<ImageRef> => {
  const { uri } = source;
  try {
    const input = needsBoundedDecode(source)
      ? retainObject(
          await Image.loadAsync(uri, {
            maxWidth: MAX_SOURCE_LONG_SIDE,
            maxHeight: MAX_SOURCE_LONG_SIDE,
          }),
        )
      : uri;
    const context = retainObject(ImageManipulator.manipulate(input));
    return retainObject(await context.renderAsync());
  } catch (error) {
    throw new AppError('unreadableImage', `Cannot decode ${uri}`, {
      cause: error,
    });
  }
};

const downscaleImage = async (
  image: ImageRef,
  retainObject: RetainObject,
): Promise<ImageRef> => {
  const context = retainObject(ImageManipulator.manipulate(image));
  // Both sides are given as integers, because the platforms round a derived side differently.
  const size = scaleToLongSide(image, MAX_SOURCE_LONG_SIDE);
  return retainObject(await context.resize(size).renderAsync());
};

/** Writes the source's upright pixels, and none of its metadata, to the manipulator's cache. */
export const saveUprightCopy = async (
  source: OpenSource,
): Promise<ImageResult> => {
  if (source.size) assertImageSize(source.size, MAX_PIXEL_COUNT);

  const sharedObjects: { release(): void }[] = [];
  const retainObject: RetainObject = (sharedObject) => {
    sharedObjects.push(sharedObject);
    return sharedObject;
  };
  try {
    const image = await loadImage(source, retainObject);
    // Without a size in the header, the limits can be checked only after decoding.
    if (!source.size) assertImageSize(image, MAX_PIXEL_COUNT);
    const copy = isOversized(image)
      ? await downscaleImage(image, retainObject)
      : image;
    return await copy.saveAsync(
      source.mayBeTransparent
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
    );
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
    // `Image.loadAsync` leaves a copy of the source in the disk cache.
    if (needsBoundedDecode(source)) await Image.clearDiskCache();
  }
};
