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
import { setTravelerName } from './editProject';
import { exportProject } from './exportProject';
import { importPhoto } from './importPhoto';
import { refreshThumbnail, renderProject } from './renderProject';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const capturePhoto = async (): Promise<PhotoSource> => ({
  uri: await context.services.fileSystem.writeTemporaryFile(
    'capture.jpg',
    drawJpeg(),
  ),
  origin: 'camera',
  size: SMALL_PHOTO_SIZE,
});

const retakePhoto = (previousId: string): Promise<string> =>
  importPhoto(
    context,
    addLibraryPhoto(context, drawJpeg({ width: 300, height: 400 })),
    { kind: 'visa', previousId },
  );

describe('importPhoto', () => {
  it.each(['visa', 'passport'] as const)(
    'stores a %s draft that outlives a restart',
    async (kind) => {
      const id = await addProject(context, kind);

      expect(getProject(await restartContext(context), id)).toMatchObject({
        kind,
        status: 'draft',
        sourceWidth: SMALL_PHOTO_SIZE.width,
        sourceHeight: SMALL_PHOTO_SIZE.height,
        detection: null,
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

  it('deletes the copy at once when the record cannot be stored', async () => {
    context.services.storage.isDiskFull = true;

    await expect(addProject(context)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(getStoredPaths(context)).toEqual([]);
  });

  it('starts a passport capture with the corners of the guide frame', async () => {
    const guideFrame = getCaptureFrame('passport', SMALL_PHOTO_SIZE)!;

    const id = await importPhoto(context, await capturePhoto(), {
      kind: 'passport',
    });

    expect(getProject(context, id)).toMatchObject({
      guideFrame,
      adjust: { corners: getRectCorners(guideFrame) },
    });
  });

  it('starts a visa capture zoomed to the guide frame', async () => {
    const guideFrame = getCaptureFrame('visa', SMALL_PHOTO_SIZE)!;

    const id = await importPhoto(context, await capturePhoto(), {
      kind: 'visa',
    });

    expect(getProject(context, id).adjust).toMatchObject({
      scale: expect.closeTo(SMALL_PHOTO_SIZE.height / guideFrame.height),
    });
  });
});

describe('a retake', () => {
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

  it('starts a new project after an export', async () => {
    const id = await addProject(context);
    await exportProject(context, id, { type: 'library' });
    const exported = getProject(context, id);

    const newId = await retakePhoto(id);

    expect(getProject(context, id)).toBe(exported);
    expect(getProject(context, newId).firstExportedAt).toBeNull();
  });

  it('changes nothing when the new photo is unreadable', async () => {
    const id = await addProject(context);
    const project = getProject(context, id);
    const photo = addLibraryPhoto(context, new Uint8Array());

    await expect(
      importPhoto(context, photo, { kind: 'visa', previousId: id }),
    ).rejects.toThrow();
    expect(getProject(context, id)).toBe(project);
    expect(getStoredPaths(context)).toEqual([project.sourcePath]);
  });

  it('does not reuse the revision of an autosave in progress', async () => {
    const id = await addProject(context);

    await Promise.all([changeAdjust(context, id), retakePhoto(id)]);

    expect(getProject(context, id).revision).toBe(2);
  });

  it('keeps the traveler name', async () => {
    const id = await addProject(context);
    await setTravelerName(context, id, 'Alex');

    await retakePhoto(id);

    expect(getProject(context, id).travelerName).toBe('Alex');
  });
});

describe('the next step for a traveler', () => {
  it('adds a project of the other kind under the same name', async () => {
    const passportId = await addProject(context, 'passport');
    await setTravelerName(context, passportId, 'Alex');

    await retakePhoto(passportId);

    expect(Object.values(context.projects.getState())).toMatchObject([
      { kind: 'passport', travelerName: 'Alex' },
      { kind: 'visa', travelerName: 'Alex' },
    ]);
  });
});
