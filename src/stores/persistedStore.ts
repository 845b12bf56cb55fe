import { createStore, type StoreApi } from 'zustand';

import { createTaskQueue } from '@/helpers/taskQueue';

import {
  createRecordStorage,
  type RecordFormat,
  type StoreServices,
} from './recordStorage';

/** The read-only interface that every store extends. */
export interface ReadableStore<State> extends Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Rejects when storage cannot be read or migrated. No operation writes before it has resolved. */
  load(): Promise<void>;
}

interface PersistedStore<State> {
  store: ReadableStore<State>;
  /**
   * Stores an update and only then applies it, so the state never differs from storage. Actions
   * rely on that when they delete the files that the state no longer refers to.
   */
  commitUpdate(getNextState: (state: State) => State): Promise<void>;
  getUnreadableIds(): string[];
  /** Removes every record, the unreadable ones included. */
  removeAllRecords(): Promise<void>;
}

/** Creates a zustand store whose top-level properties are stored as separate records. */
export const createPersistedStore = <State extends object>(
  services: StoreServices,
  { defaults, ...format }: RecordFormat & { defaults: State },
): PersistedStore<State> => {
  const recordStorage = createRecordStorage(services, format);
  const { setState, ...readMethods } = createStore<State>(() => defaults);
  const commitQueue = createTaskQueue();
  let isLoaded = false;
  let unreadableIds: string[] = [];

  const load = async (): Promise<void> => {
    const readResult = await recordStorage.readRecords();
    unreadableIds = readResult.unreadableIds;
    isLoaded = true;
    setState({ ...defaults, ...Object.fromEntries(readResult.records) }, true);
  };

  const writeChanges = async (nextState: State): Promise<void> => {
    const storedRecords = new Map(Object.entries(readMethods.getState()));
    try {
      for (const id of [...storedRecords.keys()]) {
        if (id in nextState) continue;
        await recordStorage.removeRecord(id);
        storedRecords.delete(id);
      }
      for (const [id, value] of Object.entries(nextState)) {
        if (storedRecords.get(id) === value) continue;
        await recordStorage.writeRecord(id, value);
        storedRecords.set(id, value);
      }
    } finally {
      // After a failure, these are the previous records with the changes that were written.
      setState(Object.fromEntries(storedRecords) as State, true);
    }
  };

  const commitUpdate = (getNextState: (state: State) => State): Promise<void> =>
    commitQueue.runTask(format.name, async () => {
      if (!isLoaded)
        throw new Error(`Store "${format.name}" was written before it loaded`);
      const nextState = getNextState(readMethods.getState());
      if (nextState !== readMethods.getState()) await writeChanges(nextState);
    });

  return {
    store: { ...readMethods, load },
    commitUpdate,
    getUnreadableIds: () => unreadableIds,
    removeAllRecords: async () => {
      await Promise.all(unreadableIds.map(recordStorage.removeRecord));
      unreadableIds = [];
      await commitUpdate(() => defaults);
    },
  };
};
