import {
  addLibraryPhoto,
  addProject,
  changeAdjust,
  createTestContext,
  drawJpeg,
  getStoredPaths,
  restartContext,
  SMALL_PHOTO_SIZE,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getRectCorners } from '@/imaging/geometry';
import { getCaptureFrame } from '@/imaging/guideFrame';
import type { PhotoSource } from '@/types/services';

import { getProject } from './context';
import { exportProject } from './exportProject';
import { importPhoto } from './importPhoto';
import { refreshThumbnail, renderProject } from './renderProject';
import { listTravelers } from './travelers';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const CAPTURE_SIZE = { width: 480, height: 640 };

const capturePhoto = async (): Promise<PhotoSource> => ({
  uri: await context.services.fileSystem.writeTemporaryFile(
    'capture.jpg',
    drawJpeg(CAPTURE_SIZE),
  ),
  origin: 'camera',
  size: CAPTURE_SIZE,
});

const retakePhoto = (retakeId: string): Promise<string> =>
  importPhoto(
    context,
    addLibraryPhoto(context, drawJpeg({ width: 300, height: 400 })),
    { kind: 'visa', retakeId },
  );

describe('importPhoto', () => {
  it.each(['visa', 'passport'] as const)(
    'stores a %s draft that persists after a restart',
    async (kind) => {
      const id = await addProject(context, kind);

      expect(getProject(await restartContext(context), id)).toMatchObject({
        kind,
        status: 'draft',
        sourceWidth: SMALL_PHOTO_SIZE.width,
        sourceHeight: SMALL_PHOTO_SIZE.height,
        detection: { status: 'pending' },
        guideFrame: null,
      });
    },
  );

  it('keeps a private copy at a relative path', async () => {
    const { sourcePath } = getProject(context, await addProject(context));

    expect(sourcePath).toMatch(/^projects\//);
    expect(getStoredPaths(context)).toEqual([sourcePath]);
  });

  it.each([
    ['emptyFile', () => new Uint8Array()],
    ['unreadableImage', () => new TextEncoder().encode('not an image')],
    ['imageTooSmall', () => drawJpeg({ width: 99, height: 300 })],
  ])('rejects with %s and stores nothing', async (code, createBytes) => {
    const photo = addLibraryPhoto(context, createBytes());

    await expect(
      importPhoto(context, photo, { kind: 'visa' }),
    ).rejects.toMatchObject({ code });
    expect(context.projects.getState()).toEqual({});
    expect(getStoredPaths(context)).toEqual([]);
  });

  it.each(['visa', 'passport'] as const)(
    'renders a %s project from the smallest accepted source',
    async (kind) => {
      const photo = addLibraryPhoto(
        context,
        drawJpeg({ width: 100, height: 100 }),
      );

      const output = await renderProject(
        context,
        await importPhoto(context, photo, { kind }),
      );

      expect(output.byteCount).toBeGreaterThan(0);
    },
  );

  it('deletes the copy when the record cannot be stored', async () => {
    context.services.storage.isDiskFull = true;

    await expect(addProject(context)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(getStoredPaths(context)).toEqual([]);
  });

  it('initializes the corners of a passport capture from guideFrame', async () => {
    const guideFrame = getCaptureFrame('passport', CAPTURE_SIZE)!;

    const id = await importPhoto(context, await capturePhoto(), {
      kind: 'passport',
    });

    expect(getProject(context, id)).toMatchObject({
      guideFrame,
      adjust: { corners: getRectCorners(guideFrame) },
    });
  });

  it('initializes the scale of a visa capture from guideFrame', async () => {
    const guideFrame = getCaptureFrame('visa', CAPTURE_SIZE)!;

    const id = await importPhoto(context, await capturePhoto(), {
      kind: 'visa',
    });

    expect(getProject(context, id).adjust).toMatchObject({
      scale: expect.closeTo(CAPTURE_SIZE.height / guideFrame.height),
    });
  });
});

describe('importPhoto with retakeId', () => {
  it('replaces the source of a project that was never exported', async () => {
    const id = await addProject(context);
    const { createdAt } = getProject(context, id);

    await retakePhoto(id);

    expect(Object.values(context.projects.getState())).toMatchObject([
      { id, createdAt, sourceWidth: 300 },
    ]);
  });

  it('deletes the files of the replaced source', async () => {
    const id = await addProject(context);
    await renderProject(context, id);
    await refreshThumbnail(context, id);

    await retakePhoto(id);

    expect(getStoredPaths(context)).toEqual([
      getProject(context, id).sourcePath,
    ]);
  });

  it('creates a new project after an export', async () => {
    const id = await addProject(context);
    await exportProject(context, id, 'library');
    const exportedProject = getProject(context, id);

    const newId = await retakePhoto(id);

    expect(getProject(context, id)).toBe(exportedProject);
    expect(getProject(context, newId).firstExportedAt).toBeNull();
  });

  it('keeps the project and its files when the new photo is unreadable', async () => {
    const id = await addProject(context);
    const project = getProject(context, id);
    const photo = addLibraryPhoto(context, new Uint8Array());

    await expect(
      importPhoto(context, photo, { kind: 'visa', retakeId: id }),
    ).rejects.toThrow();
    expect(getProject(context, id)).toBe(project);
    expect(getStoredPaths(context)).toEqual([project.sourcePath]);
  });

  it('does not reuse the revision of an autosave in progress', async () => {
    const id = await addProject(context);

    await Promise.all([changeAdjust(context, id), retakePhoto(id)]);

    expect(getProject(context, id).revision).toBe(2);
  });

  it('keeps the traveler of an exported project', async () => {
    const id = await addProject(context);
    await exportProject(context, id, 'library');

    await retakePhoto(id);

    expect(listTravelers(context)).toMatchObject([{ projects: [{}, {}] }]);
  });

  it('returns null and keeps the project when signal is aborted', async () => {
    const project = getProject(context, await addProject(context));
    const controller = new AbortController();
    const request = { kind: 'visa', retakeId: project.id };

    const result = importPhoto(
      context,
      addLibraryPhoto(context),
      request,
      controller.signal,
    );
    controller.abort();

    expect(await result).toBeNull();
    expect(getProject(context, project.id)).toBe(project);
    expect(getStoredPaths(context)).toEqual([project.sourcePath]);
  });
});

describe('importPhoto traveler assignment', () => {
  it('creates a traveler without travelerId', async () => {
    await addProject(context);
    await addProject(context);

    expect(listTravelers(context)).toHaveLength(2);
  });

  it('assigns the project to travelerId', async () => {
    const { travelerId } = getProject(context, await addProject(context));

    await addProject(context, 'passport', travelerId);

    expect(listTravelers(context)).toMatchObject([
      { id: travelerId, projects: [{}, {}] },
    ]);
  });
});
