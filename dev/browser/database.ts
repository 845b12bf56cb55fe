import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { CameraFacing } from '@/types/services';

import type { PurchaseState } from '../billing.fake';
import type { NamedFile } from '../fileSystem.fake';

interface Table<Key, Value> {
  readEntries(): Promise<[Key, Value][]>;
  setItem(key: Key, value: Value): Promise<void>;
  removeItem(key: Key): Promise<void>;
  clearItems(): Promise<void>;
}

const createTable = <Key extends IDBValidKey, Value>(
  name: string,
): Table<Key, Value> => {
  const store = createStore(`bingkai-${name}`, name);
  return {
    readEntries: () => entries<Key, Value>(store),
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    clearItems: () => clear(store),
  };
};

/** The state of the fakes that persists across page loads, in IndexedDB. */
export const database = {
  storage: createTable<string, string>('storage'),
  files: createTable<string, Uint8Array>('files'),
  /** Keyed by index, oldest first. */
  photos: createTable<number, NamedFile & { isSavedByApp: boolean }>('photos'),
  cameraPictures: createTable<CameraFacing, Uint8Array>('cameraPictures'),
  /** Keyed by product id. */
  purchases: createTable<string, PurchaseState>('purchases'),
};

/** Deletes the app's own data. The photo library and the store account are kept, as on a phone. */
export const clearAppData = async (): Promise<void> => {
  await database.storage.clearItems();
  await database.files.clearItems();
  for (const [productId, state] of await database.purchases.readEntries()) {
    if (state === 'synced') {
      await database.purchases.setItem(productId, 'restorable');
    }
  }
};

export const clearAllData = async (): Promise<void> => {
  await Promise.all(Object.values(database).map((table) => table.clearItems()));
};
