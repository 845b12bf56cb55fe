import { isDeepEqual } from '@/helpers/equality';
import type { Project } from '@/types/project';

import type { ActionContext } from './context';
import { withFileCleanup } from './projectFiles';

export interface ProjectEdit {
  adjust: Project['adjust'];
  detection: Project['detection'];
}

const applyEdit = (
  project: Project,
  { adjust, detection }: ProjectEdit,
): Project => {
  // The editor of a project's kind supplies that kind's `adjust`, and the store validates it.
  const edited = { ...project, adjust, detection } as Project;
  if (isDeepEqual(adjust, project.adjust)) {
    return isDeepEqual(detection, project.detection) ? project : edited;
  }
  return {
    ...edited,
    revision: project.revision + 1,
    updatedAt: new Date().toISOString(),
    status: 'draft',
    outputPath: null,
    outputWidth: null,
    outputHeight: null,
    outputBytes: null,
  };
};

/** Stores an edit. An edit of a source that a retake has since replaced is discarded. */
export const saveEdit = (
  context: ActionContext,
  { id, sourcePath }: Pick<Project, 'id' | 'sourcePath'>,
  edit: ProjectEdit,
): Promise<void> =>
  context.projectQueue.runTask(id, () =>
    withFileCleanup(context, { projectId: id }, () =>
      context.projects.updateProject(id, (project) =>
        project.sourcePath === sourcePath ? applyEdit(project, edit) : project,
      ),
    ),
  );

export const setTravelerName = (
  { projects, projectQueue }: ActionContext,
  projectId: string,
  name: string,
): Promise<void> =>
  projectQueue.runTask(projectId, () =>
    projects.updateProject(projectId, (project) => ({
      ...project,
      travelerName: name.trim() || null,
      updatedAt: new Date().toISOString(),
    })),
  );
