import type { TFunction } from 'i18next';

import type { CornerProblem } from '@/imaging/passport/corners';
import type { Problem, Warning } from '@/types/checks';

import { createWarningPill, type Status } from '../editor/status';
import type { PillProps } from '../Pill';

/** Returns the status of corners that form no page. */
export const getCornerStatus = (
  t: TFunction,
  cornerProblem: CornerProblem,
): Status => ({
  pills: [{ tone: 'error', label: t(`passportEditor.${cornerProblem}.title`) }],
  advice: t(`passportEditor.${cornerProblem}.advice`),
});

/** Returns the chips and the advice for `problems`, which are sorted worst first. */
export const getPageStatus = (t: TFunction, problems: Problem[]): Status => {
  const warnings = problems.map(({ warning }) => warning);
  const createPassedPills = (
    label: string,
    failures: Warning[],
  ): PillProps[] =>
    failures.some((warning) => warnings.includes(warning))
      ? []
      : [{ tone: 'success', label }];
  // A retake makes the editor's fixes pointless, so its advice comes first.
  const advisedProblem =
    problems.find(({ remedy }) => remedy === 'retake') ?? problems[0];

  return {
    pills: [
      ...createPassedPills(t('passportEditor.pageFound'), [
        'pageNotFound',
        'pageCropped',
        'excessBackground',
      ]),
      ...createPassedPills(t('passportEditor.mrzInside'), [
        'pageNotFound',
        'mrzCropped',
      ]),
      ...warnings.map((warning) => createWarningPill(t, warning)),
    ],
    advice: advisedProblem ?? t('passportEditor.passedAdvice'),
  };
};
