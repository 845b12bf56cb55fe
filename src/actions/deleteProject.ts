import type { ActionContext } from './context';
import { deleteOrphanFiles } from './projectFiles';

// Records go first: an interruption then leaves orphan files, which the next start deletes,
// rather than a project without its image.
const deleteUnusedImages = async (context: ActionContext): Promise<void> => {
  await deleteOrphanFiles(context);
  await context.services.fileSystem.clearTemporaryFiles();
};

export const deleteProject = async (
  context: ActionContext,
  projectId: string,
): Promise<void> => {
  await context.projects.removeProject(projectId);
  await deleteUnusedImages(context);
};

export const deleteAllProjects = async (
  context: ActionContext,
): Promise<void> => {
  await context.projects.removeAllProjects();
  await deleteUnusedImages(context);
};
