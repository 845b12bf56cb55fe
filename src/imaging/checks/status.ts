import type { CheckStatus } from '@/types/checks';

/** A null `measurement` means that the image held nothing to measure. */
export const checkUpperLimit = (
  measurement: number | null,
  limit: number,
): CheckStatus => {
  if (measurement === null || !Number.isFinite(measurement)) return 'skipped';
  return measurement > limit ? 'warning' : 'passed';
};
