import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDayText } from '@/hooks/useDayText';
import type { PassportValidity } from '@/types/mrz';

import { IconLabel } from '../IconLabel';

interface ValidityLabelProps {
  validity: PassportValidity;
}

export const ValidityLabel = ({ validity }: ValidityLabelProps): ReactNode => {
  const { t } = useTranslation();
  const getDayText = useDayText();
  return validity.status === 'valid' ? (
    <IconLabel
      icon="check-circle"
      iconColor="primary"
      color="muted"
      label={t('passport.valid', {
        date: getDayText(validity.lastArrivalDate),
      })}
    />
  ) : (
    <IconLabel
      icon="alert"
      iconColor="warning"
      color="warning"
      label={t('passport.invalid')}
    />
  );
};
