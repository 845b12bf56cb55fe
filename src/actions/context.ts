import { createTaskQueue, type TaskQueue } from '@/helpers/taskQueue';
import {
  createEntitlementStore,
  type EntitlementStore,
} from '@/stores/entitlement.store';
import { createProjectStore, type ProjectStore } from '@/stores/projects.store';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/stores/settings.store';
import {
  createTravelerStore,
  type TravelerStore,
} from '@/stores/travelers.store';
import type { Project } from '@/types/project';
import type { Services } from '@/types/services';

import {
  createSourceImageCache,
  type SourceImageCache,
} from './sourceImageCache';

/** The dependencies of the actions. Each app instance and each test creates its own. */
export interface ActionContext {
  services: Services;
  projects: ProjectStore;
  travelers: TravelerStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  sourceImages: SourceImageCache;
  /** Keyed by project id, so that no task deletes a file that another is about to record. */
  projectQueue: TaskQueue;
  /** The project ids of each export in progress, so that two cannot use the same free export. */
  runningExports: Set<string[]>;
}

export const createActionContext = (services: Services): ActionContext => {
  const travelers = createTravelerStore(services);
  return {
    services,
    projects: createProjectStore(services, travelers),
    travelers,
    settings: createSettingsStore(services),
    entitlement: createEntitlementStore(services),
    sourceImages: createSourceImageCache(services),
    projectQueue: createTaskQueue(),
    runningExports: new Set(),
  };
};

/** Logs a rejection of `result` under `operation` and resolves. Use it for optional or retried work. */
export const logFailure = (
  { services }: ActionContext,
  operation: string,
  result: Promise<unknown>,
): Promise<unknown> =>
  result.catch((error: unknown) =>
    services.errorLog.recordError(operation, error),
  );

export const getProject = (
  { projects }: ActionContext,
  projectId: string,
): Project => {
  const project = projects.getState()[projectId];
  if (!project) throw new Error(`No project has projectId ${projectId}`);
  return project;
};
