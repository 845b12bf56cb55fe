import type { CheckResult, Problem, Remedy, Warning } from '@/types/checks';
import type { Rect, Size } from '@/types/geometry';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import {
  FRAMING_TOLERANCE,
  type MeasuredCrop,
  SAFE_SLACK,
} from './compliantCrops';
import {
  canLevelRoll,
  isHeadSideways,
  isHeadTilted,
  isHeadTurned,
} from './headPose';
import {
  getCutRegion,
  getFaceRegion,
  getTopMarginRegion,
  getVisibleFaceFraction,
  mapHeadToOutput,
} from './headRegions';
import { explainMissingCrop } from './sourceProblem';
import {
  getPositionWarnings,
  isFramingConclusive,
  measureFraming,
} from './visaFraming';
import { VISA_TARGETS } from './visaTargets';

/** A crop with a head in its window. Heads are in source pixels. */
export interface FramedSubject {
  adjust: VisaAdjust;
  sourceSize: Size;
  head: HeadGeometry;
  otherHeads: HeadGeometry[];
  /** What the editor can achieve for `head`; a remedy is `adjust` only if one of them has it. */
  compliantCrops: MeasuredCrop[];
}

/** A smaller part of another face is an ear or a cheek at the edge, within the detector's error. */
const MIN_VISIBLE_FACE_FRACTION = 0.1;

const REGION_FINDERS: Partial<Record<Warning, (head: HeadGeometry) => Rect>> = {
  headCropped: getCutRegion,
  topMarginOutOfRange: getTopMarginRegion,
  headTilted: getFaceRegion,
  headTurned: getFaceRegion,
};

const createProblem = (
  { adjust, sourceSize, head }: FramedSubject,
  warning: Warning,
  remedy: Remedy,
): Problem => {
  const region = REGION_FINDERS[warning]?.(
    mapHeadToOutput(adjust, sourceSize, head),
  );
  return { warning, remedy, ...(region && { region }) };
};

/** Returns the largest other head whose face shows in the crop `adjust`, in output pixels. */
const findOtherFace = (
  { sourceSize, otherHeads }: FramedSubject,
  adjust: VisaAdjust,
): HeadGeometry | undefined =>
  otherHeads
    .map((head) => mapHeadToOutput(adjust, sourceSize, head))
    .find((head) => getVisibleFaceFraction(head) >= MIN_VISIBLE_FACE_FRACTION);

const listPositionProblems = (subject: FramedSubject): Problem[] => {
  const { adjust, sourceSize, head, compliantCrops } = subject;
  const warnings = getPositionWarnings(adjust, sourceSize, head);
  if (warnings.length === 0) return [];
  // Advice to zoom or drag would mislead when no crop of this source meets the targets.
  if (compliantCrops.length === 0) {
    return [
      createProblem(subject, explainMissingCrop(sourceSize, head), 'retake'),
    ];
  }
  // The other warnings follow from a cut head, and their advice may oppose its advice.
  const causes: Warning[] = warnings.includes('headCropped')
    ? ['headCropped']
    : warnings;
  return causes.map((warning) => createProblem(subject, warning, 'adjust'));
};

const listOtherFaceProblems = (subject: FramedSubject): Problem[] => {
  const otherFace = findOtherFace(subject, subject.adjust);
  if (!otherFace) return [];
  const canExclude = subject.compliantCrops.some(
    ({ adjust }) => !findOtherFace(subject, adjust),
  );
  return [
    {
      warning: 'multipleFaces',
      remedy: canExclude ? 'adjust' : 'retake',
      region: getFaceRegion(otherFace),
    },
  ];
};

const listPoseProblems = (subject: FramedSubject): Problem[] => {
  const { adjust, head, compliantCrops } = subject;
  const problems: Problem[] = [];
  if (isHeadTurned(head))
    problems.push(createProblem(subject, 'headTurned', 'retake'));
  if (isHeadTilted(head, adjust.rotationDeg)) {
    const canLevel =
      isHeadSideways(head) ||
      (canLevelRoll(head.rollDeg) && compliantCrops.length > 0);
    problems.push(
      createProblem(subject, 'headTilted', canLevel ? 'adjust' : 'retake'),
    );
  }
  return problems;
};

const toResults = (
  topic: 'framing' | 'pose',
  problems: Problem[],
  hasEvidence: boolean,
): CheckResult[] =>
  problems.length > 0
    ? problems.map((problem) => ({ topic, status: 'warning', ...problem }))
    : [{ topic, status: hasEvidence ? 'passed' : 'skipped' }];

/** Returns the results of the topics `framing` and `pose`. */
export const checkFraming = (subject: FramedSubject): CheckResult[] => {
  const { adjust, sourceSize, head } = subject;
  const { crownStatus, rollDeg, yawDeg, pitchDeg } = head;
  // The targets are defined for an upright head.
  const isUpright = canLevelRoll(rollDeg);
  const framingProblems = [
    ...(isUpright ? listPositionProblems(subject) : []),
    ...(isHeadSideways(head) ? [] : listOtherFaceProblems(subject)),
  ];
  return [
    ...toResults(
      'framing',
      framingProblems,
      isUpright &&
        crownStatus === 'traced' &&
        isFramingConclusive(measureFraming(adjust, sourceSize, head)),
    ),
    ...toResults(
      'pose',
      listPoseProblems(subject),
      yawDeg !== null && pitchDeg !== null,
    ),
  ];
};

/** Returns whether the head exceeds the portal's maximum, and a compliant crop stays within it. */
export const canReduceHead = (subject: FramedSubject): boolean => {
  const { adjust, sourceSize, head, compliantCrops } = subject;
  const { portalMax } = VISA_TARGETS.headHeight;
  return (
    measureFraming(adjust, sourceSize, head).headHeight >
      portalMax + FRAMING_TOLERANCE &&
    compliantCrops.some(
      (crop) =>
        crop.framing.headHeight <= portalMax &&
        crop.slack >= SAFE_SLACK &&
        !findOtherFace(subject, crop.adjust),
    )
  );
};
