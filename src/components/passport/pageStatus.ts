import type { TFunction } from 'i18next';

import type { CornerProblem } from '@/imaging/passport/corners';
import type { Problem } from '@/types/checks';

import { createWarningPill, type Status } from '../editor/status';

/** Returns the status of corners that form no page. */
export const getCornerStatus = (
  t: TFunction,
  cornerProblem: CornerProblem,
): Status => ({
  pills: [{ tone: 'error', label: t(`passportEditor.${cornerProblem}.title`) }],
  advice: t(`passportEditor.${cornerProblem}.advice`),
});

/** Returns the chips and the advice for the result of `getPageProblems`. */
export const getPageStatus = (t: TFunction, [problem]: Problem[]): Status => {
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
    // Corners placed by hand can replace the detection.
    advice:
      problem.warning === 'pageNotFound'
        ? { ...problem, remedy: 'adjust' }
        : problem,
  };
};
