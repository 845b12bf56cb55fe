import * as z from 'zod/mini';

import type { Project } from '@/types/project';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import { migrateFormat1Project } from './project.migrations';
import { projectSchema } from './project.schema';
import type { StoreServices } from './recordStorage';
import type { TravelerStore } from './travelers.store';

export type ProjectsById = Record<string, Project>;

export interface ProjectStore extends ReadableStore<ProjectsById> {
  /** Adds the project, or replaces the one with its id. */
  saveProject(project: Project): Promise<void>;
  /** Does nothing when the project has been deleted. */
  updateProject(
    id: string,
    update: (project: Project) => Project,
  ): Promise<void>;
  removeProject(id: string): Promise<void>;
  /** Also removes the unreadable records. */
  removeAllProjects(): Promise<void>;
  getUnreadableIds(): string[];
}

/** Validates before storing, since a record that holds NaN would never load again. */
const putProject = (projects: ProjectsById, project: Project): ProjectsById => {
  if (project === projects[project.id]) return projects;
  projectSchema.parse(project);
  return { ...projects, [project.id]: project };
};

const parseProject = (id: string, value: unknown): Project => {
  const project = projectSchema.parse(value);
  // A record under another project's key would be updated and deleted under the wrong one.
  z.literal(id).parse(project.id);
  return project;
};

/** `travelers` must be loaded first, since the migration from format 1 adds to it. */
export const createProjectStore = (
  services: StoreServices,
  travelers: TravelerStore,
): ProjectStore => {
  const { store, commitUpdate, getUnreadableIds, removeAllRecords } =
    createPersistedStore<ProjectsById>(services, {
      name: 'projects',
      defaults: {},
      parseRecord: parseProject,
      migrations: [(value) => migrateFormat1Project(travelers, value)],
    });

  return {
    ...store,
    saveProject: (project) =>
      commitUpdate((projects) => putProject(projects, project)),
    updateProject: (id, update) =>
      commitUpdate((projects) => {
        const project = projects[id];
        return project ? putProject(projects, update(project)) : projects;
      }),
    removeProject: (id) =>
      commitUpdate(
        ({ [id]: _removedProject, ...otherProjects }) => otherProjects,
      ),
    removeAllProjects: removeAllRecords,
    getUnreadableIds,
  };
};
