import type { Size } from '@/types/geometry';
import type { HeadGeometry } from '@/types/visa';

import { measureFraming } from './visaFraming';
import { hasCompliantCrop, proposeVisaAdjust } from './visaProposal';
import { VISA_TARGETS } from './visaTargets';

export type SourceProblem =
  'headCropped' | 'sourceTooTight' | 'sourceTooDistant' | 'headTilted';

/** Returns why no crop of the source meets the targets, or null when one does. */
export const getSourceProblem = (
  sourceSize: Size,
  head: HeadGeometry,
): SourceProblem | null => {
  if (hasCompliantCrop(sourceSize, head)) return null;
  const closestCrop = proposeVisaAdjust(sourceSize, head, null);
  const { headHeight } = measureFraming(closestCrop, sourceSize, head);
  return headHeight < VISA_TARGETS.headHeight.min
    ? 'sourceTooDistant'
    : 'sourceTooTight';
};
