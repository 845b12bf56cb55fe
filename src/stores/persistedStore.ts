import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  createRecordStorage,
  type RecordStorage,
  type RecordStorageOptions,
} from './recordStorage';

/** What screens and actions see of every store, besides its named operations. */
export interface ReadableStore<State> extends Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Rejects when storage cannot be read. No operation writes before it has resolved. */
  load(): Promise<void>;
}

interface PersistedStore<State> {
  store: ReadableStore<State>;
  recordStorage: RecordStorage<State>;
  /**
   * Stores an update and only then applies it, so the state never differs from storage. Actions
   * rely on that when they delete the files that the state no longer refers to.
   */
  commitUpdate(update: (state: State) => State): Promise<void>;
}

export const createPersistedStore = <State extends object>(
  options: RecordStorageOptions<State>,
): PersistedStore<State> => {
  const { name, defaults } = options;
  const recordStorage = createRecordStorage(options);
  const api = createStore<State>()(
    persist(() => defaults, {
      name,
      storage: recordStorage,
      skipHydration: true,
    }),
  );
  let previousCommit: Promise<unknown> = Promise.resolve();

  const applyUpdate = async (
    update: (state: State) => State,
  ): Promise<void> => {
    const nextState = update(api.getState());
    if (nextState === api.getState()) return;
    try {
      await recordStorage.setItem(name, { state: nextState });
    } finally {
      // After a failure, these are the previous records with the changes that were written.
      await api.setState(recordStorage.getStoredRecords(), true);
    }
  };

  return {
    recordStorage,
    store: {
      getState: api.getState,
      getInitialState: api.getInitialState,
      subscribe: api.subscribe,
      load: async () => {
        await api.persist.rehydrate();
        if (!api.persist.hasHydrated())
          throw new Error(`Store "${name}" failed to load`);
      },
    },
    commitUpdate: (update) => {
      // Commits run one at a time, so each update sees the result of the previous one.
      const commit = previousCommit.then(() => applyUpdate(update));
      previousCommit = Promise.allSettled([commit]);
      return commit;
    },
  };
};
