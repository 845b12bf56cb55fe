import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerdictSummary } from '@/helpers/verdict';
import { useActionContext } from '@/hooks/useActionContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDayText } from '@/hooks/useDayText';
import type { Task } from '@/hooks/useTask';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FieldText } from '../preview/FieldText';
import { ValidityLabel } from '../preview/ValidityLabel';
import { Touchable } from '../Touchable';

interface CopyableFieldsProps {
  passport: NonNullable<VerdictSummary['passport']>;
  task: Task;
}

export const CopyableFields = ({
  passport,
  task,
}: CopyableFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const { clipboard, haptics } = useActionContext().services;
  const getDayText = useDayText();
  const [copiedLabel, setCopiedLabel] = useState<string | null>(null);
  useAnnouncement(copiedLabel && t('guide.copied', { label: copiedLabel }));

  const fields = [
    ['surname', passport.surname],
    ['givenNames', passport.givenNames],
    ['documentNumber', passport.documentNumber],
    ['nationality', passport.nationality],
    ['birthDate', passport.birthDate && getDayText(passport.birthDate)],
    ['expiryDate', getDayText(passport.expiryDate)],
  ] as const;

  const copyField = (label: string, value: string): void =>
    task.runTask('copy', async () => {
      await clipboard.copyText(value);
      haptics.playFeedback('selection');
      setCopiedLabel(label);
    });

  const renderField = (label: string, value: string | null): ReactNode => {
    const text = value || t('passport.notStated');
    return (
      <Touchable
        key={label}
        role="button"
        aria-label={t('guide.copy', { label, value: text })}
        disabled={!value}
        onPress={() => copyField(label, text)}
      >
        <View className="min-h-12 flex-row items-center gap-2 px-4 py-1">
          <FieldText label={label} value={text} />
          {Boolean(value) && (
            <AppIcon
              name={label === copiedLabel ? 'check-circle' : 'content-copy'}
              size={22}
              color="primary"
            />
          )}
        </View>
      </Touchable>
    );
  };

  return (
    <View className="overflow-hidden rounded-card bg-surface pt-1">
      {fields.map(([name, value]) => renderField(t(`passport.${name}`), value))}
      <View className="gap-2 px-4 pb-4 pt-1">
        <ValidityLabel validity={passport.validity} />
        <AppText variant="detail" color="muted">
          {t('guide.caution')}
        </AppText>
      </View>
    </View>
  );
};
