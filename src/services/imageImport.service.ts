import { File } from 'expo-file-system';

import { createTaskQueue } from '@/helpers/taskQueue';
import { AppError } from '@/types/errors';
import type {
  ImageImportService,
  ImportedImage,
  PhotoSource,
} from '@/types/services';

import { getDocumentFile } from './files/locations';
import {
  createParentDirectory,
  deleteIfExists,
  readRange,
} from './files/operations';
import { retainImportFiles } from './files/temporaryFiles';
import { toWriteError } from './files/writeErrors';
import { readColorSpace } from './imageImport/imageHeader';
import { withOpenSource } from './imageImport/sourceAccess';
import { MAX_PIXEL_COUNT, saveUprightCopy } from './imageImport/uprightCopy';

/** The last two bytes of a complete file: JPEG's EOI marker and the checksum of PNG's IEND chunk. */
const END_MARKERS = { jpg: [0xff, 0xd9], png: [0x60, 0x82] };

/** On a full disk, Android's encoder stops early and the manipulator still reports success. */
const assertCompleteFile = (file: File, endMarker: number[]): void => {
  const offset = Math.max(0, file.size - endMarker.length);
  const lastBytes = readRange(file, offset, endMarker.length);
  if (endMarker.some((byte, index) => byte !== lastBytes[index])) {
    throw new AppError(
      'storageFull',
      `The copy is truncated at ${file.size} bytes`,
    );
  }
};

const importImage = (
  photo: PhotoSource,
  pathStem: string,
): Promise<ImportedImage> =>
  withOpenSource(photo, async (source) => {
    const { uri, width, height } = await saveUprightCopy(source);
    const extension = source.mayBeTransparent ? 'png' : 'jpg';
    const path = `${pathStem}.${extension}`;
    const copy = new File(uri);
    try {
      assertCompleteFile(copy, END_MARKERS[extension]);
      const colorSpace = readColorSpace(copy, extension);
      const destination = getDocumentFile(path);
      createParentDirectory(destination);
      await copy.move(destination, { overwrite: true });
      return { path, width, height, colorSpace };
    } catch (error) {
      deleteIfExists(copy);
      throw error;
    }
  });

export const createImageImportService = (): ImageImportService => {
  // Imports run one at a time, since each holds a decoded image of up to 260 MB.
  const queue = createTaskQueue();

  return {
    maxPixelCount: MAX_PIXEL_COUNT,
    importImage: (source, pathStem) =>
      retainImportFiles(() =>
        queue.runTask('import', () => importImage(source, pathStem)),
      ).catch((error: unknown) => {
        throw toWriteError(error);
      }),
  };
};
