import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileIssue } from '@/helpers/readiness';
import { openEditor, openPreview, openSourcePicker } from '@/hooks/navigation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useProblemText } from '@/hooks/useProblemText';
import { useTravelerName } from '@/hooks/useTravelerName';
import { formatFileTitle } from '@/i18n/formatFileTitle';
import type { ColorName } from '@/theme/tokens';
import { AppError } from '@/types/errors';

import type { IconName } from '../AppIcon';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Section } from '../Section';

const ISSUE_STYLES: Record<
  FileIssue['type'],
  { icon: IconName; color: ColorName }
> = {
  problem: { icon: 'alert', color: 'warning' },
  unconfirmedHolder: { icon: 'alert', color: 'warning' },
  failed: { icon: 'alert-circle', color: 'error' },
  missing: { icon: 'file-plus-outline', color: 'text' },
  unchecked: { icon: 'help-circle-outline', color: 'text' },
};

const openIssue = (issue: FileIssue): void => {
  if (issue.type === 'missing')
    openSourcePicker({ kind: issue.kind, travelerId: issue.traveler.id });
  else if (issue.type === 'failed') openEditor(issue.projectId);
  else openPreview(issue.projectId);
};

interface FileIssueListProps {
  issues: FileIssue[];
  /** Called before a row opens the screen that resolves its issue. */
  onNavigate: () => void;
}

export const FileIssueList = ({
  issues,
  onNavigate,
}: FileIssueListProps): ReactNode => {
  const { t } = useTranslation();
  const getTravelerName = useTravelerName();
  const getProblemText = useProblemText();
  const getErrorMessage = useErrorMessage();

  const getIssueText = (issue: FileIssue): string => {
    switch (issue.type) {
      case 'problem':
        return getProblemText(issue.problem).title;
      case 'unconfirmedHolder':
        return t('home.unconfirmedHolder');
      case 'missing':
        return t('exportAll.missing');
      case 'unchecked':
        return t('exportAll.unchecked');
      case 'failed':
        return issue.error instanceof AppError
          ? `${t('exportAll.failed')}\n${getErrorMessage({ operation: 'render', error: issue.error })}`
          : t('exportAll.failed');
    }
  };

  if (issues.length === 0)
    return <Notice tone="success" message={t('exportAll.noProblems')} />;
  return (
    <Section title={t('exportAll.review')}>
      <Card>
        {issues.map((issue) => (
          <ListRow
            key={`${issue.traveler.id}/${issue.kind}`}
            {...ISSUE_STYLES[issue.type]}
            title={formatFileTitle(
              t,
              getTravelerName(issue.traveler),
              issue.kind,
            )}
            subtitle={getIssueText(issue)}
            onPress={() => {
              onNavigate();
              openIssue(issue);
            }}
          />
        ))}
      </Card>
    </Section>
  );
};
