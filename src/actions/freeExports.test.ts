import {
  addProject,
  changeAdjust,
  createTestContext,
  EXPORT_TARGETS,
  getDeliveredCount,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { getProject } from './context';
import { deleteAllProjects, deleteProject } from './deleteProject';
import { exportProject } from './exportProject';
import { getFreeExportsLeft } from './freeExports';
import { purchaseUnlock } from './purchaseUnlock';

let context: TestContext;
let id: string;

beforeEach(async () => {
  context = await createTestContext();
  id = await addProject(context);
});

const getStoredCount = async (): Promise<number> =>
  (await restartContext(context)).settings.getState().freeExportsUsed;

describe.each(EXPORT_TARGETS)('an export to %s', (target) => {
  it('uses one free export', async () => {
    await exportProject(context, id, target);

    expect(getFreeExportsLeft(context.settings.getState())).toBe(1);
  });

  it('counts a project once, also after an edit', async () => {
    await exportProject(context, id, target);
    await changeAdjust(context, id);

    await exportProject(context, id, target);

    expect(getDeliveredCount(context)).toBe(2);
    expect(await getStoredCount()).toBe(1);
  });

  it('does not count a failed delivery', async () => {
    const error = new Error('deliverFiles failed');
    jest
      .spyOn(context.services.photoLibrary, 'savePhoto')
      .mockRejectedValue(error);
    jest.spyOn(context.services.sharing, 'shareFile').mockRejectedValue(error);

    await expect(exportProject(context, id, target)).rejects.toBe(error);
    expect(getProject(context, id).firstExportedAt).toBeNull();
    expect(await getStoredCount()).toBe(0);
  });

  it('can be repeated after a failure', async () => {
    context.services.fileSystem.isDiskFull = true;
    await expect(exportProject(context, id, target)).rejects.toThrow();
    context.services.fileSystem.isDiskFull = false;

    await exportProject(context, id, target);

    expect(getDeliveredCount(context)).toBe(1);
  });

  it('returns locked and writes no file after two free exports', async () => {
    await context.settings.raiseFreeExportsUsed(2);

    expect(await exportProject(context, id, target)).toEqual({
      outcome: 'locked',
    });
    expect(getDeliveredCount(context)).toBe(0);
    expect(context.services.fileSystem.temporaryFiles.size).toBe(0);
  });

  it('is allowed at the limit for a counted project', async () => {
    await exportProject(context, id, 'library');
    await context.settings.raiseFreeExportsUsed(2);

    expect(await exportProject(context, id, target)).toMatchObject({
      isRecorded: true,
    });
  });

  it('is neither limited nor counted after the unlock', async () => {
    await context.settings.raiseFreeExportsUsed(2);
    await purchaseUnlock(context);

    expect(await exportProject(context, id, target)).toMatchObject({
      isRecorded: true,
    });
    expect(await getStoredCount()).toBe(2);
  });
});

describe('freeExportsUsed', () => {
  const saveProject = (projectId: string) =>
    exportProject(context, projectId, 'library');

  it('limits the exports to two projects', async () => {
    const ids = [id, await addProject(context), await addProject(context)];
    const outcomes = [];

    for (const projectId of ids)
      outcomes.push((await saveProject(projectId)).outcome);

    expect(outcomes).toEqual(['saved', 'saved', 'locked']);
  });

  it('increments once for concurrent exports of a project to every target', async () => {
    await Promise.all(
      EXPORT_TARGETS.map((target) => exportProject(context, id, target)),
    );

    expect(await getStoredCount()).toBe(1);
  });

  it('increments twice for concurrent exports of two projects', async () => {
    await Promise.all([id, await addProject(context)].map(saveProject));

    expect(await getStoredCount()).toBe(2);
  });

  it('limits two concurrent exports to the one that remains', async () => {
    await context.settings.raiseFreeExportsUsed(1);

    const results = await Promise.all(
      [id, await addProject(context)].map(saveProject),
    );

    expect(results).toMatchObject([
      { outcome: 'saved' },
      { outcome: 'locked' },
    ]);
  });

  it('increments when a save falls back to the share sheet', async () => {
    context.services.photoLibrary.canAddPhotos = false;

    await saveProject(id);

    expect(await getStoredCount()).toBe(1);
  });

  describe.each([
    ['stored', false],
    ['not stored after the export', true],
  ])('when %s', (_description, isCountWriteFailing) => {
    beforeEach(async () => {
      await context.settings.raiseFreeExportsUsed(1);
      const { storage } = context.services;
      const { setItem } = storage;
      const spy = jest
        .spyOn(storage, 'setItem')
        .mockImplementation(async (key, value) => {
          if (isCountWriteFailing && key === 'settings/freeExportsUsed')
            throw new Error(`setItem failed for ${key}`);
          await setItem(key, value);
        });
      await saveProject(id);
      spy.mockRestore();
    });

    it('limits the export of the next project', async () => {
      expect(await saveProject(await addProject(context))).toEqual({
        outcome: 'locked',
      });
    });

    it('is 2 after a restart', async () => {
      expect(await getStoredCount()).toBe(2);
    });

    it('persists after the deletion of the project', async () => {
      await deleteProject(context, id);

      expect(await getStoredCount()).toBe(2);
    });

    it('persists after the deletion of all projects', async () => {
      await deleteAllProjects(context);

      expect(await getStoredCount()).toBe(2);
    });
  });
});
