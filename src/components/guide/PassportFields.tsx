import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentVerdict, summarizeVerdict } from '@/helpers/verdict';
import { openEditor, openRetake, openSourcePicker } from '@/hooks/navigation';
import { useProblemText } from '@/hooks/useProblemText';
import type { Task } from '@/hooks/useTask';
import { useToday } from '@/hooks/useToday';
import type { TravelerProfile } from '@/types/traveler';

import { ActionButton } from '../ActionButton';
import { CheckFailureCard } from '../preview/CheckFailureCard';
import { CheckingCard } from '../preview/CheckingCard';
import { HolderQuestion } from '../preview/HolderQuestion';
import { StatusCard } from '../preview/StatusCard';
import { CopyableFields } from './CopyableFields';

interface PassportFieldsProps {
  traveler: TravelerProfile;
  isChecking: boolean;
  task: Task;
  onRetry: () => void;
}

/** The fields from the traveler's latest passport page, or the reason that there are none. */
export const PassportFields = ({
  traveler: { id: travelerId, latestProjects },
  isChecking,
  task,
  onRetry,
}: PassportFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const getProblemText = useProblemText();
  const today = useToday();
  const project = latestProjects.passport;

  if (!project) {
    return (
      <StatusCard
        tone="neutral"
        title={t('guide.noPassport')}
        detail={t('guide.noPassportDetail')}
      >
        <ActionButton
          variant="surface"
          label={t('guide.create.passport')}
          onPress={() => openSourcePicker({ kind: 'passport', travelerId })}
        />
      </StatusCard>
    );
  }

  const verdict = getCurrentVerdict(project);
  if (!verdict) {
    return isChecking ? (
      <CheckingCard />
    ) : (
      <CheckFailureCard detail={t('error.judge')} onRetry={onRetry} />
    );
  }

  const { passport, problems } = summarizeVerdict(verdict, today);
  if (passport) {
    return (
      <>
        <HolderQuestion project={project} task={task} />
        <CopyableFields passport={passport} task={task} />
      </>
    );
  }

  const [problem = { warning: 'mrzUnreadable', remedy: 'retake' } as const] =
    problems;
  const { title, advice } = getProblemText(problem);
  return (
    <StatusCard
      tone="warning"
      title={t('guide.notRead')}
      detail={`${title}\n${advice}`}
    >
      {problem.remedy === 'adjust' && (
        <ActionButton
          variant="surface"
          label={t('remedy.adjust')}
          onPress={() => openEditor(project.id)}
        />
      )}
      <ActionButton
        variant="surface"
        label={t('guide.retake.passport')}
        onPress={() => openRetake(project)}
      />
    </StatusCard>
  );
};
