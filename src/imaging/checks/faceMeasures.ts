import type { PixelBuffer } from '../raster';
import type { FaceSamples } from './faceSamples';
import { CLIPPED_LEVEL, getPercentile, toLumaImage } from './luma';
import {
  type Color,
  getColorLuma,
  getColors,
  getMedianColor,
} from './pixelColor';

export interface EyeMeasures {
  scleraLuma: number;
  /** The luma of the pupil and the lashes, which only stray light raises. */
  pupilLuma: number;
}

export interface FaceMeasures {
  /** The whitest part of the eyes. It has the same reflectance in every person. */
  sclera: Color;
  eyes: [left: EyeMeasures, right: EyeMeasures];
  skin: Color;
  skinHighlightLuma: number;
  /** The fraction of the skin that has lost its detail. */
  clippedFraction: number;
  cheeks: [left: Color, right: Color];
  lowerLids: [left: Color, right: Color];
}

/** About 30 output pixels: less than a narrow eye shows, and more than a catchlight covers. */
const SCLERA_FRACTION = 0.02;
const PUPIL_FRACTION = 0.02;
const HIGHLIGHT_FRACTION = 0.1;

/** Warm light clips red on well-exposed skin too; detail is lost once green is within half a stop. */
const MIN_CLIPPED_GREEN = 220;

/** Pupil over sclera. A covered eye has less contrast; the lashes of a closed one can have as much. */
const MAX_PUPIL_TO_SCLERA_RATIO = 0.6;

export const hasPupilContrast = ({
  scleraLuma,
  pupilLuma,
}: EyeMeasures): boolean => pupilLuma <= MAX_PUPIL_TO_SCLERA_RATIO * scleraLuma;

const measureColor = (pixels: PixelBuffer): Color =>
  getMedianColor(getColors(pixels));

/** Skin of any tone reflects little blue, so the sclera leads the blue channel. */
const measureSclera = (eyeColors: Color[]): Color => {
  const minBlue = getPercentile(
    Uint8Array.from(eyeColors.map((color) => color[2])),
    1 - SCLERA_FRACTION,
  );
  return getMedianColor(eyeColors.filter((color) => color[2] >= minBlue));
};

const measureEye = (eye: PixelBuffer): EyeMeasures => ({
  scleraLuma: getColorLuma(measureSclera(getColors(eye))),
  pupilLuma: getPercentile(toLumaImage(eye).data, PUPIL_FRACTION),
});

export const measureFace = ({
  eyes,
  lowerLids,
  cheeks,
  skin,
}: FaceSamples): FaceMeasures => {
  const skinColors = getColors(skin);
  const clippedColors = skinColors.filter(
    (color) => color[0] >= CLIPPED_LEVEL && color[1] >= MIN_CLIPPED_GREEN,
  );
  return {
    sclera: measureSclera(eyes.flatMap(getColors)),
    eyes: [measureEye(eyes[0]), measureEye(eyes[1])],
    skin: getMedianColor(skinColors),
    skinHighlightLuma: getPercentile(
      toLumaImage(skin).data,
      1 - HIGHLIGHT_FRACTION,
    ),
    clippedFraction: clippedColors.length / skinColors.length,
    cheeks: [measureColor(cheeks[0]), measureColor(cheeks[1])],
    lowerLids: [measureColor(lowerLids[0]), measureColor(lowerLids[1])],
  };
};
