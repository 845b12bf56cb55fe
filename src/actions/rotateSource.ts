import { reviseProject } from '@/helpers/project';
import { yieldToEventLoop } from '@/helpers/scheduling';
import { encodeRotatedCopy } from '@/imaging/rotate';
import type { Project } from '@/types/project';

import { type ActionContext, getProject } from './context';
import { proposeAdjust } from './detectSubject';
import { getPathStem, withFileCleanup } from './projectFiles';

const getRotatedProject = (project: Project): Project => {
  const rotatedProject = reviseProject(project, {
    sourcePath: `${getPathStem({ ...project, revision: project.revision + 1 }, 'source')}.jpg`,
    sourceWidth: project.sourceHeight,
    sourceHeight: project.sourceWidth,
    // Decoding has converted the pixels.
    sourceColorSpace: 'srgb',
    guideFrame: null,
    detection: { status: 'pending' },
  });
  return {
    ...rotatedProject,
    adjust: proposeAdjust(rotatedProject),
  } as Project;
};

/**
 * Replaces the source by a copy rotated 90° clockwise, whose detection is pending. The face
 * detector reads a file, so the rotation cannot be part of `adjust`.
 */
export const rotateSource = (
  context: ActionContext,
  projectId: string,
): Promise<void> =>
  context.projectQueue.runTask(projectId, async () => {
    const { projects, services, sourceImages } = context;
    const project = getProject(context, projectId);
    const bytes = await sourceImages.withImage(project, async (image) => {
      await yieldToEventLoop();
      return encodeRotatedCopy(services.graphics, image);
    });
    const rotatedProject = getRotatedProject(project);
    const newPath = rotatedProject.sourcePath;
    await withFileCleanup(context, { projectId, newPath }, async () => {
      await services.fileSystem.writeFile(newPath, bytes);
      await projects.saveProject(rotatedProject);
    });
  });
