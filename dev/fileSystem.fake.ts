import { AppError } from '@/types/errors';
import {
  type FileSystemService,
  TEMPORARY_FILE_LIFETIME_MS,
} from '@/types/services';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

interface TemporaryFile extends NamedFile {
  writtenAt: number;
}

/** Receives every change to the files, so that they persist across page loads. */
interface FilePersistence {
  saveFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

interface FakeFileSystemOptions {
  initialFiles?: Iterable<[path: string, bytes: Uint8Array]>;
  persistence?: FilePersistence;
  /** Returns a displayable URI for `bytes`. Without it, URIs are `file:` strings. */
  createUri?: (bytes: Uint8Array) => string;
}

export interface FakeFileSystem extends FileSystemService {
  /** Keyed by path. */
  readonly files: Map<string, Uint8Array>;
  /** Keyed by URI. */
  readonly temporaryFiles: Map<string, TemporaryFile>;
  /** The URIs that running imports read. Neither cleanup method deletes them. */
  readonly retainedUris: Set<string>;
  /** While true, every write rejects with `storageFull`. */
  isDiskFull: boolean;
  /** Throws when `uri` is not a temporary file. */
  getTemporaryFile(uri: string): NamedFile;
}

export const createFakeFileSystem = ({
  initialFiles = [],
  persistence,
  createUri,
}: FakeFileSystemOptions = {}): FakeFileSystem => {
  const files = new Map(initialFiles);
  const temporaryFiles = new Map<string, TemporaryFile>();
  const retainedUris = new Set<string>();
  let temporaryFileCount = 0;

  const deleteTemporaryFiles = async (maxWrittenAt: number): Promise<void> =>
    temporaryFiles.forEach(({ writtenAt }, uri) => {
      if (writtenAt <= maxWrittenAt && !retainedUris.has(uri)) {
        temporaryFiles.delete(uri);
      }
    });

  const assertFreeSpace = (path: string): void => {
    if (fileSystem.isDiskFull) {
      throw new AppError('storageFull', `No space left for ${path}`);
    }
  };

  const fileSystem: FakeFileSystem = {
    files,
    temporaryFiles,
    retainedUris,
    isDiskFull: false,
    getUri: (path) => {
      const bytes = files.get(path);
      return bytes && createUri
        ? createUri(bytes)
        : `file:///documents/${path}`;
    },
    hasFile: async (path) => files.has(path),
    readFile: async (path) => {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`No file at path ${path}`);
      return bytes;
    },
    writeFile: async (path, bytes) => {
      assertFreeSpace(path);
      await persistence?.saveFile(path, bytes);
      files.set(path, bytes);
    },
    deleteFile: async (path) => {
      await persistence?.deleteFile(path);
      files.delete(path);
    },
    listFiles: async (directory) => {
      const prefix = directory.endsWith('/') ? directory : `${directory}/`;
      return [...files.keys()].filter(
        (path) => path.startsWith(prefix) && !path.includes('/', prefix.length),
      );
    },
    writeTemporaryFile: async (name, bytes) => {
      assertFreeSpace(name);
      temporaryFileCount += 1;
      // `createUri` returns one URI for each array.
      const copy = createUri ? bytes.slice() : bytes;
      const uri =
        createUri?.(copy) ?? `file:///cache/${temporaryFileCount}/${name}`;
      temporaryFiles.set(uri, { name, bytes: copy, writtenAt: Date.now() });
      return uri;
    },
    getTemporaryFile: (uri) => {
      const file = temporaryFiles.get(uri);
      if (!file) throw new Error(`No temporary file at URI ${uri}`);
      return { name: file.name, bytes: file.bytes };
    },
    clearTemporaryFiles: () => deleteTemporaryFiles(Infinity),
    deleteExpiredTemporaryFiles: () =>
      deleteTemporaryFiles(Date.now() - TEMPORARY_FILE_LIFETIME_MS),
  };
  return fileSystem;
};
