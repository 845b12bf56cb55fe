import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { AppError } from '@/types/errors';
import type { FileSystemService } from '@/types/services';

import { getDocumentFile, getExportDirectory } from './files/locations';
import { createParentDirectory, deleteIfExists } from './files/operations';
import { isExpired, listTemporaryEntries } from './files/temporaryFiles';
import { toWriteError } from './files/writeErrors';

const writeBytes = (file: File, bytes: Uint8Array): void => {
  try {
    createParentDirectory(file);
    file.write(bytes);
    // Android ignores the short write that a nearly full disk causes.
    if (file.size !== bytes.length) {
      throw new AppError(
        'storageFull',
        `Wrote ${file.size} of ${bytes.length} bytes`,
      );
    }
  } catch (error) {
    // Classified first, because the deletion changes the free space.
    const writeError = toWriteError(error);
    deleteIfExists(file);
    throw writeError;
  }
};

export const fileSystemService: FileSystemService = {
  getUri: (path) => getDocumentFile(path).uri,

  hasFile: async (path) => getDocumentFile(path).exists,

  readFile: async (path) => getDocumentFile(path).bytes(),

  writeFile: async (path, bytes) => writeBytes(getDocumentFile(path), bytes),

  deleteFile: async (path) => deleteIfExists(getDocumentFile(path)),

  listFiles: async (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  writeTemporaryFile: async (fileName, bytes) => {
    const file = new File(getExportDirectory(), randomUUID(), fileName);
    writeBytes(file, bytes);
    return file.uri;
  },

  clearTemporaryFiles: async () => {
    listTemporaryEntries().forEach(deleteIfExists);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  deleteExpiredTemporaryFiles: async () => {
    listTemporaryEntries().filter(isExpired).forEach(deleteIfExists);
    await Image.clearDiskCache();
  },
};
