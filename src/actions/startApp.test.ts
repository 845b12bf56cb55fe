import {
  addProject,
  changeAdjust,
  createTestContext,
  getStoredPaths,
  restartContext,
  type TestContext,
} from '@dev/testing/actionHarness';

import { yieldToEventLoop } from '@/helpers/scheduling';

import { createActionContext, getProject } from './context';
import { deleteExpiredTemporaryFiles, startApp } from './startApp';

const ORPHAN_PATH = 'projects/orphan-source-0.jpg';

let context: TestContext;
let id: string;

beforeEach(async () => {
  context = await createTestContext();
  id = await addProject(context);
});

describe('startApp', () => {
  it('deletes a file that no record refers to', async () => {
    context.services.fileSystem.files.set(ORPHAN_PATH, new Uint8Array(1));

    await restartContext(context);

    expect(getStoredPaths(context)).toEqual([
      getProject(context, id).sourcePath,
    ]);
  });

  it('writes nothing after a clean shutdown', async () => {
    const setItem = jest.spyOn(context.services.storage, 'setItem');

    await restartContext(context);

    expect(setItem).not.toHaveBeenCalled();
  });

  it('loads the projects when listFiles rejects', async () => {
    jest
      .spyOn(context.services.fileSystem, 'listFiles')
      .mockRejectedValue(new Error('listFiles failed'));

    expect((await restartContext(context)).projects.getState()).toHaveProperty([
      id,
    ]);
  });

  it('keeps a project whose image is missing', async () => {
    context.services.fileSystem.files.clear();

    expect((await restartContext(context)).projects.getState()).toHaveProperty([
      id,
    ]);
  });
});

describe.each([
  ['invalid JSON', (text: string) => text.slice(0, -10)],
  ['null', () => 'null'],
  ['an invalid field', (text: string) => text.replace('"visa"', '"ticket"')],
  [
    'an unknown format version',
    (text: string) => text.replace('"version":2', '"version":3'),
  ],
  [
    'the id of another project',
    (text: string) => text.replace('"id":"', '"id":"other-'),
  ],
])('a record with %s', (_description, corruptRecord) => {
  let corruptText: string;
  let sourcePath: string;
  let otherId: string;

  beforeEach(async () => {
    const { entries } = context.services.storage;
    ({ sourcePath } = getProject(context, id));
    otherId = await addProject(context);
    corruptText = corruptRecord(entries.get(`projects/${id}`)!);
    entries.set(`projects/${id}`, corruptText);
    context = await restartContext(context);
  });

  it('is listed by getUnreadableIds while the other projects load', () => {
    expect(context.projects.getUnreadableIds()).toEqual([id]);
    expect(Object.keys(context.projects.getState())).toEqual([otherId]);
  });

  it('remains in storage with its files while other projects change', async () => {
    await changeAdjust(context, otherId);

    expect(context.services.storage.entries.get(`projects/${id}`)).toBe(
      corruptText,
    );
    expect(getStoredPaths(context)).toContain(sourcePath);
  });
});

describe.each(['projects/', 'travelers/', 'settings/', 'entitlement/'])(
  'a failed read of %s',
  (failingPrefix) => {
    const injectReadFailure = (): jest.SpyInstance => {
      const { storage } = context.services;
      const { readEntries } = storage;
      return jest
        .spyOn(storage, 'readEntries')
        .mockImplementation(async (prefix) => {
          if (prefix === failingPrefix)
            throw new Error(`readEntries failed for ${prefix}`);
          return readEntries(prefix);
        });
    };

    it('rejects, and neither writes nor deletes', async () => {
      const { storage, fileSystem } = context.services;
      fileSystem.files.set(ORPHAN_PATH, new Uint8Array(1));
      const expectedEntries = new Map(storage.entries);
      const expectedPaths = getStoredPaths(context);
      injectReadFailure();

      await expect(restartContext(context)).rejects.toThrow(
        'readEntries failed',
      );
      await yieldToEventLoop();

      expect(storage.entries).toEqual(expectedEntries);
      expect(getStoredPaths(context)).toEqual(expectedPaths);
    });

    it('can be retried', async () => {
      const restartedContext = createActionContext(context.services);
      const spy = injectReadFailure();
      await expect(startApp(restartedContext)).rejects.toThrow();
      spy.mockRestore();

      await startApp(restartedContext);

      expect(restartedContext.projects.getState()).toEqual(
        context.projects.getState(),
      );
    });
  },
);

describe('deleteExpiredTemporaryFiles', () => {
  it('logs a failure', async () => {
    jest
      .spyOn(context.services.fileSystem, 'deleteExpiredTemporaryFiles')
      .mockRejectedValue(new Error('delete failed'));

    deleteExpiredTemporaryFiles(context);
    await yieldToEventLoop();

    expect(context.services.errorLog.getEntries()).toMatchObject([
      { operation: 'deleteExpiredTemporaryFiles' },
    ]);
  });
});
