import type { SkImage } from '@shopify/react-native-skia';

import type { CheckResult, Inspection } from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { checkVisaQuality } from '../checks/checkVisaQuality';
import {
  canReduceHead,
  checkFraming,
  type FramedSubject,
} from './checkFraming';
import { listCompliantCrops } from './compliantCrops';
import { isHeadSideways } from './headPose';
import { mapHeadToOutput } from './headRegions';
import { getVisaEnlargement } from './visaCrop';
import { findFramedHeadIndex } from './visaFraming';
import { MAX_VISA_ENLARGEMENT } from './visaTargets';

export interface VisaInput {
  adjust: VisaAdjust;
  sourceSize: Size;
  /** Null when the detector failed. */
  heads: HeadGeometry[] | null;
}

const findSubject = ({
  adjust,
  sourceSize,
  heads,
}: VisaInput): FramedSubject | null => {
  const head = heads?.[findFramedHeadIndex(adjust, sourceSize, heads)];
  if (!head) return null;
  return {
    adjust,
    sourceSize,
    head,
    otherHeads: heads.filter((other) => other !== head),
    compliantCrops: listCompliantCrops(sourceSize, head),
  };
};

const checkMissingHead = (heads: VisaInput['heads']): CheckResult[] => [
  heads
    ? {
        topic: 'framing',
        status: 'warning',
        warning: 'faceNotFound',
        remedy: heads.length > 0 ? 'adjust' : 'retake',
      }
    : { topic: 'framing', status: 'skipped' },
  { topic: 'pose', status: 'skipped' },
];

/** Changes the remedy of `lowResolution` to `adjust` when a compliant crop has enough pixels. */
const reviseRemedy = (
  check: CheckResult,
  { compliantCrops, sourceSize }: FramedSubject,
): CheckResult =>
  check.status === 'warning' &&
  check.warning === 'lowResolution' &&
  compliantCrops.some(
    ({ adjust }) =>
      getVisaEnlargement(adjust, sourceSize) <= MAX_VISA_ENLARGEMENT,
  )
    ? { ...check, remedy: 'adjust' }
    : check;

/** Decides every result for `output`, the decoded JPG that was rendered with `input.adjust`. */
export const inspectVisa = async (
  graphics: Graphics,
  output: SkImage,
  input: VisaInput,
): Promise<Inspection> => {
  const { adjust, sourceSize, heads } = input;
  const subject = findSubject(input);
  const qualityChecks = await checkVisaQuality(graphics, output, {
    // The quality checks look for the face and the background around an upright head.
    head:
      subject && !isHeadSideways(subject.head)
        ? mapHeadToOutput(adjust, sourceSize, subject.head)
        : null,
    enlargement: getVisaEnlargement(adjust, sourceSize),
  });
  if (!subject)
    return { checks: [...checkMissingHead(heads), ...qualityChecks] };

  const framingChecks = checkFraming(subject);
  const isFramed = framingChecks.some(
    ({ topic, status }) => topic === 'framing' && status === 'passed',
  );
  return {
    checks: [
      ...framingChecks,
      ...qualityChecks.map((check) => reviseRemedy(check, subject)),
    ],
    suggestsSmallerHead: isFramed && canReduceHead(subject),
  };
};
