import type { TFunction } from 'i18next';

import type { CornerProblem } from '@/imaging/passport/corners';
import type { Problem } from '@/types/checks';

import { createWarningPill, type StatusContent } from '../editor/status';

/** Returns the status for `cornerProblem`. */
export const getCornerStatus = (
  t: TFunction,
  cornerProblem: CornerProblem,
): StatusContent => ({
  pills: [{ tone: 'error', label: t(`passportEditor.${cornerProblem}.title`) }],
  advice: t(`passportEditor.${cornerProblem}.advice`),
});

/** Returns the chips and the advice for the result of `getPageProblems`. */
export const getPageStatus = (
  t: TFunction,
  [problem]: Problem[],
): StatusContent => {
  if (!problem) {
    return {
      pills: [
        { tone: 'success', label: t('passportEditor.pageFound') },
        { tone: 'success', label: t('passportEditor.mrzInside') },
      ],
      advice: t('passportEditor.passedAdvice'),
    };
  }
  // The checks stop at the first problem, so nothing else counts as passed.
  return {
    pills: [createWarningPill(t, problem.warning)],
    // Manually positioned corners can replace the detection.
    advice:
      problem.warning === 'pageNotFound'
        ? { ...problem, remedy: 'adjust' }
        : problem,
  };
};
