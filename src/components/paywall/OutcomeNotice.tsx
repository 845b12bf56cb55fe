import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

const OUTCOME_TONES = {
  unlocked: 'success',
  nothingToRestore: 'neutral',
  pending: 'neutral',
  unavailable: 'warning',
  error: 'error',
} as const;

interface OutcomeNoticeProps {
  outcome: keyof typeof OUTCOME_TONES;
}

/** Reports how a purchase or a restore ended. */
export const OutcomeNotice = ({ outcome }: OutcomeNoticeProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Notice tone={OUTCOME_TONES[outcome]} message={t(`paywall.${outcome}`)} />
  );
};
