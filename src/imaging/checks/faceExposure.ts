import type { CheckStatus } from '@/types/checks';

import type { FaceMeasures } from './faceMeasures';
import { getColorLuma, getSaturation } from './pixelColor';

/** No skin reaches this luma in dim light. A lower one proves nothing, since the skin may be dark. */
const MIN_LIT_SKIN_LUMA = 160;

/** A well-lit sclera is near 175, so this is about one stop less. */
const MIN_SCLERA_LUMA = 125;

/** The limit where the eyes show no sclera and the whitest part is an eyelid. */
const MIN_EYELID_LUMA = 105;
const MAX_SCLERA_TO_SKIN_SATURATION = 0.75;

/** An open eye has a pupil of less than half the luma of its whitest part. */
const MAX_PUPIL_TO_SCLERA_RATIO = 0.6;

/** A light source behind the head clips the background, and its flare turns the pupils gray. */
const BACKLIGHT = {
  minBackgroundLuma: 240,
  minPupilLuma: 38,
  maxScleraLuma: 150,
};

/** Shine on the nose and the cheekbones covers less of the skin than this. */
const MAX_CLIPPED_FRACTION = 0.25;

/** Two stops between the cheeks. The ratio is the same on any skin. */
const MIN_CHEEK_LUMA_RATIO = 0.53;

/** Judges the light by the sclera. The skin can prove that the light is enough, never that it is not. */
export const checkUnderexposure = (
  { sclera, pupilLuma, skin, skinHighlightLuma }: FaceMeasures,
  backgroundLuma: number,
): CheckStatus => {
  if (skinHighlightLuma >= MIN_LIT_SKIN_LUMA) return 'passed';

  const scleraLuma = getColorLuma(sclera);
  const isBacklit =
    backgroundLuma >= BACKLIGHT.minBackgroundLuma &&
    pupilLuma >= BACKLIGHT.minPupilLuma &&
    scleraLuma <= BACKLIGHT.maxScleraLuma;
  if (!isBacklit && scleraLuma >= MIN_SCLERA_LUMA) return 'passed';

  const hasOpenEyes = pupilLuma <= MAX_PUPIL_TO_SCLERA_RATIO * scleraLuma;
  const hasSclera =
    getSaturation(sclera) <=
    MAX_SCLERA_TO_SKIN_SATURATION * getSaturation(skin);
  return hasOpenEyes && (isBacklit || hasSclera || scleraLuma < MIN_EYELID_LUMA)
    ? 'warning'
    : 'skipped';
};

export const checkOverexposure = ({
  clippedFraction,
}: FaceMeasures): CheckStatus =>
  clippedFraction > MAX_CLIPPED_FRACTION ? 'warning' : 'passed';

export const checkEvenLighting = ({ cheeks }: FaceMeasures): CheckStatus => {
  const lumas = cheeks.map(getColorLuma);
  return Math.min(...lumas) < MIN_CHEEK_LUMA_RATIO * Math.max(...lumas)
    ? 'warning'
    : 'passed';
};
