import {
  addProject,
  createTestContext,
  getDeliveredCount,
  type TestContext,
} from '@dev/testing/actionHarness';
import { unzipSync } from 'fflate';

import { getProject } from './context';
import { exportArchive } from './exportArchive';
import { exportProject } from './exportProject';
import { renderProject } from './renderProject';
import { renameTraveler } from './travelers';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

const addNamedProject = async (name: string): Promise<string> => {
  const id = await addProject(context);
  await renameTraveler(context, getProject(context, id).travelerId, name);
  return id;
};

const readArchive = () =>
  unzipSync(context.services.sharing.sharedFiles[0].bytes);

describe('exportArchive', () => {
  it('shares the photo, the passport JPG and the passport PDF in one ZIP', async () => {
    const visaId = await addNamedProject('Alex');
    const passportId = await addProject(
      context,
      'passport',
      getProject(context, visaId).travelerId,
    );

    await exportArchive(context, [visaId, passportId]);

    expect(Object.keys(readArchive())).toEqual([
      '1-alex-visa-photo.jpg',
      '1-alex-passport-page.jpg',
      '1-alex-passport-page.pdf',
    ]);
  });

  it('stores the bytes of the rendered output', async () => {
    const id = await addProject(context);
    const { path } = await renderProject(context, id);

    await exportArchive(context, [id]);

    expect(readArchive()).toEqual({
      '1-traveler-visa-photo.jpg':
        await context.services.fileSystem.readFile(path),
    });
  });

  it.each([
    ['equal names', 'Alex', 'alex'],
    [
      'names that differ after 40 characters',
      `${'a'.repeat(40)}b`,
      `${'a'.repeat(40)}c`,
    ],
  ])(
    'writes separate entries for %s',
    async (_description, firstName, secondName) => {
      await exportArchive(context, [
        await addNamedProject(firstName),
        await addNamedProject(secondName),
      ]);

      expect(Object.keys(readArchive())).toHaveLength(2);
    },
  );

  it('keeps a name in any script, without path separators', async () => {
    await exportArchive(context, [await addNamedProject('../李 Иван')]);

    expect(Object.keys(readArchive())).toEqual(['1-李-иван-visa-photo.jpg']);
  });

  it('sets status to shared unless it is saved', async () => {
    const ids = [await addProject(context), await addProject(context)];
    await exportProject(context, ids[0], 'library');

    await exportArchive(context, ids);

    expect(ids.map((id) => getProject(context, id).status)).toEqual([
      'saved',
      'shared',
    ]);
  });

  it('uses one free export per project', async () => {
    await exportArchive(context, [
      await addProject(context),
      await addProject(context),
    ]);

    expect(context.settings.getState().freeExportsUsed).toBe(2);
  });

  it('returns locked and writes no file when too few free exports remain', async () => {
    await context.settings.raiseFreeExportsUsed(1);
    const ids = [await addProject(context), await addProject(context)];

    expect(await exportArchive(context, ids)).toEqual({ outcome: 'locked' });
    expect(getDeliveredCount(context)).toBe(0);
    expect(context.services.fileSystem.temporaryFiles.size).toBe(0);
  });
});
