import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerdictSummary } from '@/helpers/verdict';
import { useDayText } from '@/hooks/useDayText';

import { AppText } from '../AppText';
import { FieldText } from './FieldText';
import { ValidityLabel } from './ValidityLabel';

interface PassportDetailsProps {
  passport: NonNullable<VerdictSummary['passport']>;
}

export const PassportDetails = ({
  passport,
}: PassportDetailsProps): ReactNode => {
  const { t } = useTranslation();
  const getDayText = useDayText();
  const fields = [
    [
      'name',
      [passport.surname, passport.givenNames].filter(Boolean).join(', '),
    ],
    ['documentNumber', passport.documentNumber],
    ['birthDate', passport.birthDate && getDayText(passport.birthDate)],
    ['expiryDate', getDayText(passport.expiryDate)],
  ] as const;

  return (
    <View
      testID="passport-details"
      className="gap-2 rounded-card bg-surface px-4 py-3"
    >
      <AppText variant="detailLabel" role="heading">
        {t('passport.readTitle')}
      </AppText>
      {fields.map(([name, value]) => (
        <View key={name} accessible className="flex-row">
          <FieldText
            label={t(`passport.${name}`)}
            value={value || t('passport.notStated')}
          />
        </View>
      ))}
      <ValidityLabel validity={passport.validity} />
    </View>
  );
};
