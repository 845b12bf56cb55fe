import type { Problem } from '@/types/checks';

import { CLIPPED_LEVEL, getPercentile, toLumaImage } from '../../checks/luma';
import type { PixelBuffer } from '../../raster';
import { getBrightnessGain } from '../brightness';
import { MAX_BRIGHTNESS } from '../passportTargets';
import { PAPER_QUANTILE } from './glare';

/** Middle gray. A camera that meters on the page exposes paper to at least this level. */
const MIN_PAPER_LEVEL = 118;

/** The darkest pixels of a page at about one pixel per millimeter: bold print and the portrait's hair. */
const INK_QUANTILE = 0.02;

/** On clipped paper, ink that is lighter than this was overexposed by the camera. */
const MAX_INK_LEVEL = 160;

/** A smaller gain on clipped paper erases only the palest tints, and no text. */
const MAX_GAIN_ON_CLIPPED_PAPER = 1.15;

/** Returns null when `page`, rendered with the user's `gain`, is well exposed. */
export const findExposureProblem = (
  page: PixelBuffer,
  gain: number,
): Problem | null => {
  const luma = toLumaImage(page).data;
  const paperLevel = getPercentile(luma, PAPER_QUANTILE);
  if (paperLevel < MIN_PAPER_LEVEL) {
    const maxPaperLevel =
      (paperLevel / gain) * getBrightnessGain(MAX_BRIGHTNESS);
    return {
      warning: 'underexposed',
      remedy: maxPaperLevel >= MIN_PAPER_LEVEL ? 'adjust' : 'retake',
    };
  }
  if (paperLevel < CLIPPED_LEVEL * Math.min(1, gain)) return null;
  if (getPercentile(luma, INK_QUANTILE) / gain > MAX_INK_LEVEL) {
    return { warning: 'overexposed', remedy: 'retake' };
  }
  return gain > MAX_GAIN_ON_CLIPPED_PAPER
    ? { warning: 'overexposed', remedy: 'adjust' }
    : null;
};
