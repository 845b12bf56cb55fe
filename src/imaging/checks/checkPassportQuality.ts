import type { SkImage } from '@shopify/react-native-skia';

import type { CheckStatus, QualityCheck } from '@/types/checks';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { PAGE_WIDTH_MM } from '../passport/passportTargets';
import type { PixelBuffer } from '../raster';
import { checkGlare, PAPER_FRACTION } from './glare';
import { getPercentile, toLumaImage } from './luma';
import { checkResolution } from './resolution';
import { sampleRegion, sampleSharpness } from './sampleRegion';
import { checkBlur, type SharpnessSample } from './sharpness';

export interface PassportSamples {
  print: SharpnessSample;
  /** One pixel per millimeter. */
  page: PixelBuffer;
}

/** From the heading to the second MRZ line. The margins may show fingers or the table. */
const PRINTED_REGION: Rect = {
  left: 0.04,
  top: 0.04,
  width: 0.92,
  height: 0.88,
};

/** An MRZ stroke is about 2 pixels wide at this resolution. */
const PRINT_PIXELS_PER_MM = 6.4;

/** A page of 640 px in the source: 130 dpi, or 13 px per MRZ character. */
const MAX_ENLARGEMENT = 2.5;

/** Middle gray. A camera that meters on the page exposes paper to at least this level. */
const MIN_PAPER_LEVEL = 118;

export const samplePassport = (
  graphics: Graphics,
  outputImage: SkImage,
): PassportSamples => {
  const millimetersPerPixel =
    PAGE_WIDTH_MM / Math.max(outputImage.width(), outputImage.height());
  return {
    print: sampleSharpness(
      graphics,
      outputImage,
      PRINTED_REGION,
      PRINT_PIXELS_PER_MM * millimetersPerPixel,
    ),
    page: sampleRegion(
      graphics,
      outputImage,
      PRINTED_REGION,
      millimetersPerPixel,
    ),
  };
};

const checkPageExposure = (page: PixelBuffer): CheckStatus =>
  getPercentile(toLumaImage(page).data, PAPER_FRACTION) < MIN_PAPER_LEVEL
    ? 'warning'
    : 'passed';

export const checkPassportSamples = (
  { print, page }: PassportSamples,
  enlargement: number,
): QualityCheck[] => [
  {
    id: 'lowResolution',
    status: checkResolution(enlargement, MAX_ENLARGEMENT),
  },
  { id: 'blur', status: checkBlur(print) },
  { id: 'underexposed', status: checkPageExposure(page) },
  { id: 'glare', status: checkGlare(page) },
];

/** Checks the decoded JPG of a page, in any aspect. `enlargement` is output pixels per source pixel. */
export const checkPassportQuality = (
  graphics: Graphics,
  outputImage: SkImage,
  enlargement: number,
): QualityCheck[] =>
  checkPassportSamples(samplePassport(graphics, outputImage), enlargement);
