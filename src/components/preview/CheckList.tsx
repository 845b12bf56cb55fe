import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CheckTopic } from '@/types/checks';

import { AppIcon } from '../AppIcon';
import { IconLabel } from '../IconLabel';
import { Touchable } from '../Touchable';
import { TwoColumnGrid } from './TwoColumnGrid';

interface CheckListProps {
  passedTopics: CheckTopic[];
  /** The accessible name of the row that expands the list. */
  label: string;
  /** The content of that row. */
  children: ReactNode;
}

/** The checks that passed, collapsed until their row is tapped. */
export const CheckList = ({
  passedTopics,
  label,
  children,
}: CheckListProps): ReactNode => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View className="flex-row items-start justify-between gap-2 px-4 py-3.5">
          {children}
          <AppIcon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={20}
          />
        </View>
      </Touchable>
      {isExpanded && (
        <View className="px-4 pb-4 pt-1">
          <TwoColumnGrid>
            {passedTopics.map((topic) => (
              <IconLabel
                key={topic}
                icon="check"
                iconColor="primary"
                label={t(`checks.${topic}`)}
                spokenStatus={t('checks.passed')}
              />
            ))}
          </TwoColumnGrid>
        </View>
      )}
    </>
  );
};
