import type { SkImage } from '@shopify/react-native-skia';

import type { CheckResult, Problem } from '@/types/checks';
import type { Point, Rect } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';

import { toCheckResult } from '../../checks/checkResult';
import { sampleRegion, sampleSharpness } from '../../checks/sampleRegion';
import { checkBlur } from '../../checks/sharpness';
import { getBrightnessGain } from '../brightness';
import { PAGE_WIDTH_MM } from '../passportTargets';
import { getRegion } from '../region';
import { findExposureProblem } from './exposure';
import { findGlare } from './glare';

export type PageQuality = Record<
  'sharpness' | 'exposure' | 'glare',
  CheckResult
>;

/** From the heading to the second MRZ line. The margins may show fingers or the background. */
const PRINTED_REGION: Rect = {
  left: 0.04,
  top: 0.04,
  width: 0.92,
  height: 0.88,
};

/** An MRZ stroke is about 2 pixels wide at this resolution. */
const PRINT_PIXELS_PER_MM = 6.4;

/** A reflection fades out beyond its white center. In fractions of the output. */
const GLARE_MARGIN = 0.02;

const getGlareRegion = (bounds: Point[]): Rect =>
  getRegion(
    bounds.map(({ x, y }) => ({
      x: PRINTED_REGION.left + x * PRINTED_REGION.width,
      y: PRINTED_REGION.top + y * PRINTED_REGION.height,
    })),
    GLARE_MARGIN,
  );

/** Checks `output`, which a page fills in either orientation, rendered at the user's `brightness`. */
export const checkPageQuality = (
  graphics: Graphics,
  output: SkImage,
  brightness: number,
): PageQuality => {
  const millimetersPerPixel =
    PAGE_WIDTH_MM / Math.max(output.width(), output.height());
  const printSample = sampleSharpness(
    graphics,
    output,
    PRINTED_REGION,
    PRINT_PIXELS_PER_MM * millimetersPerPixel,
  );
  const pageSample = sampleRegion(
    graphics,
    output,
    PRINTED_REGION,
    millimetersPerPixel,
  );
  const gain = getBrightnessGain(brightness);
  const glare = findGlare(pageSample, gain);
  const exposureProblem: Problem | null =
    findExposureProblem(pageSample, gain) ??
    (glare.status === 'clippedByGain'
      ? {
          warning: 'overexposed',
          remedy: 'adjust',
          region: getGlareRegion(glare.bounds),
        }
      : null);
  return {
    sharpness: toCheckResult('sharpness', checkBlur(printSample), {
      warning: 'blur',
      remedy: 'retake',
    }),
    exposure: exposureProblem
      ? { topic: 'exposure', status: 'warning', ...exposureProblem }
      : { topic: 'exposure', status: 'passed' },
    glare:
      glare.status === 'warning'
        ? {
            topic: 'glare',
            status: 'warning',
            warning: 'glare',
            remedy: 'retake',
            region: getGlareRegion(glare.bounds),
          }
        : {
            topic: 'glare',
            status: glare.status === 'passed' ? 'passed' : 'skipped',
          },
  };
};
