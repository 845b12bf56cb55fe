import type { Directory, File } from 'expo-file-system';

import { TEMPORARY_FILE_LIFETIME_MS } from '@/types/services';

import { getExportDirectory, listImportDirectories } from './locations';

let runningImportCount = 0;

/** Excludes the import directories from `listTemporaryEntries` until `runImport` settles. */
export const retainImportFiles = async <Result>(
  runImport: () => Promise<Result>,
): Promise<Result> => {
  runningImportCount += 1;
  try {
    return await runImport();
  } finally {
    runningImportCount -= 1;
  }
};

export const listTemporaryEntries = (): (File | Directory)[] =>
  [
    getExportDirectory(),
    ...(runningImportCount === 0 ? listImportDirectories() : []),
  ]
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());

/** A modification time in the future, after a clock change, also expires. */
export const isExpired = (entry: File | Directory): boolean => {
  const { modificationTime = 0 } = entry.info();
  return Math.abs(Date.now() - modificationTime) > TEMPORARY_FILE_LIFETIME_MS;
};
