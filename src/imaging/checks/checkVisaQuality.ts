import type { SkImage } from '@shopify/react-native-skia';

import type {
  CheckResult,
  CheckStatus,
  CheckTopic,
  Warning,
} from '@/types/checks';
import type { HeadGeometry } from '@/types/visa';
import type { Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import type { PixelBuffer } from '../raster';
import { checkBackground } from './background';
import { checkFaceOverexposure, checkFaceUnderexposure } from './faceExposure';
import { toLumaImage } from './luma';
import { checkResolution } from './resolution';
import { sampleRegion, sampleSharpness, WHOLE_IMAGE } from './sampleRegion';
import { checkBlur, type SharpnessSample } from './sharpness';

export interface VisaSamples {
  face: SharpnessSample;
  eyes: PixelBuffer;
  cheeks: PixelBuffer;
  frame: PixelBuffer;
}

/** Fractions of the output. Each holds its part of any head within the framing targets. */
const FACE_REGION: Rect = { left: 0.27, top: 0.32, width: 0.46, height: 0.36 };
const EYE_REGION: Rect = { left: 0.33, top: 0.25, width: 0.34, height: 0.37 };
const CHEEK_REGION: Rect = { left: 0.35, top: 0.4, width: 0.3, height: 0.24 };

/** Averaging 4 × 4 pixels removes sensor noise from the wall. */
const FRAME_SCALE = 0.25;

/** A source crop of 333 × 500 px. A smaller enlargement is not visible. */
const MAX_ENLARGEMENT = 1.2;

export const sampleVisa = (
  graphics: Graphics,
  outputImage: SkImage,
): VisaSamples => ({
  face: sampleSharpness(graphics, outputImage, FACE_REGION, 1),
  eyes: sampleRegion(graphics, outputImage, EYE_REGION, 1),
  cheeks: sampleRegion(graphics, outputImage, CHEEK_REGION, 1),
  frame: sampleRegion(graphics, outputImage, WHOLE_IMAGE, FRAME_SCALE),
});

export interface VisaQualityInput {
  /** In output pixels. It only says where to look; with null, the checks of the face are skipped. */
  head: HeadGeometry | null;
  /** Output pixels per source pixel. */
  enlargement: number;
}

const toResult = (
  topic: CheckTopic,
  warning: Warning,
  status: CheckStatus,
): CheckResult =>
  status === 'warning'
    ? { topic, status, warning, remedy: 'retake' }
    : { topic, status };

/** Checks `output`, the decoded 400 × 600 px JPG. */
export const checkVisaQuality = async (
  graphics: Graphics,
  output: SkImage,
  { head, enlargement }: VisaQualityInput,
): Promise<CheckResult[]> => {
  const { face, eyes, cheeks, frame } = sampleVisa(graphics, output);
  const underexposure = checkFaceUnderexposure(
    toLumaImage(eyes),
    toLumaImage(frame),
  );
  return [
    toResult(
      'resolution',
      'lowResolution',
      checkResolution(enlargement, MAX_ENLARGEMENT),
    ),
    toResult('sharpness', 'blur', head ? checkBlur(face) : 'skipped'),
    toResult('exposure', 'underexposed', head ? underexposure : 'skipped'),
    toResult(
      'exposure',
      'overexposed',
      head ? checkFaceOverexposure(cheeks) : 'skipped',
    ),
    toResult(
      'background',
      'backgroundNotPlain',
      head ? checkBackground(frame, underexposure === 'warning') : 'skipped',
    ),
  ];
};
