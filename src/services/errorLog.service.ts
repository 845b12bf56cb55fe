import type { ErrorLogEntry, ErrorLogService } from '@/types/services';

import { getErrorCode } from './errorCode';

export const MAX_ENTRY_COUNT = 100;

/** Excludes the digits, slashes, spaces and `<` of ids, paths, names and MRZ text. */
const IDENTIFIER_PATTERN = /^[A-Za-z][A-Za-z_.:-]{0,63}$/;

const toIdentifier = (value: unknown): string | null =>
  typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : null;

/** The entries exist in memory only. */
export const createErrorLogService = (): ErrorLogService => {
  let entries: ErrorLogEntry[] = [];

  return {
    recordError: (operation, error) => {
      const errorName = error instanceof Error ? error.name : null;
      const entry: ErrorLogEntry = {
        time: new Date().toISOString(),
        operation: toIdentifier(operation) ?? 'unknown',
        errorClass: toIdentifier(errorName) ?? typeof error,
        code: toIdentifier(getErrorCode(error)),
      };
      entries = [...entries, entry].slice(-MAX_ENTRY_COUNT);
    },
    getEntries: () => entries,
  };
};
