import type { TFunction } from 'i18next';

import type { Problem, Warning } from '@/types/checks';
import type { ProjectKind } from '@/types/project';

import type { PillProps } from '../Pill';

/** The chips and the advice that an editor shows for the current adjustment. */
export interface StatusContent {
  pills: PillProps[];
  /** A message, or the problem whose advice applies. */
  advice: string | Problem;
}

export const createWarningPill = (
  t: TFunction,
  warning: Warning,
): PillProps => ({ tone: 'warning', label: t(`warning.${warning}.title`) });

export const hasWarningPill = ({ pills }: StatusContent): boolean =>
  pills.some(({ tone }) => tone === 'warning' || tone === 'error');

const DETECTING_ICONS = {
  visa: 'face-recognition',
  passport: 'line-scan',
} as const;

/** Returns the status of a detection that has no result: it is running or has failed. */
export const getDetectionStatus = (
  t: TFunction,
  kind: ProjectKind,
  hasFailed: boolean,
): StatusContent =>
  hasFailed
    ? {
        pills: [{ tone: 'error', label: t(`${kind}Editor.failed.title`) }],
        advice: t(`${kind}Editor.failed.advice`),
      }
    : {
        pills: [
          {
            tone: 'neutral',
            icon: DETECTING_ICONS[kind],
            label: t(`${kind}Editor.detecting`),
          },
        ],
        advice: t('editor.detectingAdvice'),
      };
