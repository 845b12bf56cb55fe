import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorSession } from '@/hooks/useEditorSession';
import { useLiveValue } from '@/hooks/useLiveValue';
import { getSourceProblem } from '@/imaging/visa/sourceProblem';
import {
  findFramedHeadIndex,
  getFramingHints,
  getFramingWarnings,
} from '@/imaging/visa/visaFraming';
import type { Size } from '@/types/geometry';
import type { VisaProject } from '@/types/project';

import { getDetectionStatus, type StatusContent } from '../editor/status';
import { getFramingStatus } from './framingStatus';

/** Judges the face in the window on the UI thread, and renders only when a finding changes. */
export const useFramingStatus = (
  { adjust, detection }: EditorSession<VisaProject>,
  sourceSize: Size,
): StatusContent => {
  const { t } = useTranslation();
  const heads = detection.status === 'done' ? detection.heads : null;
  const findings = useLiveValue(() => {
    'worklet';
    const currentAdjust = adjust.get();
    return (
      heads && {
        headIndex: findFramedHeadIndex(currentAdjust, sourceSize, heads),
        warnings: getFramingWarnings(currentAdjust, sourceSize, heads),
        hints: getFramingHints(currentAdjust, sourceSize, heads),
      }
    );
  });
  const head = findings && heads?.[findings.headIndex];
  const sourceProblem = useMemo(
    () => (head ? getSourceProblem(sourceSize, head) : null),
    [sourceSize, head],
  );

  return heads && findings
    ? getFramingStatus(t, { ...findings, sourceProblem }, heads.length)
    : getDetectionStatus(t, 'visa', detection.status === 'failed');
};
