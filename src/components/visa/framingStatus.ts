import type { TFunction } from 'i18next';

import { compareWarnings } from '@/helpers/verdict';
import type { SourceProblem } from '@/imaging/visa/sourceProblem';
import type { FramingHint } from '@/imaging/visa/visaFraming';
import type { Warning } from '@/types/checks';

import { createWarningPill, type StatusContent } from '../editor/status';
import type { PillProps } from '../Pill';

/** The findings on the face in the window. */
export interface FramingResult {
  warnings: Warning[];
  hints: FramingHint[];
  /** Why no crop of this face meets the targets. */
  sourceProblem: SourceProblem | null;
}

const MOVE_ICONS = { moveUp: 'arrow-up', moveDown: 'arrow-down' } as const;

const findMoveHint = ({
  hints,
}: FramingResult): keyof typeof MOVE_ICONS | undefined =>
  hints.find((hint) => hint === 'moveUp' || hint === 'moveDown');

const createPills = (t: TFunction, result: FramingResult): PillProps[] => {
  const { warnings, hints } = result;
  const findWarningPill = (...candidates: Warning[]): PillProps | undefined => {
    const warning = warnings.find((id) => candidates.includes(id));
    return warning && createWarningPill(t, warning);
  };
  // Head size and margin are measured from the crown.
  const createCrownPill = (name: 'head' | 'margin'): PillProps =>
    hints.includes('crownGuessed')
      ? {
          tone: 'neutral',
          icon: 'help-circle-outline',
          label: t(`visaEditor.${name}Estimated`),
        }
      : { tone: 'success', label: t(`visaEditor.${name}Ok`) };
  const moveHint = findMoveHint(result);
  const marginPill: PillProps = moveHint
    ? {
        tone: 'warning',
        icon: MOVE_ICONS[moveHint],
        label: t(`visaEditor.margin.${moveHint}.title`),
      }
    : createCrownPill('margin');

  const isHeadCropped = warnings.includes('headCropped');
  const pills: (PillProps | undefined)[] = [
    findWarningPill('headCropped'),
    findWarningPill('headTooSmall', 'headTooLarge') ??
      (isHeadCropped ? undefined : createCrownPill('head')),
    findWarningPill('offCenter') ?? {
      tone: 'success',
      label: t('visaEditor.centered'),
    },
    isHeadCropped ? undefined : marginPill,
    findWarningPill('headTurned'),
    findWarningPill('headTilted'),
  ];
  return pills.filter((pill) => pill !== undefined);
};

const getAdvice = (
  t: TFunction,
  result: FramingResult,
): StatusContent['advice'] => {
  const { warnings, hints, sourceProblem } = result;
  const [warning] = warnings
    .filter((id) => id !== 'multipleFaces')
    .sort(compareWarnings);
  const moveHint = findMoveHint(result);
  if (warning && sourceProblem)
    return { warning: sourceProblem, remedy: 'retake' };
  if (warning === 'topMarginOutOfRange' && moveHint)
    return t(`visaEditor.margin.${moveHint}.advice`);
  if (warning) return { warning, remedy: 'adjust' };
  if (hints.includes('crownGuessed')) return t('visaEditor.crownGuessed');
  if (hints.includes('nearLimit')) return t('visaEditor.nearLimit');
  return warnings.includes('multipleFaces')
    ? t('visaEditor.multipleFaces')
    : t('visaEditor.hint');
};

/** Returns the chips and the advice for a finished detection that found `faceCount` faces. */
export const getFramingStatus = (
  t: TFunction,
  result: FramingResult,
  faceCount: number,
): StatusContent => {
  if (faceCount === 0) {
    return {
      pills: [createWarningPill(t, 'faceNotFound')],
      advice: t('visaEditor.noFaceAdvice'),
    };
  }
  if (result.warnings.includes('faceNotFound')) {
    return {
      pills: [{ tone: 'warning', label: t('visaEditor.faceOutside') }],
      advice: t('warning.faceNotFound.advice'),
    };
  }
  if (result.hints.includes('sideways')) {
    return {
      pills: [
        {
          tone: 'warning',
          icon: 'rotate-right',
          label: t('visaEditor.sideways.title'),
        },
      ],
      advice: t('visaEditor.sideways.advice'),
    };
  }
  const pills = createPills(t, result);
  // A notice: the other faces may all be outside the window. Preview warns when one is inside.
  if (faceCount > 1) {
    pills.push({
      ...createWarningPill(t, 'multipleFaces'),
      tone: 'neutral',
      icon: 'account-multiple-outline',
    });
  }
  return { pills, advice: getAdvice(t, result) };
};
