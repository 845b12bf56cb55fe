import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { Asset } from 'expo-media-library';

import { assertFileSize } from '@/helpers/importLimits';
import { AppError } from '@/types/errors';
import type { PhotoSource } from '@/types/services';

import { getImportDirectory } from '../files/locations';
import { createParentDirectory, deleteIfExists } from '../files/operations';
import type { ImageHeader } from './imageHeader';
import { readImageHeader } from './imageHeader';

const OPAQUE_FILE_NAME_PATTERN = /\.(jpe?g|hei[cf]|dng)$/i;

/** A source that the manipulator can load, with the metadata available before decoding. */
export interface OpenSource extends ImageHeader {
  uri: string;
}

type SourceConsumer<Result> = (source: OpenSource) => Promise<Result>;

const assertUsableFile = (file: File): void => {
  if (!file.exists) {
    throw new AppError('unreadableImage', `No readable file at ${file.uri}`);
  }
  assertFileSize(file.size);
};

const describeFile = async (
  file: File,
  source: PhotoSource,
): Promise<OpenSource> => {
  const { size, mayBeTransparent } = await readImageHeader(file);
  return { uri: file.uri, size: size ?? source.size, mayBeTransparent };
};

/** An iOS library photo has no file until Photos loads it, from iCloud if necessary. */
const withPhotosAsset = async <Result>(
  { uri, size }: PhotoSource,
  consumeSource: SourceConsumer<Result>,
): Promise<Result> => {
  const asset = new Asset(uri);
  try {
    const mayBeTransparent = !OPAQUE_FILE_NAME_PATTERN.test(
      await asset.getFilename(),
    );
    return await consumeSource({ uri, size, mayBeTransparent });
  } catch (error) {
    const isLoadFailure =
      error instanceof AppError && error.code === 'unreadableImage';
    if (isLoadFailure && (await asset.getIsInCloud())) {
      throw new AppError('photoNotDownloaded', `${uri} is only in iCloud`, {
        cause: error,
      });
    }
    throw error;
  }
};

/** Android cannot read part of a MediaStore file, so the header is read from a copy. */
const withContentCopy = async <Result>(
  source: PhotoSource,
  consumeSource: SourceConsumer<Result>,
): Promise<Result> => {
  const originalFile = new File(source.uri);
  assertUsableFile(originalFile);
  // The name is unique because the image loader caches by URI.
  const copy = new File(getImportDirectory(), randomUUID());
  try {
    createParentDirectory(copy);
    await originalFile.copy(copy);
    return await consumeSource(await describeFile(copy, source));
  } finally {
    deleteIfExists(copy);
  }
};

/** A `file://` source is a capture or the iOS picker's copy. Both belong to the app. */
const withAppFile = async <Result>(
  source: PhotoSource,
  consumeSource: SourceConsumer<Result>,
): Promise<Result> => {
  const file = new File(source.uri);
  try {
    assertUsableFile(file);
    return await consumeSource(await describeFile(file, source));
  } finally {
    deleteIfExists(file);
  }
};

/** Opens `source` for `consumeSource`, then deletes any file of it that the app owns. */
export const withOpenSource = <Result>(
  source: PhotoSource,
  consumeSource: SourceConsumer<Result>,
): Promise<Result> => {
  if (source.uri.startsWith('ph://'))
    return withPhotosAsset(source, consumeSource);
  if (source.uri.startsWith('content://')) {
    return withContentCopy(source, consumeSource);
  }
  return withAppFile(source, consumeSource);
};
