import type { Project } from '@/types/project';
import type { StorageService } from '@/types/services';

import { createPersistedStore, type ReadableStore } from './persistedStore';
import { projectSchema } from './project.schema';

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
  if (project.id !== id) throw new Error(`Record ${id} has id ${project.id}`);
  return project;
};

export const createProjectStore = (storage: StorageService): ProjectStore => {
  const { store, recordStorage, commitUpdate } =
    createPersistedStore<ProjectsById>({
      storage,
      name: 'projects',
      defaults: {},
      parseRecord: parseProject,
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
    removeAllProjects: async () => {
      await recordStorage.removeUnreadableRecords();
      await commitUpdate(() => ({}));
    },
    getUnreadableIds: recordStorage.getUnreadableIds,
  };
};
