import type { CheckStatus } from '@/types/checks';

import { type FaceMeasures, hasPupilContrast } from './faceMeasures';
import { getColorLuma, getSaturation } from './pixelColor';

/** No skin is this bright, or this far above the pupils, in dim light. Less proves nothing, since the skin may be dark. */
const LIT_SKIN = { minLuma: 160, minContrast: 125 };

/** A well-lit sclera is near 175. It is `dim` at one stop less and `dark` at 1.5 stops less. */
const SCLERA_LUMA = { dark: 105, dim: 125 };

/** A more saturated color is an eyelid: the eyes show no sclera. */
const MAX_SCLERA_TO_SKIN_SATURATION = 0.75;

/** Skin that is this much darker than the sclera is dark by nature. */
const MIN_DARK_SKIN_CONTRAST = 1.5;

/** A light source behind the head clips the background, and its flare turns the pupils gray. */
const BACKLIGHT = {
  minBackgroundLuma: 240,
  minPupilLuma: 38,
  maxScleraLuma: 150,
};

/** Shine on the nose and the cheekbones covers less of the skin than this. */
const MAX_CLIPPED_FRACTION = 0.25;

/** The sclera clips one stop above its usual level. That is a good exposure for skin that stays darker than this. */
const WASHED_OUT = { minScleraLuma: 245, minSkinLuma: 200 };

/** Two stops between the cheeks. The ratio is the same on any skin. */
const MIN_CHEEK_LUMA_RATIO = 0.53;

/** A reflection or light from the side can brighten one eye alone. */
const getDimmerScleraLuma = ({ eyes }: FaceMeasures): number =>
  Math.min(...eyes.map(({ scleraLuma }) => scleraLuma));

/** Judges the light by the sclera. The skin can prove that the light is enough, never that it is not. */
export const checkUnderexposure = (
  face: FaceMeasures,
  backgroundLuma: number,
): CheckStatus => {
  const { sclera, eyes, skin, skinHighlightLuma } = face;
  const pupilLuma = Math.min(...eyes.map((eye) => eye.pupilLuma));
  if (
    skinHighlightLuma >= LIT_SKIN.minLuma ||
    skinHighlightLuma - pupilLuma >= LIT_SKIN.minContrast
  )
    return 'passed';

  const scleraLuma = getColorLuma(sclera);
  const isBacklit =
    backgroundLuma >= BACKLIGHT.minBackgroundLuma &&
    pupilLuma >= BACKLIGHT.minPupilLuma &&
    scleraLuma <= BACKLIGHT.maxScleraLuma;
  if (!isBacklit && scleraLuma >= SCLERA_LUMA.dim)
    return getDimmerScleraLuma(face) >= SCLERA_LUMA.dark ? 'passed' : 'skipped';
  if (!hasPupilContrast({ scleraLuma, pupilLuma })) return 'skipped';
  if (scleraLuma < SCLERA_LUMA.dark) return 'warning';

  // A sclera that is only dim is weak evidence, which must not count against dark skin or narrow eyes.
  if (scleraLuma >= MIN_DARK_SKIN_CONTRAST * getColorLuma(skin))
    return 'skipped';
  const hasSclera =
    getSaturation(sclera) <=
    MAX_SCLERA_TO_SKIN_SATURATION * getSaturation(skin);
  return isBacklit || hasSclera ? 'warning' : 'skipped';
};

/** Light skin clips first. On dark skin the sclera does, at the same exposure. */
export const checkOverexposure = (face: FaceMeasures): CheckStatus => {
  const isWashedOut =
    getDimmerScleraLuma(face) >= WASHED_OUT.minScleraLuma &&
    face.skinHighlightLuma >= WASHED_OUT.minSkinLuma;
  return isWashedOut || face.clippedFraction > MAX_CLIPPED_FRACTION
    ? 'warning'
    : 'passed';
};

export const checkEvenLighting = ({ cheeks }: FaceMeasures): CheckStatus => {
  const lumas = cheeks.map(getColorLuma);
  return Math.min(...lumas) < MIN_CHEEK_LUMA_RATIO * Math.max(...lumas)
    ? 'warning'
    : 'passed';
};
