import { isDeepEqual } from '@/helpers/equality';
import { reviseProject } from '@/helpers/project';
import type { Project } from '@/types/project';

import type { ActionContext } from './context';
import { withFileCleanup } from './projectFiles';

const commitEdit = (
  context: ActionContext,
  projectId: string,
  getNextProject: (project: Project) => Project,
): Promise<void> =>
  context.projectQueue.runTask(projectId, () =>
    withFileCleanup(context, { projectId }, () =>
      context.projects.updateProject(projectId, getNextProject),
    ),
  );

/** Stores `adjust`, unless the project's `sourcePath` has changed since the edit. */
export const saveAdjust = (
  context: ActionContext,
  { id, sourcePath }: Pick<Project, 'id' | 'sourcePath'>,
  adjust: Project['adjust'],
): Promise<void> =>
  commitEdit(context, id, (project) =>
    project.sourcePath !== sourcePath || isDeepEqual(adjust, project.adjust)
      ? project
      : // The store's schema rejects an `adjust` of the other kind.
        reviseProject(project, { adjust } as Partial<Project>),
  );

/** Stores `byteLimit`, the "Smaller file" option, for the next render and verdict. */
export const setByteLimit = (
  context: ActionContext,
  projectId: string,
  byteLimit: Project['byteLimit'],
): Promise<void> =>
  commitEdit(context, projectId, (project) =>
    project.byteLimit === byteLimit
      ? project
      : reviseProject(project, { byteLimit }),
  );
