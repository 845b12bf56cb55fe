import type { ActionContext } from './context';
import { tryStoreFreeExportsUsed } from './freeExports';
import { deleteOrphanFiles, getProjectPaths } from './projectFiles';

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
    // The project's record may hold the only copy of the count.
    await tryStoreFreeExportsUsed(context);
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
  await tryStoreFreeExportsUsed(context);
  try {
    await context.projects.removeAllProjects();
    await context.travelers.removeAllTravelers();
  } finally {
    // Also runs after a failure, since some records may already be removed.
    await deleteOrphanFiles(context);
  }
  await context.services.fileSystem.clearTemporaryFiles();
};
