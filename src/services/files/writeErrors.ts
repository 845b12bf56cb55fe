import { Paths } from 'expo-file-system';

import { AppError } from '@/types/errors';

/** Android's messages for a full disk. Its free-space figure includes blocks that apps cannot use. */
const FULL_DISK_MESSAGE_PATTERN = /ENOSPC|SQLITE_FULL|No space left on device/;

/** iOS localizes or omits the cause, so the free space is the criterion there. This fits a 12 MP PNG. */
const MIN_FREE_BYTES = 50e6;

/** Returns a `storageFull` error if a full disk caused the failed write, otherwise `error`. */
export const toWriteError = (error: unknown): unknown => {
  if (error instanceof AppError) return error;
  const isDiskFull =
    FULL_DISK_MESSAGE_PATTERN.test(String(error)) ||
    Paths.availableDiskSpace < MIN_FREE_BYTES;
  return isDiskFull
    ? new AppError('storageFull', 'The write failed on a full disk', {
        cause: error,
      })
    : error;
};
