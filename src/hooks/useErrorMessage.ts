import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FILE_MEGABYTES, MIN_SOURCE_SIDE } from '@/helpers/importLimits';
import type enMessages from '@/i18n/locales/en.json';
import { AppError, type ErrorCode } from '@/types/errors';

import { useActionContext } from './useActionContext';

/** The key of a message under `error` in the locale files, for a failure with no known cause. */
export type Operation = Exclude<keyof typeof enMessages.error, ErrorCode>;

export interface Failure {
  operation: Operation;
  error: unknown;
}

export const useErrorMessage = (): ((failure: Failure) => string) => {
  const { t } = useTranslation();
  const { maxPixelCount } = useActionContext().services.imageImport;
  return useCallback(
    ({ operation, error }) =>
      t(`error.${error instanceof AppError ? error.code : operation}`, {
        maxMegabytes: MAX_FILE_MEGABYTES,
        maxMegapixels: Math.floor(maxPixelCount / 1e6),
        minSide: MIN_SOURCE_SIDE,
      }),
    [t, maxPixelCount],
  );
};
