import {
  addProject,
  createDeferred,
  createTestContext,
  getReferencedPaths,
  getStoredPaths,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getProject } from './context';
import { deleteAllProjects, deleteProject } from './deleteProject';
import { exportProject } from './exportProject';
import { refreshThumbnail } from './renderProject';

let context: TestContext;
let id: string;
let otherId: string;

beforeEach(async () => {
  context = await createTestContext();
  id = await addProject(context);
  otherId = await addProject(context);
  await refreshThumbnail(context, id);
  await exportProject(context, id, 'library');
});

describe('deleteProject', () => {
  it('deletes only the files of projectId', async () => {
    await deleteProject(context, id);

    expect(getStoredPaths(context)).toEqual([
      getProject(context, otherId).sourcePath,
    ]);
  });

  it('removes only the record of projectId', async () => {
    await deleteProject(context, id);

    expect(
      Object.keys((await restartContext(context)).projects.getState()),
    ).toEqual([otherId]);
  });

  it('deletes the temporary file of an export', async () => {
    await deleteProject(context, id);

    expect(context.services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('deletes a project whose image is missing', async () => {
    context.services.fileSystem.files.clear();

    await deleteProject(context, id);

    expect(Object.keys(context.projects.getState())).toEqual([otherId]);
  });

  it('removes the record on a full disk', async () => {
    context.services.fileSystem.isDiskFull = true;
    context.services.storage.isDiskFull = true;

    await deleteProject(context, id);

    expect(Object.keys(context.projects.getState())).toEqual([otherId]);
  });

  it('leaves no file of a render in progress', async () => {
    await Promise.all([
      refreshThumbnail(context, otherId),
      deleteProject(context, otherId),
    ]);

    expect(getStoredPaths(context)).toEqual(getReferencedPaths(context));
  });

  it('keeps the file of an import whose record is not stored yet', async () => {
    const { imageImport } = context.services;
    const { importImage } = imageImport;
    const copyWritten = createDeferred();
    const deletionFinished = createDeferred();
    jest
      .spyOn(imageImport, 'importImage')
      .mockImplementation(async (source, pathStem) => {
        const image = await importImage(source, pathStem);
        copyWritten.resolve();
        await deletionFinished.promise;
        return image;
      });
    const newId = addProject(context);
    await copyWritten.promise;

    await deleteProject(context, id);
    deletionFinished.resolve();

    const { sourcePath } = getProject(context, await newId);
    expect(getStoredPaths(context)).toContain(sourcePath);
  });
});

describe('deleteAllProjects', () => {
  it('leaves no image in app storage', async () => {
    await deleteAllProjects(context);

    expect(getStoredPaths(context)).toEqual([]);
    expect(context.services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('leaves no image of an import in progress', async () => {
    await Promise.all([addProject(context), deleteAllProjects(context)]);

    expect(context.projects.getState()).toEqual({});
    expect(getStoredPaths(context)).toEqual([]);
  });

  it('removes a damaged record and its files', async () => {
    const { entries } = context.services.storage;
    entries.set(`projects/${id}`, '{');
    context = await restartContext(context);

    await deleteAllProjects(context);

    expect(entries.has(`projects/${id}`)).toBe(false);
    expect(context.projects.getUnreadableIds()).toEqual([]);
    expect(getStoredPaths(context)).toEqual([]);
  });

  it('keeps the files of only the remaining projects when the second removeItem rejects', async () => {
    const { storage } = context.services;
    const { removeItem } = storage;
    jest
      .spyOn(storage, 'removeItem')
      .mockImplementationOnce(removeItem)
      .mockRejectedValue(new Error('removeItem failed'));

    await expect(deleteAllProjects(context)).rejects.toThrow(
      'removeItem failed',
    );
    expect(getStoredPaths(context)).toEqual([
      getProject(context, otherId).sourcePath,
    ]);
  });
});
