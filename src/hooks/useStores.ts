import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { sortNewestFirst } from '@/helpers/project';
import type { Project } from '@/types/project';
import type { Entitlement, Settings } from '@/types/settings';

import { useActionContext } from './useActionContext';

const ignoreChanges = () => () => undefined;

export const useSettings = (): Settings =>
  useStore(useActionContext().settings);

export const useEntitlement = (): Entitlement =>
  useStore(useActionContext().entitlement, ({ unlock }) => unlock);

export const useProject = (projectId: string): Project | undefined =>
  useStore(useActionContext().projects, (projects) => projects[projectId]);

/** Returns the projects, newest first. A covered screen does not render on each autosave. */
export const useProjectList = (): Project[] => {
  const { projects } = useActionContext();
  const subscribe = useIsFocused() ? projects.subscribe : ignoreChanges;
  const projectsById = useSyncExternalStore(subscribe, projects.getState);
  return useMemo(
    () => sortNewestFirst(Object.values(projectsById)),
    [projectsById],
  );
};
