import { yieldToEventLoop } from '@/helpers/scheduling';
import { encodeJpeg } from '@/imaging/encode';
import { getCornerProblem } from '@/imaging/passport/corners';
import { renderPassport } from '@/imaging/passport/renderPassport';
import { withDisposal } from '@/imaging/raster';
import { renderVisa } from '@/imaging/visa/renderVisa';
import type { Size } from '@/types/geometry';
import type { Project } from '@/types/project';

import { type ActionContext, getProject } from './context';
import { getPathStem, withFileCleanup } from './projectFiles';

/** Enough for the cards on Home at three pixels per point. */
const THUMBNAIL_LONG_SIDE = 420;

interface Jpeg extends Size {
  bytes: Uint8Array;
}

export interface RenderedOutput extends Size {
  path: string;
  byteCount: number;
}

const renderJpeg = (
  { services: { graphics }, sourceImages }: ActionContext,
  project: Project,
  longSide?: number,
): Promise<Jpeg> =>
  sourceImages.withImage(project, async (source) => {
    // Skia blocks the JavaScript thread, so the busy state must be committed first.
    await yieldToEventLoop();
    const rendered =
      project.kind === 'visa'
        ? renderVisa(graphics, source, project.adjust, longSide)
        : renderPassport(graphics, source, project.adjust, longSide);
    return withDisposal(rendered, (image) => ({
      bytes: encodeJpeg(graphics, image),
      width: image.width(),
      height: image.height(),
    }));
  });

/** Writes a rendered file and records `fields`. */
const storeFile = (
  context: ActionContext,
  { id }: Project,
  { path, bytes }: { path: string; bytes: Uint8Array },
  fields: Partial<Omit<Project, 'kind' | 'adjust' | 'detection'>>,
): Promise<void> =>
  withFileCleanup(context, { projectId: id, newPath: path }, async () => {
    await context.services.fileSystem.writeFile(path, bytes);
    await context.projects.updateProject(id, (project) => ({
      ...project,
      ...fields,
    }));
  });

const getStoredOutput = ({
  outputPath,
  outputWidth,
  outputHeight,
  outputBytes,
}: Project): RenderedOutput | null =>
  outputPath && outputWidth && outputHeight && outputBytes
    ? {
        path: outputPath,
        width: outputWidth,
        height: outputHeight,
        byteCount: outputBytes,
      }
    : null;

const ensureOutput = async (
  context: ActionContext,
  projectId: string,
): Promise<RenderedOutput> => {
  const project = getProject(context, projectId);
  const storedOutput = getStoredOutput(project);
  if (
    storedOutput &&
    (await context.services.fileSystem.hasFile(storedOutput.path))
  ) {
    return storedOutput;
  }
  const { bytes, width, height } = await renderJpeg(context, project);
  const path = `${getPathStem(project, 'output')}.jpg`;
  await storeFile(
    context,
    project,
    { path, bytes },
    {
      outputPath: path,
      outputWidth: width,
      outputHeight: height,
      outputBytes: bytes.length,
    },
  );
  return { path, width, height, byteCount: bytes.length };
};

const ensureThumbnail = async (
  context: ActionContext,
  projectId: string,
): Promise<void> => {
  const project = getProject(context, projectId);
  const path = `${getPathStem(project, 'thumbnail')}.jpg`;
  if (project.thumbnailPath === path) return;
  if (project.kind === 'passport' && getCornerProblem(project.adjust.corners))
    return;
  const { bytes } = await renderJpeg(context, project, THUMBNAIL_LONG_SIDE);
  await storeFile(context, project, { path, bytes }, { thumbnailPath: path });
};

/** Returns the JPG that Preview shows and every export copies. It is rendered once per revision. */
export const renderProject = (
  context: ActionContext,
  projectId: string,
): Promise<RenderedOutput> =>
  context.projectQueue.runTask(projectId, () =>
    ensureOutput(context, projectId),
  );

/** Brings the thumbnail up to date. Corners that form no page keep the previous thumbnail. */
export const refreshThumbnail = (
  context: ActionContext,
  projectId: string,
): Promise<void> =>
  context.projectQueue.runTask(projectId, () =>
    ensureThumbnail(context, projectId),
  );
