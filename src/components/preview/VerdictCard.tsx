import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VerdictSummary } from '@/helpers/verdict';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { VerdictState } from '@/hooks/useVerdict';
import type { Project } from '@/types/project';

import { AppIcon } from '../AppIcon';
import { IconLabel } from '../IconLabel';
import { CheckFailureCard } from './CheckFailureCard';
import { CheckingCard } from './CheckingCard';
import { CheckList } from './CheckList';
import { ProblemCard } from './ProblemCard';
import { RemedyButton } from './RemedyButton';
import { StatusCard } from './StatusCard';
import { StatusHeading } from './StatusHeading';

interface SummaryProps {
  summary: VerdictSummary;
}

const PassedCard = ({
  summary: { passedTopics, passport },
}: SummaryProps): ReactNode => {
  const { t } = useTranslation();
  const title = t('checks.noProblems');
  const detail = passport
    ? t('checks.mrzRead')
    : t('checks.passedCount', { count: passedTopics.length });
  return (
    <View className="overflow-hidden rounded-card bg-primaryContainer">
      <CheckList passedTopics={passedTopics} label={`${title}, ${detail}`}>
        <StatusHeading
          icon={<AppIcon name="check-circle" size={28} color="primary" />}
          title={title}
          detail={detail}
        />
      </CheckList>
    </View>
  );
};

const OtherChecksCard = ({
  summary: { passedTopics },
}: SummaryProps): ReactNode => {
  const { t } = useTranslation();
  const label = t('checks.otherPassedCount', { count: passedTopics.length });
  return (
    passedTopics.length > 0 && (
      <View className="overflow-hidden rounded-card bg-surface">
        <CheckList passedTopics={passedTopics} label={label}>
          <IconLabel icon="check-circle-outline" label={label} />
        </CheckList>
      </View>
    )
  );
};

interface VerdictCardProps {
  project: Project;
  verdict: VerdictState;
  /** True when the footer has the remedy button. */
  isRemedyPinned: boolean;
}

/** Renders `PassedCard` only when every check ran and passed. */
export const VerdictCard = ({
  project,
  verdict,
  isRemedyPinned,
}: VerdictCardProps): ReactNode => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (verdict.status === 'checking') return <CheckingCard />;
  if (verdict.status === 'failed') {
    const failure = { operation: 'judge', error: verdict.error } as const;
    return (
      <CheckFailureCard
        detail={getErrorMessage(failure)}
        onRetry={verdict.retry}
      />
    );
  }

  const { summary } = verdict;
  const [worstProblem, ...otherProblems] = summary.problems;
  const hasDetectorFailed = project.detection.status === 'failed';
  // A topic that is the worst problem's `cause` is not also listed as skipped.
  const skippedTopics = summary.skippedTopics.filter(
    (topic) => topic !== worstProblem?.cause,
  );
  const skippedText = t('checks.skippedTopics', {
    topics: skippedTopics
      .map((topic) => t(`checks.${topic}`))
      .join(t('common.listSeparator')),
  });
  const hasSkippedTopics = skippedTopics.length > 0;
  const isProblemFree = !worstProblem && !hasDetectorFailed;

  return (
    <>
      {hasDetectorFailed && (
        <CheckFailureCard
          title={t(`checks.detectorFailed.${project.kind}`)}
          detail={t('checks.detectorFailedDetail')}
          onRetry={verdict.retry}
        />
      )}
      {worstProblem && (
        <ProblemCard
          worstProblem={worstProblem}
          otherProblems={otherProblems}
          remedyButton={
            !isRemedyPinned && (
              <RemedyButton
                hasIcon
                project={project}
                remedy={worstProblem.remedy}
              />
            )
          }
        />
      )}
      {isProblemFree && hasSkippedTopics && (
        <StatusCard
          tone="neutral"
          icon="help-circle-outline"
          title={t('checks.partlyChecked')}
          detail={skippedText}
        />
      )}
      {isProblemFree && !hasSkippedTopics ? (
        <PassedCard summary={summary} />
      ) : (
        <OtherChecksCard summary={summary} />
      )}
      {!isProblemFree && hasSkippedTopics && (
        <View className="px-4">
          <IconLabel
            icon="help-circle-outline"
            color="muted"
            label={skippedText}
          />
        </View>
      )}
    </>
  );
};
