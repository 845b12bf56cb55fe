import type { Size } from '@/types/geometry';
import type { HeadGeometry } from '@/types/visa';

import { listCompliantCrops } from './compliantCrops';
import { canLevelRoll } from './headPose';
import { getPositionWarnings } from './visaFraming';
import { findClosestCrop } from './visaProposal';

export type SourceProblem =
  'headCropped' | 'sourceTooTight' | 'sourceTooDistant' | 'headTilted';

/** Names the cause, for a source that has no compliant crop. */
export const explainMissingCrop = (
  sourceSize: Size,
  head: HeadGeometry,
): SourceProblem => {
  const closestCrop = findClosestCrop(sourceSize, head);
  const warnings = getPositionWarnings(closestCrop, sourceSize, head);
  if (warnings.includes('headCropped')) return 'headCropped';
  return warnings.includes('headTooSmall')
    ? 'sourceTooDistant'
    : 'sourceTooTight';
};

/** Returns why no crop of the source is level and meets the targets, or null when one does. */
export const getSourceProblem = (
  sourceSize: Size,
  head: HeadGeometry,
): SourceProblem | null => {
  if (!canLevelRoll(head.rollDeg)) return 'headTilted';
  return listCompliantCrops(sourceSize, head).length > 0
    ? null
    : explainMissingCrop(sourceSize, head);
};
