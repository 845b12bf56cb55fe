import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReportedOutcome, UNLOCK_OUTCOME_TONES } from '@/hooks/useUnlock';

import { Notice } from '../Notice';

interface OutcomeNoticeProps {
  outcome: ReportedOutcome;
}

/** Shows the `outcome` of a purchase or a restore. */
export const OutcomeNotice = ({ outcome }: OutcomeNoticeProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Notice
      tone={UNLOCK_OUTCOME_TONES[outcome]}
      message={t(`paywall.${outcome}`)}
    />
  );
};
