import { createFakeStorage, type FakeStorage } from '@dev/storage.fake';
import { createProjectRecord } from '@dev/testing/createProjectRecord';

import { createErrorLogService } from '@/services/errorLog.service';

import { createProjectStore, type ProjectStore } from './projects.store';
import { createTravelerStore } from './travelers.store';

const project = createProjectRecord();

let storage: FakeStorage;
let store: ProjectStore;

const createStore = (): ProjectStore => {
  const services = { storage, errorLog: createErrorLogService() };
  return createProjectStore(services, createTravelerStore(services));
};

beforeEach(async () => {
  storage = createFakeStorage();
  store = createStore();
  await store.load();
  await store.saveProject(project);
});

const setTravelerId = (travelerId: string): Promise<void> =>
  store.updateProject(project.id, (current) => ({ ...current, travelerId }));

describe('createProjectStore', () => {
  it('rejects saveProject before load', async () => {
    const expectedEntries = new Map(storage.entries);
    const unloadedStore = createStore();

    await expect(
      unloadedStore.saveProject({ ...project, revision: 9 }),
    ).rejects.toThrow('before it loaded');
    expect(storage.entries).toEqual(expectedEntries);
    expect(unloadedStore.getState()).toEqual({});
  });

  it('writes only the record that changed, once', async () => {
    await store.saveProject(createProjectRecord({ id: 'other' }));
    const setItem = jest.spyOn(storage, 'setItem');

    await setTravelerId('traveler-2');

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `projects/${project.id}`,
    ]);
  });

  it('keeps the identity of the other records', async () => {
    await store.saveProject(createProjectRecord({ id: 'other' }));

    expect(store.getState()[project.id]).toBe(project);
  });

  it('keeps the project in every state when removeItem rejects', async () => {
    const projectCounts: number[] = [];
    store.subscribe((projects) =>
      projectCounts.push(Object.keys(projects).length),
    );
    jest
      .spyOn(storage, 'removeItem')
      .mockRejectedValue(new Error('removeItem failed'));

    await expect(store.removeProject(project.id)).rejects.toThrow();
    expect(projectCounts).not.toContain(0);
  });

  it('applies an update that is queued after a rejected one', async () => {
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('setItem failed'));

    await Promise.allSettled([
      setTravelerId('traveler-2'),
      store.saveProject(createProjectRecord({ id: 'other' })),
    ]);

    expect(Object.values(store.getState())).toMatchObject([
      { travelerId: project.travelerId },
      { id: 'other' },
    ]);
  });
});
