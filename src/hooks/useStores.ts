import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { sortNewestFirst } from '@/helpers/project';
import { getTravelerProfiles } from '@/helpers/travelers';
import type { ReadableStore } from '@/stores/persistedStore';
import type { Project } from '@/types/project';
import type { Entitlement, Settings } from '@/types/settings';
import type { TravelerProfile } from '@/types/traveler';

import { useActionContext } from './useActionContext';

/** Subscribes to `store` only while the screen has focus, so an autosave renders no covered screen. */
const useStoreWhileFocused = <State>(store: ReadableStore<State>): State => {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe(setState);
    }, [store]),
  );
  return state;
};

export const useSettings = (): Settings =>
  useStore(useActionContext().settings);

export const useEntitlement = (): Entitlement =>
  useStore(useActionContext().entitlement, ({ unlock }) => unlock);

export const useProject = (projectId: string): Project | undefined =>
  useStore(useActionContext().projects, (projects) => projects[projectId]);

/** Returns the projects, newest first. */
export const useProjectList = (): Project[] => {
  const projects = useStoreWhileFocused(useActionContext().projects);
  return useMemo(() => sortNewestFirst(Object.values(projects)), [projects]);
};

/** Returns the travelers, oldest first. */
export const useTravelers = (): TravelerProfile[] => {
  const context = useActionContext();
  const travelers = useStoreWhileFocused(context.travelers);
  const projects = useStoreWhileFocused(context.projects);
  return useMemo(
    () => getTravelerProfiles(travelers, projects),
    [travelers, projects],
  );
};
