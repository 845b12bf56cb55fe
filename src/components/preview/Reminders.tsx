import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfficialSite } from '@/hooks/useOfficialSite';
import type { Task } from '@/hooks/useTask';
import type { ProjectKind } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { IconLabel } from '../IconLabel';
import { Touchable } from '../Touchable';
import { TwoColumnGrid } from './TwoColumnGrid';

const REMINDERS = {
  visa: [
    { name: 'eyes', icon: 'eye-outline' },
    { name: 'expression', icon: 'emoticon-neutral-outline' },
    { name: 'hat', icon: 'hat-fedora' },
    { name: 'glasses', icon: 'glasses' },
    { name: 'background', icon: 'account-box-outline' },
  ],
  passport: [
    { name: 'uncovered', icon: 'hand-back-right-off-outline' },
    { name: 'legible', icon: 'text-search' },
    { name: 'samePassport', icon: 'airplane' },
  ],
} as const;

interface RemindersProps {
  kind: ProjectKind;
  task: Task;
}

/** The requirements that have no automatic check, and the link to the official guidance. */
export const Reminders = ({ kind, task }: RemindersProps): ReactNode => {
  const { t } = useTranslation();
  const openOfficialSite = useOfficialSite(task);
  return (
    <View
      testID="reminders"
      className="gap-2 rounded-card bg-surface px-4 pb-2 pt-3"
    >
      <AppText variant="detailLabel" role="heading">
        {t('preview.remindersTitle')}
      </AppText>
      <TwoColumnGrid>
        {REMINDERS[kind].map(({ name, icon }) => (
          <IconLabel key={name} icon={icon} label={t(`reminder.${name}`)} />
        ))}
        <Touchable
          role="button"
          aria-label={t('preview.officialGuidance')}
          onPress={openOfficialSite}
        >
          <View className="min-h-12 flex-row items-start gap-2">
            <AppIcon name="open-in-new" size={20} color="primary" />
            <AppText variant="detailLabel" color="primary">
              {t('preview.officialGuidance')}
            </AppText>
          </View>
        </Touchable>
      </TwoColumnGrid>
    </View>
  );
};
