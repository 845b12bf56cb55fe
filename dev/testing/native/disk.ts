import { Platform } from 'react-native';

import { createState } from './state';

export const IS_IOS = Platform.OS === 'ios';

/** Android's free-space figure includes blocks that only the system may use. */
const RESERVED_BYTES = IS_IOS ? 0 : 128e6;

export const disk = createState(() => ({
  /** File contents by URI, including Android's `content://` URIs. */
  files: new Map<string, Uint8Array>(),
  modificationTimes: new Map<string, number>(),
  directories: new Set<string>(),
  containerUri: IS_IOS
    ? 'file:///var/mobile/Containers/Data/Application/A1/'
    : 'file:///data/user/0/com.bingkai.app/',
  /** The maximum byte count of one write. */
  writableBytes: 10e9,
  largestReadBytes: 0,
}));

export const getDocumentUri = (): string =>
  disk.containerUri + (IS_IOS ? 'Documents/' : 'files/');

export const getCacheUri = (): string =>
  disk.containerUri + (IS_IOS ? 'Library/Caches/' : 'cache/');

export const getFreeBytes = (): number => disk.writableBytes + RESERVED_BYTES;

/** iOS localizes the message. */
export const createFullDiskError = (): Error =>
  new Error(
    IS_IOS
      ? 'Die Datei konnte nicht gesichert werden, da das Volume voll ist.'
      : 'java.io.IOException: write failed: ENOSPC (No space left on device)',
  );

export const listAppFiles = (): string[] =>
  [...disk.files.keys()].filter((uri) => uri.startsWith(disk.containerUri));

export const readDiskFile = (uri: string): Uint8Array => {
  const bytes = disk.files.get(uri);
  if (!bytes) throw new Error(`No such file: ${uri}`);
  return bytes;
};
