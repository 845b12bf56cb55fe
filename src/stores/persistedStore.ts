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
  /** Applies and stores an update. When the write fails, restores the state and rejects. */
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
    const previousState = api.getState();
    try {
      await api.setState(update(previousState), true);
    } catch (error) {
      await api.setState(previousState, true);
      throw error;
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
      // Commits run one at a time, so a rollback never discards a later update.
      const commit = previousCommit.then(() => applyUpdate(update));
      previousCommit = Promise.allSettled([commit]);
      return commit;
    },
  };
};
