import type { Directory, File } from 'expo-file-system';
import { FileMode } from 'expo-file-system';

export const deleteIfExists = (entry: File | Directory): void => {
  if (entry.exists) entry.delete();
};

export const createParentDirectory = (file: File): void =>
  file.parentDirectory.create({ intermediates: true, idempotent: true });

/** Reads at most `length` bytes. `file` must have a `file://` URI. */
export const readRange = (
  file: File,
  offset: number,
  length: number,
): Uint8Array => {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
};
