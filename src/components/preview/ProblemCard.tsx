import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openRetake, returnToEditor } from '@/hooks/navigation';
import { useProblemText } from '@/hooks/useProblemText';
import type { Problem, Remedy } from '@/types/checks';
import type { Project } from '@/types/project';

import { ActionButton } from '../ActionButton';
import type { IconName } from '../AppIcon';
import { IconLabel } from '../IconLabel';
import { StatusCard } from './StatusCard';

const REMEDY_ICONS: Record<Remedy, IconName> = {
  adjust: 'crop',
  retake: 'camera-retake-outline',
  renewPassport: 'passport',
};

interface ProblemCardProps {
  project: Project;
  worstProblem: Problem;
  otherProblems: Problem[];
}

/** Only the worst problem has advice, so no advice can contradict another. */
export const ProblemCard = ({
  project,
  worstProblem,
  otherProblems,
}: ProblemCardProps): ReactNode => {
  const { t } = useTranslation();
  const getProblemText = useProblemText();
  const { title, advice } = getProblemText(worstProblem);
  const { remedy } = worstProblem;
  return (
    <StatusCard tone="warning" title={title} detail={advice}>
      {otherProblems.length > 0 && (
        <View className="gap-1.5 pl-1">
          {otherProblems.map((problem) => (
            <IconLabel
              key={problem.warning}
              icon="alert-outline"
              iconColor="warning"
              label={getProblemText(problem).title}
            />
          ))}
        </View>
      )}
      <ActionButton
        icon={REMEDY_ICONS[remedy]}
        label={t(`remedy.${remedy}`)}
        onPress={() =>
          remedy === 'adjust' ? returnToEditor(project.id) : openRetake(project)
        }
      />
    </StatusCard>
  );
};
