import {
  addProject,
  addSampleProject,
  changeAdjust,
  createTrackedContext,
  getReferencedPaths,
  getStoredPaths,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';
import { graphics } from '@dev/testing/graphics';
import type { GraphicsTracker } from '@dev/testing/trackGraphics';

import { decodeImage } from '@/imaging/decode';
import { withDisposal } from '@/imaging/raster';
import type { PassportProject } from '@/types/project';

import { getProject } from './context';
import { detectSubject } from './detectSubject';
import { saveAdjust, setByteLimit } from './editProject';
import { refreshThumbnail, renderProject } from './renderProject';

let context: TestContext;
let tracker: GraphicsTracker;

beforeEach(async () => {
  ({ context, tracker } = await createTrackedContext());
});

const getEncodeCount = (): number => tracker.getCallCount('encodeToBytes');

const readLongSide = async (path: string): Promise<number> =>
  withDisposal(
    decodeImage(
      graphics,
      await context.services.fileSystem.readFile(path),
      'srgb',
    ),
    (image) => Math.max(image.width(), image.height()),
  );

describe('renderProject', () => {
  it('writes and records a visa photo of 400 × 600', async () => {
    const id = await addProject(context);

    const { path } = await renderProject(context, id);

    expect(await readLongSide(path)).toBe(600);
    expect(getProject(context, id)).toMatchObject({
      outputPath: path,
      outputWidth: 400,
      outputHeight: 600,
      outputBytes: context.services.fileSystem.files.get(path)?.length,
    });
  });

  it('writes a passport page with a long side of 1,600', async () => {
    const { path } = await renderProject(
      context,
      await addProject(context, 'passport'),
    );

    expect(await readLongSide(path)).toBe(1600);
  });

  it('renders a revision once, also across a restart', async () => {
    const id = await addProject(context);
    const output = await renderProject(context, id);

    expect(await renderProject(await restartContext(context), id)).toEqual(
      output,
    );
    expect(getEncodeCount()).toBe(1);
  });

  it('renders once for concurrent calls', async () => {
    const id = await addProject(context);

    await Promise.all([renderProject(context, id), renderProject(context, id)]);

    expect(getEncodeCount()).toBe(1);
  });

  it('includes an edit whose autosave is still in progress', async () => {
    const id = await addProject(context);

    const [, output] = await Promise.all([
      changeAdjust(context, id),
      renderProject(context, id),
    ]);

    expect(getProject(context, id)).toMatchObject({
      revision: 1,
      outputPath: output.path,
    });
  });

  it('returns a different path for each revision', async () => {
    const id = await addProject(context);
    const { path } = await renderProject(context, id);
    await changeAdjust(context, id);

    expect((await renderProject(context, id)).path).not.toBe(path);
  });

  it('renders again when the output file is missing', async () => {
    const id = await addProject(context);
    const { path } = await renderProject(context, id);
    context.services.fileSystem.files.delete(path);

    await renderProject(context, id);

    expect(getStoredPaths(context)).toContain(path);
  });

  it('rejects with sourceMissing when the source file is missing', async () => {
    const id = await addProject(context);
    context.services.fileSystem.files.clear();

    await expect(renderProject(context, id)).rejects.toMatchObject({
      code: 'sourceMissing',
    });
  });

  it('rejects with unreadableImage when the source file is damaged', async () => {
    const id = await addProject(context);
    context.services.fileSystem.files.set(
      getProject(context, id).sourcePath,
      new Uint8Array(10),
    );

    await expect(renderProject(context, id)).rejects.toMatchObject({
      code: 'unreadableImage',
    });
  });
});

describe('refreshThumbnail', () => {
  it('renders once for concurrent calls', async () => {
    const id = await addProject(context);

    await Promise.all([
      refreshThumbnail(context, id),
      refreshThumbnail(context, id),
    ]);

    expect(getEncodeCount()).toBe(1);
  });

  it('writes an image with a long side of 420', async () => {
    const id = await addProject(context);

    await refreshThumbnail(context, id);

    expect(await readLongSide(getProject(context, id).thumbnailPath!)).toBe(
      420,
    );
  });

  it('downscales the output of a rendered revision without reading the source', async () => {
    const id = await addProject(context);
    await renderProject(context, id);
    context.services.fileSystem.files.delete(
      getProject(context, id).sourcePath,
    );

    await refreshThumbnail(context, id);

    expect(await readLongSide(getProject(context, id).thumbnailPath!)).toBe(
      420,
    );
  });

  it('replaces the file of the previous revision', async () => {
    const id = await addProject(context);
    await refreshThumbnail(context, id);
    const previousPath = getProject(context, id).thumbnailPath;
    await changeAdjust(context, id);

    await refreshThumbnail(context, id);

    expect(getStoredPaths(context)).not.toContain(previousPath);
    expect(getStoredPaths(context)).toEqual(getReferencedPaths(context));
  });

  it('keeps the previous thumbnail for self-intersecting corners', async () => {
    const id = await addProject(context, 'passport');
    await refreshThumbnail(context, id);
    const project = getProject(context, id) as PassportProject;
    const [topLeft, topRight, bottomRight, bottomLeft] = project.adjust.corners;
    await saveAdjust(context, project, {
      ...project.adjust,
      corners: [topRight, topLeft, bottomRight, bottomLeft],
    });

    await refreshThumbnail(context, id);

    expect(getProject(context, id).thumbnailPath).toBe(project.thumbnailPath);
  });
});

describe('renderProject with the small byte limit', () => {
  it('keeps the pixel size and fits 200 KB', async () => {
    const id = await addSampleProject(context, 'passport');
    await detectSubject(context, id);
    const { width, height, byteCount } = await renderProject(context, id);

    await setByteLimit(context, id, 'small');
    const output = await renderProject(context, id);

    expect(byteCount).toBeGreaterThan(200_000);
    expect(output.byteCount).toBeLessThanOrEqual(200_000);
    expect(output).toMatchObject({ width, height });
  });
});
