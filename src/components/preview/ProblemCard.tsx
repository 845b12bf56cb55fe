import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useProblemText } from '@/hooks/useProblemText';
import type { Problem } from '@/types/checks';

import { IconLabel } from '../IconLabel';
import { StatusCard } from './StatusCard';

interface ProblemCardProps {
  worstProblem: Problem;
  otherProblems: Problem[];
  /** Rendered above `otherProblems`, so that a long list cannot push it off screen. */
  remedyButton: ReactNode;
}

/** Only the worst problem has advice, so no advice can contradict another. */
export const ProblemCard = ({
  worstProblem,
  otherProblems,
  remedyButton,
}: ProblemCardProps): ReactNode => {
  const getProblemText = useProblemText();
  const { title, advice } = getProblemText(worstProblem);

  return (
    <StatusCard tone="warning" title={title} detail={advice}>
      {remedyButton}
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
    </StatusCard>
  );
};
