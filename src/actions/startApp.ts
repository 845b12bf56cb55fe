import type { ActionContext } from './context';
import { storeFreeExportsUsed } from './freeExports';
import { deleteOrphanFiles } from './projectFiles';

/** Loads the stores. When that rejects, nothing has been written or deleted. */
export const startApp = async (context: ActionContext): Promise<void> => {
  await Promise.all([
    context.projects.load(),
    context.settings.load(),
    context.entitlement.load(),
  ]);
  // The first screen does not wait for these, and the next start repeats them after a failure.
  void Promise.allSettled([
    storeFreeExportsUsed(context),
    deleteOrphanFiles(context),
    context.services.fileSystem.clearTemporaryFiles(),
  ]);
};

/** Deletes captures, shared copies and image caches. Call it only outside an import or export. */
export const clearTemporaryFiles = async ({
  services,
}: ActionContext): Promise<void> => {
  // It runs on every return to Home, which retries after a failure.
  await Promise.allSettled([services.fileSystem.clearTemporaryFiles()]);
};
