import type { Project } from '@/types/project';

import { type ActionContext, logFailure } from './context';

/** The iOS config plugin excludes this directory from backups by name. */
const PROJECTS_DIRECTORY = 'projects';

const getPathPrefix = (projectId: string): string =>
  `${PROJECTS_DIRECTORY}/${projectId}-`;

/** Returns a path without extension. A revision's files never replace another revision's. */
export const getPathStem = (
  { id, revision }: Pick<Project, 'id' | 'revision'>,
  role: 'source' | 'output' | 'thumbnail',
): string => `${getPathPrefix(id)}${role}-${revision}`;

export const getProjectPaths = (project: Project | undefined): string[] =>
  [project?.sourcePath, project?.outputPath, project?.thumbnailPath].filter(
    (path) => typeof path === 'string',
  );

/**
 * Runs `writeProject`, which updates a project's record and may create `newPath`. Then, also after
 * a failure, deletes the project's old and new files that the record does not refer to. Call it
 * only in a task of `projectQueue`.
 */
export const withFileCleanup = async (
  context: ActionContext,
  { projectId, newPath }: { projectId: string; newPath?: string },
  writeProject: () => Promise<void>,
): Promise<void> => {
  const { projects, services } = context;
  const candidatePaths = getProjectPaths(projects.getState()[projectId]).concat(
    newPath ?? [],
  );
  try {
    await writeProject();
  } finally {
    const referencedPaths = getProjectPaths(projects.getState()[projectId]);
    // A file that cannot be deleted now is deleted by `deleteOrphanFiles` at the next start.
    await Promise.all(
      candidatePaths
        .filter((path) => !referencedPaths.includes(path))
        .map((path) =>
          logFailure(
            context,
            'deleteFile',
            services.fileSystem.deleteFile(path),
          ),
        ),
    );
  }
};

/** Deletes the files that no record refers to. Skips the files of an unreadable record. */
export const deleteOrphanFiles = async ({
  projects,
  services,
}: ActionContext): Promise<void> => {
  const paths = await services.fileSystem.listFiles(PROJECTS_DIRECTORY);
  const referencedPaths = new Set(
    Object.values(projects.getState()).flatMap(getProjectPaths),
  );
  const unreadablePrefixes = projects.getUnreadableIds().map(getPathPrefix);
  const orphanPaths = paths.filter(
    (path) =>
      !referencedPaths.has(path) &&
      !unreadablePrefixes.some((prefix) => path.startsWith(prefix)),
  );
  await Promise.all(
    orphanPaths.map((path) => services.fileSystem.deleteFile(path)),
  );
};
