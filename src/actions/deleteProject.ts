import { type ActionContext, logFailure } from './context';
import { storeFreeExportsUsed } from './freeExports';
import { deleteOrphanFiles, getProjectPaths } from './projectFiles';

/** A record may hold the only copy of the count. A full disk must not block the deletion. */
const preserveFreeExportsUsed = (context: ActionContext): Promise<unknown> =>
  logFailure(context, 'storeFreeExportsUsed', storeFreeExportsUsed(context));

/**
 * Removes the record before the files: an interruption then leaves orphan files, which the next start deletes,
 * rather than a project without its image.
 */
export const deleteProject = (
  context: ActionContext,
  projectId: string,
): Promise<void> =>
  context.projectQueue.runTask(projectId, async () => {
    const { projects, services } = context;
    const paths = getProjectPaths(projects.getState()[projectId]);
    await preserveFreeExportsUsed(context);
    await projects.removeProject(projectId);
    await Promise.all(
      paths.map((path) => services.fileSystem.deleteFile(path)),
    );
    await services.fileSystem.clearTemporaryFiles();
  });

export const deleteAllProjects = async (
  context: ActionContext,
): Promise<void> => {
  await context.projectQueue.waitForTasks();
  await preserveFreeExportsUsed(context);
  try {
    await context.projects.removeAllProjects();
    await context.travelers.removeAllTravelers();
  } finally {
    // Also runs after a failure, since some records may already be removed.
    await deleteOrphanFiles(context);
  }
  await context.services.fileSystem.clearTemporaryFiles();
};
