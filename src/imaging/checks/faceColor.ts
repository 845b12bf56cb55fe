import type { CheckStatus } from '@/types/checks';

import type { FaceMeasures } from './faceMeasures';
import {
  type Color,
  getChroma,
  getColorLuma,
  getSaturation,
} from './pixelColor';

/** The darkest skin has a chroma of about 9, and JPEG rounding adds up to 2 to gray. */
const MAX_GRAY_CHROMA = 3;

/** Outside this range any color is close to gray. */
const COLOR_LUMA_RANGE = { min: 20, max: 240 };

/**
 * Lamplight tints both the sclera and the skin; a yellowish sclera or tanned skin is one alone.
 * `strong` is evidence even when the background does not confirm it.
 */
const MIN_WARM_SATURATION = {
  mild: { sclera: 0.3, skin: 0.42 },
  strong: { sclera: 0.4, skin: 0.5 },
};

/** A less saturated background is neutral. */
const MIN_BACKGROUND_SATURATION = 0.16;

/** A darker background can have any color of its own, so it does not show that of the light. */
const MIN_REFERENCE_LUMA = 160;

/** Blue over red, of the background and of the sclera alike. */
const MIN_COOL_RATIO = 1.12;

/** Skin of every tone has more red than green, and more green than blue. */
const MAX_SKIN_RATIO = { blueToGreen: 1.05, greenToRed: 0.98 };

export const checkMonochrome = ({
  skin,
  cheeks,
}: FaceMeasures): CheckStatus => {
  if ([skin, ...cheeks].some((color) => getChroma(color) > MAX_GRAY_CHROMA))
    return 'passed';
  const luma = getColorLuma(skin);
  return luma >= COLOR_LUMA_RANGE.min && luma <= COLOR_LUMA_RANGE.max
    ? 'warning'
    : 'skipped';
};

const isWarm = (color: Color, minSaturation: number): boolean =>
  color[0] > color[2] && getSaturation(color) >= minSaturation;

const isCool = ([red, , blue]: Color): boolean => blue > MIN_COOL_RATIO * red;

const checkWarmCast = (
  { sclera, skin }: FaceMeasures,
  background: Color,
): CheckStatus => {
  const isFaceWarm = (degree: keyof typeof MIN_WARM_SATURATION): boolean =>
    isWarm(sclera, MIN_WARM_SATURATION[degree].sclera) &&
    isWarm(skin, MIN_WARM_SATURATION[degree].skin);
  if (!isFaceWarm('mild')) return 'passed';
  if (isWarm(background, MIN_BACKGROUND_SATURATION)) return 'warning';
  if (getColorLuma(background) >= MIN_REFERENCE_LUMA) return 'passed';
  // A neutral one may be a white wall in dim, white light.
  const isNeutral = getSaturation(background) < MIN_BACKGROUND_SATURATION;
  return isFaceWarm('strong') && !isNeutral ? 'warning' : 'skipped';
};

export const checkColorCast = (
  face: FaceMeasures,
  background: Color,
): CheckStatus => {
  const [red, green, blue] = face.skin;
  const hasSkinHue =
    blue <= MAX_SKIN_RATIO.blueToGreen * green &&
    green <= MAX_SKIN_RATIO.greenToRed * red;
  const hasCoolCast = isCool(background) && isCool(face.sclera);
  return !hasSkinHue || hasCoolCast
    ? 'warning'
    : checkWarmCast(face, background);
};
