import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/helpers/scheduling';
import type { CheckResult, Inspection, Problem } from '@/types/checks';
import type { Quad, Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { MrzRead } from '@/types/mrz';
import type { DetectedPage, PassportAdjust } from '@/types/passport';

import { toWarningResult } from '../checks/checkResult';
import { getDistance, mapQuad } from '../geometry';
import { transformPoint } from '../matrix';
import { checkPageQuality } from './checks/checkPageQuality';
import { combineResults } from './checks/combineResults';
import { getUprightCorners } from './corners';
import { createUnitHomography } from './homography';
import { COLUMN_PITCH_MM, MRZ_WIDTH_MM } from './mrz/mrzGeometry';
import { getOverhangMm, toOutputFractions } from './pageLayout';
import { findOutlineProblem, PAGE_NOT_FOUND } from './pageProblems';
import { getSizeCorners } from './quad';
import { readMrz } from './reader/readMrz';
import { getRegion } from './region';

export interface PassportContext {
  adjust: PassportAdjust;
  sourceSize: Size;
  page: DetectedPage | null;
}

/** Source pixels per millimeter: 130 dpi, or 13 px per MRZ character. */
const MIN_PIXELS_PER_MM = 5.1;

/** A wider white gap beyond the photo's border reaches the area that the quality checks sample. */
const MAX_SAMPLED_GAP_MM = 5;

const PAGE_NOT_UPRIGHT: Problem = {
  warning: 'pageNotUpright',
  remedy: 'adjust',
};

const getPixelsPerMm = ([start, end]: Quad): number =>
  getDistance(start, end) / MRZ_WIDTH_MM;

/**
 * Returns the MRZ's outline in source pixels. `readResult` takes precedence over the detection,
 * unless both match: the detected outline then reproduces the editor's result exactly.
 */
const locateMrz = (
  readResult: MrzRead,
  { adjust, page }: PassportContext,
): Quad | undefined => {
  if (readResult.status !== 'read') return page?.mrzCorners;
  const outputToSource = createUnitHomography(getUprightCorners(adjust));
  const corners = mapQuad(readResult.corners, (corner) =>
    transformPoint(outputToSource, corner),
  );
  const tolerance = (COLUMN_PITCH_MM / 2) * getPixelsPerMm(corners);
  return page?.mrzCorners.every(
    (corner, index) => getDistance(corner, corners[index]!) <= tolerance,
  )
    ? page.mrzCorners
    : corners;
};

/** Returns the only result for an output in which the page's position is unknown. */
const getUnlocatedResult = (readResult: MrzRead): CheckResult => {
  if (readResult.status === 'notUpright')
    return toWarningResult('page', PAGE_NOT_UPRIGHT);
  if (readResult.status !== 'unreadable')
    return toWarningResult('page', PAGE_NOT_FOUND);
  const { cause, region } = readResult;
  return toWarningResult('mrz', {
    remedy: 'retake',
    region,
    ...(cause === 'cutOff'
      ? { warning: 'mrzCropped' }
      : { warning: 'mrzUnreadable', cause }),
  });
};

/** Refines `problem` with the orientation or the `cutOff` cause of `readResult`. */
const refineOutlineProblem = (
  problem: Problem | null,
  readResult: MrzRead,
): Problem | null => {
  if (!problem)
    return readResult.status === 'notUpright' ? PAGE_NOT_UPRIGHT : null;
  return problem.warning === 'pageCropped' &&
    readResult.status === 'unreadable' &&
    readResult.cause === 'cutOff'
    ? { ...problem, warning: 'mrzCropped', region: readResult.region }
    : problem;
};

/** `mrzFractions` is the MRZ's outline in the output. */
const getMrzProblem = (
  readResult: MrzRead,
  mrzFractions: Quad,
): Problem | null => {
  if (readResult.status === 'read') return null;
  const { cause, region } =
    readResult.status === 'unreadable'
      ? readResult
      : ({ cause: 'unknown', region: getRegion(mrzFractions, 0) } as const);
  return { warning: 'mrzUnreadable', remedy: 'retake', cause, region };
};

/**
 * Returns every check result for `output`, the decoded JPG of a page. It yields between steps, so
 * `output` must stay undisposed until the promise settles.
 */
export const inspectPassport = async (
  graphics: Graphics,
  output: SkImage,
  context: PassportContext,
): Promise<Inspection> => {
  const { adjust, sourceSize, page } = context;
  const readResult = await readMrz(graphics, output);
  if (readResult.status === 'notPassport') {
    return {
      checks: [
        toWarningResult('page', { warning: 'notPassport', remedy: 'retake' }),
      ],
    };
  }
  const mrzCorners = locateMrz(readResult, context);
  if (!mrzCorners) return { checks: [getUnlocatedResult(readResult)] };

  const corners = getUprightCorners(adjust);
  const pageCorners =
    page && mrzCorners === page.mrzCorners ? getUprightCorners(page) : null;
  const outlineProblem = refineOutlineProblem(
    findOutlineProblem(adjust, sourceSize, mrzCorners, pageCorners),
    readResult,
  );
  const fillsOutput =
    (!outlineProblem || outlineProblem.warning === 'pageCropped') &&
    getOverhangMm(corners, getSizeCorners(sourceSize), mrzCorners) <=
      MAX_SAMPLED_GAP_MM;

  await yieldToEventLoop();
  const checks = combineResults({
    outlineProblem,
    mrzProblem: getMrzProblem(
      readResult,
      toOutputFractions(mrzCorners, corners),
    ),
    quality: fillsOutput
      ? checkPageQuality(graphics, output, adjust.brightness)
      : null,
    isLowResolution: getPixelsPerMm(mrzCorners) < MIN_PIXELS_PER_MM,
  });
  return readResult.status === 'read'
    ? { checks, mrz: readResult.lines }
    : { checks };
};
