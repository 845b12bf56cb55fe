import type { CheckStatus } from '@/types/checks';

import type { FaceMeasures } from './faceMeasures';

/** Lower lid over cheek, in red, which shadowed skin keeps and a lens absorbs. */
const MAX_LENS_RATIO = 0.55;

/** Below this red level of a cheek, the ratio is noise. */
const MIN_CHEEK_RED = 25;

/** Compares each lower lid with the cheek below it, so neither the skin tone nor the eye's shape counts. */
export const checkEyeVisibility = ({
  lowerLids,
  cheeks,
}: FaceMeasures): CheckStatus => {
  if (cheeks.some(([red]) => red < MIN_CHEEK_RED)) return 'skipped';
  const ratios = ([0, 1] as const).map(
    (side) => lowerLids[side][0] / cheeks[side][0],
  );
  if (ratios.every((ratio) => ratio < MAX_LENS_RATIO)) return 'warning';

  // A mirrored lens is bright, but it does not have the color of skin.
  const showsSkin = lowerLids.every(([red, , blue]) => red >= blue);
  return showsSkin && ratios.every((ratio) => ratio >= MAX_LENS_RATIO)
    ? 'passed'
    : 'skipped';
};
