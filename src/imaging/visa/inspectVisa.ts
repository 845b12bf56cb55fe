import type { SkImage } from '@shopify/react-native-skia';

import type { CheckResult, Inspection } from '@/types/checks';
import type { Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
import type { HeadGeometry, VisaAdjust } from '@/types/visa';

import { checkVisaQuality } from '../checks/checkVisaQuality';
import { transformPoint } from '../matrix';
import { getSourceProblem } from './sourceProblem';
import { getVisaEnlargement, getVisaMatrix } from './visaCrop';
import { findFramedHeadIndex, getFramingWarnings } from './visaFraming';

export interface VisaInput {
  adjust: VisaAdjust;
  sourceSize: Size;
  /** Null when the detector failed. */
  heads: HeadGeometry[] | null;
}

const checkFraming = (
  { adjust, sourceSize, heads }: VisaInput,
  head: HeadGeometry | undefined,
): CheckResult[] => {
  if (!heads) return [{ topic: 'framing', status: 'skipped' }];
  if (!head)
    return [
      {
        topic: 'framing',
        status: 'warning',
        warning: 'faceNotFound',
        remedy: heads.length > 0 ? 'adjust' : 'retake',
      },
    ];
  const warnings = getFramingWarnings(adjust, sourceSize, [head]);
  if (warnings.length === 0)
    return [
      {
        topic: 'framing',
        status: head.crownStatus === 'traced' ? 'passed' : 'skipped',
      },
    ];
  const sourceProblem = getSourceProblem(sourceSize, head);
  return sourceProblem
    ? [
        {
          topic: 'framing',
          status: 'warning',
          warning: sourceProblem,
          remedy: 'retake',
        },
      ]
    : warnings.map((warning) => ({
        topic: 'framing',
        status: 'warning',
        warning,
        remedy: 'adjust',
      }));
};

/** Decides every result for `output`, the decoded JPG that was rendered with `adjust`. */
export const inspectVisa = async (
  graphics: Graphics,
  output: SkImage,
  input: VisaInput,
): Promise<Inspection> => {
  const { adjust, sourceSize, heads } = input;
  const head = heads?.[findFramedHeadIndex(adjust, sourceSize, heads)];
  const matrix = getVisaMatrix(adjust, sourceSize);
  const enlargement = getVisaEnlargement(adjust, sourceSize);
  const qualityChecks = await checkVisaQuality(graphics, output, {
    head: head
      ? {
          ...head,
          crown: transformPoint(matrix, head.crown),
          eyeCenter: transformPoint(matrix, head.eyeCenter),
          chin: transformPoint(matrix, head.chin),
          width: head.width * enlargement,
          rollDeg: head.rollDeg + adjust.rotationDeg,
        }
      : null,
    enlargement,
  });
  return { checks: [...checkFraming(input, head), ...qualityChecks] };
};
