import type { CheckStatus } from '@/types/checks';

/** `enlargement` is output pixels per source pixel. */
export const checkResolution = (
  enlargement: number,
  maxEnlargement: number,
): CheckStatus => {
  if (!Number.isFinite(enlargement)) return 'skipped';
  return enlargement > maxEnlargement ? 'warning' : 'passed';
};
