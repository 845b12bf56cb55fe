import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OUTCOME_TONES, type ReportedOutcome } from '@/hooks/useUnlock';

import { Notice } from '../Notice';

interface OutcomeNoticeProps {
  outcome: ReportedOutcome;
}

/** Reports how a purchase or a restore ended. */
export const OutcomeNotice = ({ outcome }: OutcomeNoticeProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Notice tone={OUTCOME_TONES[outcome]} message={t(`paywall.${outcome}`)} />
  );
};
