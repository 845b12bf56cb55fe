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

/** Lamplight tints all three. A cream wall, a yellowish sclera or tanned skin is one alone. */
const MIN_WARM_SATURATION = { background: 0.16, sclera: 0.3, skin: 0.42 };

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

/** Returns whether the light has tinted both the face and `background`. */
const hasTintedLight = (
  { sclera, skin }: FaceMeasures,
  background: Color,
): boolean =>
  (isWarm(background, MIN_WARM_SATURATION.background) &&
    isWarm(sclera, MIN_WARM_SATURATION.sclera) &&
    isWarm(skin, MIN_WARM_SATURATION.skin)) ||
  (isCool(background) && isCool(sclera));

export const checkColorCast = (
  face: FaceMeasures,
  background: Color,
): CheckStatus => {
  const [red, green, blue] = face.skin;
  const hasSkinHue =
    blue <= MAX_SKIN_RATIO.blueToGreen * green &&
    green <= MAX_SKIN_RATIO.greenToRed * red;
  return hasSkinHue && !hasTintedLight(face, background) ? 'passed' : 'warning';
};
