import type { SkImage } from '@shopify/react-native-skia';

import { yieldToEventLoop } from '@/helpers/scheduling';
import { decodeImage } from '@/imaging/decode';
import { BYTE_LIMITS, encodeJpeg } from '@/imaging/encode';
import { scaleToLongSide } from '@/imaging/geometry';
import { createScaleMatrix } from '@/imaging/matrix';
import { getCornerProblem } from '@/imaging/passport/corners';
import { renderPassport } from '@/imaging/passport/renderPassport';
import { transformImage, withDisposal } from '@/imaging/raster';
import { renderVisa } from '@/imaging/visa/renderVisa';
import type { Size } from '@/types/geometry';
import type { Graphics } from '@/types/graphics';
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
  revision: number;
}

const encodeAndDispose = (
  graphics: Graphics,
  renderedImage: SkImage,
  maxBytes?: number,
): Jpeg =>
  withDisposal(renderedImage, (image) => ({
    bytes: encodeJpeg(graphics, image, maxBytes),
    width: image.width(),
    height: image.height(),
  }));

const renderJpeg = (
  { services: { graphics }, sourceImages }: ActionContext,
  project: Project,
  longSide?: number,
): Promise<Jpeg> =>
  sourceImages.withImage(project, async (source) => {
    // Skia blocks the JavaScript thread, so the busy state must be committed first.
    await yieldToEventLoop();
    const renderedImage =
      project.kind === 'visa'
        ? renderVisa(graphics, source, project.adjust, longSide)
        : renderPassport(graphics, source, project.adjust, longSide);
    return encodeAndDispose(
      graphics,
      renderedImage,
      BYTE_LIMITS[project.byteLimit],
    );
  });

/** Creates the thumbnail from `output`, which is faster than rendering it from the source. */
const downscaleOutput = async (
  { services: { fileSystem, graphics } }: ActionContext,
  output: RenderedOutput,
): Promise<Jpeg> => {
  const bytes = await fileSystem.readFile(output.path);
  await yieldToEventLoop();
  const size = scaleToLongSide(output, THUMBNAIL_LONG_SIDE);
  const matrix = createScaleMatrix(
    size.width / output.width,
    size.height / output.height,
  );
  return withDisposal(decodeImage(graphics, bytes, 'srgb'), (image) =>
    encodeAndDispose(
      graphics,
      transformImage(graphics, image, { matrix, size }),
    ),
  );
};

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

const findStoredOutput = async (
  { services }: ActionContext,
  {
    outputPath: path,
    outputWidth: width,
    outputHeight: height,
    outputBytes: byteCount,
    revision,
  }: Project,
): Promise<RenderedOutput | null> =>
  path &&
  width &&
  height &&
  byteCount &&
  (await services.fileSystem.hasFile(path))
    ? { path, width, height, byteCount, revision }
    : null;

/** `renderProject` for a caller that is already in a task of `projectQueue`. */
export const ensureOutput = async (
  context: ActionContext,
  projectId: string,
): Promise<RenderedOutput> => {
  const project = getProject(context, projectId);
  const storedOutput = await findStoredOutput(context, project);
  if (storedOutput) return storedOutput;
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
  return {
    path,
    width,
    height,
    byteCount: bytes.length,
    revision: project.revision,
  };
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
  const output = await findStoredOutput(context, project);
  const { bytes } = output
    ? await downscaleOutput(context, output)
    : await renderJpeg(context, project, THUMBNAIL_LONG_SIDE);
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

/** Renders the current revision's thumbnail. Does nothing while the corners have a `CornerProblem`. */
export const refreshThumbnail = (
  context: ActionContext,
  projectId: string,
): Promise<void> =>
  context.projectQueue.runTask(projectId, () =>
    ensureThumbnail(context, projectId),
  );
