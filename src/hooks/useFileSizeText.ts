import { useTranslation } from 'react-i18next';

import { BYTES_PER_KB } from '@/imaging/encode';

/** Returns a function that formats a size. It rounds up, so it never hides an exceeded limit. */
export const useFileSizeText = (): ((byteCount: number) => string) => {
  const { t } = useTranslation();
  return (byteCount) =>
    t('preview.fileSize', { kilobytes: Math.ceil(byteCount / BYTES_PER_KB) });
};
