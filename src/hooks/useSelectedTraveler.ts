import { useCallback, useState } from 'react';

import type { Project } from '@/types/project';
import type { TravelerProfile } from '@/types/traveler';

import { useActionContext } from './useActionContext';

const findLastUpdated = (projects: Project[]): Project | undefined =>
  projects.reduce(
    (last, project) =>
      last && last.updatedAt >= project.updatedAt ? last : project,
    projects[0],
  );

/**
 * Returns the traveler of the last updated project, and a function that selects another traveler
 * until the next update of any project.
 */
export const useSelectedTraveler = (
  travelers: TravelerProfile[],
): [TravelerProfile | undefined, (travelerId: string) => void] => {
  const { projects: projectStore } = useActionContext();
  const [selection, setSelection] = useState({ travelerId: '', updatedAt: '' });

  const selectTraveler = useCallback(
    (travelerId: string) => {
      const project = findLastUpdated(Object.values(projectStore.getState()));
      setSelection({ travelerId, updatedAt: project?.updatedAt ?? '' });
    },
    [projectStore],
  );

  const findTraveler = (travelerId?: string): TravelerProfile | undefined =>
    travelers.find(({ id }) => id === travelerId);
  const lastUpdated = findLastUpdated(
    travelers.flatMap(({ projects }) => projects),
  );
  const isSelectionCurrent =
    (lastUpdated?.updatedAt ?? '') <= selection.updatedAt;
  const traveler =
    (isSelectionCurrent ? findTraveler(selection.travelerId) : undefined) ??
    findTraveler(lastUpdated?.travelerId) ??
    travelers[0];
  return [traveler, selectTraveler];
};
