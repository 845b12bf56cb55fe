import type { CheckResult, CheckTopic, Problem } from '@/types/checks';
import type { MrzFailureCause } from '@/types/mrz';

import type { PageQuality } from './checkPageQuality';

export interface PageFindings {
  outlineProblem: Problem | null;
  /** The `mrzUnreadable` problem, or null when the MRZ was read. */
  mrzProblem: Problem | null;
  /** Null when the page does not fill the output. */
  quality: PageQuality | null;
  /** The page has few source pixels. */
  isSmall: boolean;
}

/** These causes describe faint or merged characters, which another problem can explain. */
const INDIRECT_CAUSES: (MrzFailureCause | undefined)[] = ['unknown', 'blur'];

export const toWarningResult = (
  topic: CheckTopic,
  problem: Problem,
): CheckResult => ({
  topic,
  status: 'warning',
  ...problem,
});

const toSkippedResult = (topic: CheckTopic): CheckResult => ({
  topic,
  status: 'skipped',
});

/** Returns whether the outline or the user's brightness accounts for the failed read. */
const isExplained = (
  { cause }: Problem,
  { outlineProblem, quality }: PageFindings,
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

const getMrzResult = (findings: PageFindings): CheckResult => {
  const { outlineProblem, mrzProblem } = findings;
  if (outlineProblem?.warning === 'mrzCropped')
    return toWarningResult('mrz', outlineProblem);
  if (!mrzProblem) return { topic: 'mrz', status: 'passed' };
  return outlineProblem?.warning === 'pageNotUpright' ||
    isExplained(mrzProblem, findings)
    ? toSkippedResult('mrz')
    : toWarningResult('mrz', mrzProblem);
};

const getPageResult = ({ outlineProblem }: PageFindings): CheckResult => {
  if (!outlineProblem) return { topic: 'page', status: 'passed' };
  return outlineProblem.warning === 'mrzCropped'
    ? toSkippedResult('page')
    : toWarningResult('page', outlineProblem);
};

/** A page whose MRZ reads has enough pixels, however few. */
const getResolutionResult = (
  { mrzProblem, isSmall }: PageFindings,
  mrz: CheckResult,
): CheckResult => {
  if (!mrzProblem || !isSmall) return { topic: 'resolution', status: 'passed' };
  return mrz.status === 'warning' &&
    mrz.warning === 'mrzUnreadable' &&
    INDIRECT_CAUSES.includes(mrz.cause)
    ? toWarningResult('resolution', {
        warning: 'lowResolution',
        remedy: 'retake',
      })
    : toSkippedResult('resolution');
};

/** Returns one result per topic. A warning whose cause another warning names becomes `skipped`. */
export const combineResults = (findings: PageFindings): CheckResult[] => {
  const { quality, isSmall } = findings;
  const mrz = getMrzResult(findings);
  const cause = mrz.status === 'warning' ? mrz.cause : undefined;
  const getQualityResult = (
    topic: keyof PageQuality,
    isRepeated: boolean,
  ): CheckResult =>
    quality && !isRepeated ? quality[topic] : toSkippedResult(topic);
  return [
    getPageResult(findings),
    mrz,
    getResolutionResult(findings, mrz),
    // Enlarging a small page makes it soft.
    getQualityResult('sharpness', isSmall || cause === 'blur'),
    getQualityResult('exposure', false),
    getQualityResult('glare', cause === 'glare'),
  ];
};
