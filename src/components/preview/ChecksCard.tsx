import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkGeometry, exceedsPortalHeadHeight } from '@/actions/checkProject';
import { openSourcePicker } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import type { CheckResult, CheckStatus } from '@/types/checks';
import type { Project } from '@/types/project';

import { ActionButton } from '../ActionButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Spinner } from '../Spinner';
import { TONES } from '../tones';
import { CheckRow } from './CheckRow';

const STATUS_ICONS = {
  warning: <AppIcon size={20} name={TONES.warning.icon} color="warning" />,
  skipped: <AppIcon size={20} name="help-circle-outline" color="muted" />,
  passed: <AppIcon size={20} name={TONES.success.icon} color="primary" />,
};

interface ChecksCardProps {
  project: Project;
  /** Null while the checks that read the JPG run. */
  qualityResults: CheckResult[] | null;
}

export const ChecksCard = ({
  project,
  qualityResults,
}: ChecksCardProps): ReactNode => {
  const { t } = useTranslation();
  const isLargeText = useLargeText();
  const geometryResults = useMemo(() => checkGeometry(project), [project]);
  const results = [...geometryResults, ...(qualityResults ?? [])];

  const selectResults = (status: CheckStatus): CheckResult[] =>
    results.filter((result) => result.status === status);

  const getTitle = (result: CheckResult): string =>
    result.status === 'warning'
      ? t(`warning.${result.warning}.title`)
      : t(`checks.${result.topic}`);

  const getAdvice = (result: CheckResult): string | undefined => {
    if (result.status === 'warning')
      return t(`warning.${result.warning}.advice`);
    return result.status === 'skipped' ? t('checks.skipped') : undefined;
  };

  const renderResult = (result: CheckResult): ReactNode => (
    <CheckRow
      key={getTitle(result)}
      icon={STATUS_ICONS[result.status]}
      title={getTitle(result)}
      advice={getAdvice(result)}
      spokenStatus={result.status === 'passed' ? t('checks.passed') : undefined}
    />
  );

  useAnnouncement(
    qualityResults && selectResults('warning').map(getTitle).join(', '),
  );

  return (
    <View className="rounded-card bg-surface pb-4">
      <View className="flex-row flex-wrap items-center justify-between pl-4 pr-1">
        <AppText variant="label" role="heading" style={{ paddingVertical: 12 }}>
          {t('checks.title')}
        </AppText>
        <ActionButton
          variant="text"
          icon="camera-retake-outline"
          label={t('common.retake')}
          onPress={() =>
            openSourcePicker({ kind: project.kind, previousId: project.id })
          }
        />
      </View>
      <View className="gap-2 px-4">
        {selectResults('warning').map(renderResult)}
        {selectResults('skipped').map(renderResult)}
        <View className={isLargeText ? 'gap-2' : 'flex-row flex-wrap gap-y-2'}>
          {selectResults('passed').map((result) => (
            <View
              key={result.topic}
              className={isLargeText ? '' : 'w-1/2 pr-1'}
            >
              {renderResult(result)}
            </View>
          ))}
        </View>
        {!qualityResults && (
          <CheckRow icon={<Spinner />} title={t('checks.running')} />
        )}
        {exceedsPortalHeadHeight(project) && (
          <CheckRow
            icon={<AppIcon size={20} name="lightbulb-outline" color="muted" />}
            title={t('checks.smallerHeadTip')}
          />
        )}
      </View>
    </View>
  );
};
