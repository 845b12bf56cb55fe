import type { CheckResult, CheckTopic, Problem } from '@/types/checks';
import type { MrzFailureCause } from '@/types/mrz';

import { toWarningResult } from '../../checks/checkResult';
import type { PageQuality } from './checkPageQuality';

export interface PageCheckInput {
  outlineProblem: Problem | null;
  /** The `mrzUnreadable` problem, or null when the MRZ was read. */
  mrzProblem: Problem | null;
  /** Null when the page does not fill the output. */
  quality: PageQuality | null;
  /** The source has fewer than `MIN_PIXELS_PER_MM` on the page. */
  isLowResolution: boolean;
}

/** These causes describe faint or merged characters, which another problem can explain. */
const INDIRECT_CAUSES: (MrzFailureCause | undefined)[] = ['unknown', 'blur'];

const toSkippedResult = (topic: CheckTopic): CheckResult => ({
  topic,
  status: 'skipped',
});

/** Returns whether the outline or the user's brightness can have caused the failed read. */
const hasOtherCause = (
  { cause }: Problem,
  { outlineProblem, quality }: PageCheckInput,
): boolean => {
  if (cause === 'mirrored' || cause === 'covered') return false;
  const exposure = quality?.exposure;
  if (
    exposure?.status === 'warning' &&
    exposure.remedy === 'adjust' &&
    cause !== 'checkDigits'
  )
    return true;
  return outlineProblem?.remedy === 'adjust' && cause === 'unknown';
};

const getMrzResult = (input: PageCheckInput): CheckResult => {
  const { outlineProblem, mrzProblem } = input;
  if (outlineProblem?.warning === 'mrzCropped')
    return toWarningResult('mrz', outlineProblem);
  if (!mrzProblem) return { topic: 'mrz', status: 'passed' };
  return outlineProblem?.warning === 'pageNotUpright' ||
    hasOtherCause(mrzProblem, input)
    ? toSkippedResult('mrz')
    : toWarningResult('mrz', mrzProblem);
};

const getPageResult = ({ outlineProblem }: PageCheckInput): CheckResult => {
  if (!outlineProblem) return { topic: 'page', status: 'passed' };
  return outlineProblem.warning === 'mrzCropped'
    ? toSkippedResult('page')
    : toWarningResult('page', outlineProblem);
};

/** Passes at any resolution when the MRZ was read. */
const getResolutionResult = (
  { mrzProblem, isLowResolution }: PageCheckInput,
  mrz: CheckResult,
): CheckResult => {
  if (!mrzProblem || !isLowResolution)
    return { topic: 'resolution', status: 'passed' };
  return mrz.status === 'warning' &&
    mrz.warning === 'mrzUnreadable' &&
    INDIRECT_CAUSES.includes(mrz.cause)
    ? toWarningResult('resolution', {
        warning: 'lowResolution',
        remedy: 'retake',
      })
    : toSkippedResult('resolution');
};

/** Returns one result per topic. A warning with the same cause as another becomes `skipped`. */
export const combineResults = (input: PageCheckInput): CheckResult[] => {
  const { quality, isLowResolution } = input;
  const mrz = getMrzResult(input);
  const cause = mrz.status === 'warning' ? mrz.cause : undefined;
  const getQualityResult = (
    topic: keyof PageQuality,
    isRedundant: boolean,
  ): CheckResult =>
    quality && !isRedundant ? quality[topic] : toSkippedResult(topic);
  return [
    getPageResult(input),
    mrz,
    getResolutionResult(input, mrz),
    // Upscaling a low-resolution page blurs it.
    getQualityResult('sharpness', isLowResolution || cause === 'blur'),
    getQualityResult('exposure', false),
    getQualityResult('glare', cause === 'glare'),
  ];
};
