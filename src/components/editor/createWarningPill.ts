import type { TFunction } from 'i18next';

import type { Warning } from '@/types/checks';

import type { PillProps } from '../Pill';

export const createWarningPill = (
  t: TFunction,
  warning: Warning,
): PillProps => ({
  tone: 'warning',
  label: t(`warning.${warning}.title`),
});
