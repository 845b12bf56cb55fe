import {
  createEntitlementStore,
  type EntitlementStore,
} from '@/stores/entitlement.store';
import { createProjectStore, type ProjectStore } from '@/stores/projects.store';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/stores/settings.store';
import type { ExportResult } from '@/types/export';
import type { Project } from '@/types/project';
import type { Services } from '@/types/services';

import { createProjectQueue, type ProjectQueue } from './projectQueue';
import {
  createSourceImageCache,
  type SourceImageCache,
} from './sourceImageCache';

/** Everything an action needs. Each app instance, and so each test, has its own. */
export interface ActionContext {
  services: Services;
  projects: ProjectStore;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  sourceImages: SourceImageCache;
  projectQueue: ProjectQueue;
  /** The exports in progress, by project id and target type. */
  pendingExports: Map<string, Promise<ExportResult>>;
}

export const createActionContext = (services: Services): ActionContext => ({
  services,
  projects: createProjectStore(services.storage),
  settings: createSettingsStore(services.storage),
  entitlement: createEntitlementStore(services.storage),
  sourceImages: createSourceImageCache(services),
  projectQueue: createProjectQueue(),
  pendingExports: new Map(),
});

export const getProject = (
  { projects }: ActionContext,
  projectId: string,
): Project => {
  const project = projects.getState()[projectId];
  if (!project) throw new Error(`No project has projectId ${projectId}`);
  return project;
};
