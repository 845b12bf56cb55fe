import { AppError } from '@/types/errors';
import type { StorageService } from '@/types/services';

interface FakeStorageOptions {
  initialEntries?: Iterable<[key: string, value: string]>;
  /** Receives every change, so that the entries persist across page loads. */
  persistence?: Pick<StorageService, 'setItem' | 'removeItem'>;
}

export interface FakeStorage extends StorageService {
  readonly entries: Map<string, string>;
  /** While true, `setItem` rejects with `storageFull`. */
  isDiskFull: boolean;
}

export const createFakeStorage = ({
  initialEntries = [],
  persistence,
}: FakeStorageOptions = {}): FakeStorage => {
  const entries = new Map(initialEntries);
  const storage: FakeStorage = {
    entries,
    isDiskFull: false,
    readEntries: async (prefix) =>
      [...entries].filter(([key]) => key.startsWith(prefix)),
    setItem: async (key, value) => {
      if (storage.isDiskFull) {
        throw new AppError('storageFull', `No space left for key ${key}`);
      }
      await persistence?.setItem(key, value);
      entries.set(key, value);
    },
    removeItem: async (key) => {
      await persistence?.removeItem(key);
      entries.delete(key);
    },
  };
  return storage;
};
