import type { CheckStatus } from '@/types/checks';

import { type FaceMeasures, hasPupilContrast } from './faceMeasures';

interface Range {
  min: number;
  max: number;
}

/**
 * Lower lid over cheek, in red, which shadowed skin keeps and a dark lens absorbs. Between the two
 * values, a light tint and the shadow of the brows look alike.
 */
const RED_RATIO = { lens: 0.55, skin: 0.72 };

/** The same ratio in blue, over that in red. Only a colored lens leaves `possible`. */
const BLUE_SHIFT: Record<'usual' | 'possible', Range> = {
  usual: { min: 0.85, max: 1.25 },
  possible: { min: 0.7, max: 1.5 },
};

/** Below this red level of a cheek, the ratios are noise. */
const MIN_CHEEK_RED = 25;

/** Added to each blue level, since dark skin in warm light has almost none. */
const BLUE_OFFSET = 10;

/** Compares each lower lid with the cheek below it, so neither the skin tone nor the eye's shape counts. */
export const checkEyeVisibility = ({
  eyes,
  lowerLids,
  cheeks,
}: FaceMeasures): CheckStatus => {
  if (cheeks.some(([red]) => red < MIN_CHEEK_RED)) return 'skipped';
  const sides = ([0, 1] as const).map((side) => {
    const [lid, cheek] = [lowerLids[side], cheeks[side]];
    const redRatio = lid[0] / cheek[0];
    const blueShift =
      (lid[2] + BLUE_OFFSET) / (redRatio * cheek[2] + BLUE_OFFSET);
    return { redRatio, blueShift };
  });
  // Lenses change both sides alike. Hair, shadow and mixed light change one.
  const areBothDark = (maxRatio: number): boolean =>
    sides.every(({ redRatio }) => redRatio < maxRatio);
  const areBothTinted = ({ min, max }: Range): boolean =>
    sides.every(({ blueShift }) => blueShift < min) ||
    sides.every(({ blueShift }) => blueShift > max);
  if (areBothDark(RED_RATIO.lens) || areBothTinted(BLUE_SHIFT.possible))
    return 'warning';

  const isConclusive =
    sides.every(({ redRatio }) => redRatio >= RED_RATIO.lens) &&
    !areBothDark(RED_RATIO.skin) &&
    !areBothTinted(BLUE_SHIFT.usual) &&
    // A mirrored lens is bright, but it does not have the color of skin.
    lowerLids.every(([red, , blue]) => red >= blue) &&
    eyes.every(hasPupilContrast);
  return isConclusive ? 'passed' : 'skipped';
};
