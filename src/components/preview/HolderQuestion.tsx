import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { assignProject } from '@/actions/travelers';
import { getUnconfirmedHolder, matchHolder } from '@/helpers/passportHolder';
import { formatHolderName } from '@/helpers/travelers';
import { useActionContext } from '@/hooks/useActionContext';
import { useDayText } from '@/hooks/useDayText';
import { useTravelers } from '@/hooks/useStores';
import type { Task } from '@/hooks/useTask';
import { useTravelerName } from '@/hooks/useTravelerName';
import type { Project } from '@/types/project';

import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { StatusCard } from './StatusCard';

interface HolderQuestionProps {
  project: Project;
  task: Task;
}

/** Prompts for the project's traveler when the MRZ's holder differs from the assigned one. */
export const HolderQuestion = ({
  project,
  task,
}: HolderQuestionProps): ReactNode => {
  const { t } = useTranslation();
  const context = useActionContext();
  const travelers = useTravelers();
  const getTravelerName = useTravelerName();
  const getDayText = useDayText();
  const holder = getUnconfirmedHolder(project);
  const currentTraveler = travelers.find(({ id }) => id === project.travelerId);
  if (!holder || !currentTraveler) return null;

  const name = formatHolderName(holder);
  const matchingTravelers = travelers.filter(
    (traveler) => traveler !== currentTraveler && matchHolder(traveler, holder),
  );
  const assignToTraveler = (travelerId: string | null): void =>
    task.runExclusive('autosave', () =>
      assignProject(context, project.id, travelerId),
    );

  return (
    <StatusCard
      tone="neutral"
      icon="account-question-outline"
      title={t('holder.title')}
      detail={
        holder.birthDate
          ? t('holder.readWithDate', {
              name,
              date: getDayText(holder.birthDate),
            })
          : t('holder.read', { name })
      }
    >
      <Card>
        {matchingTravelers.map((traveler) => (
          <ListRow
            key={traveler.id}
            icon="account-arrow-right-outline"
            title={t('holder.move', { name: getTravelerName(traveler) })}
            onPress={() => assignToTraveler(traveler.id)}
          />
        ))}
        <ListRow
          icon="account-plus-outline"
          title={t('holder.add')}
          onPress={() => assignToTraveler(null)}
        />
        <ListRow
          icon="account-check-outline"
          title={t('holder.keep', { name: getTravelerName(currentTraveler) })}
          onPress={() => assignToTraveler(currentTraveler.id)}
        />
      </Card>
    </StatusCard>
  );
};
