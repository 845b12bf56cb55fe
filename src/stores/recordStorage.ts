import type { PersistStorage } from 'zustand/middleware';

import type { StorageService } from '@/types/services';

/** Raising it needs a migration of the older records and a test on their fixture. */
const FORMAT_VERSION = 1;

export interface RecordStorageOptions<Records> {
  storage: StorageService;
  /** Each record is stored under the key `<name>/<id>`. */
  name: string;
  defaults: Records;
  /** Returns the validated record, or throws. */
  parseRecord: (id: string, value: unknown) => unknown;
}

export interface RecordStorage<Records> extends PersistStorage<
  Records,
  Promise<void>
> {
  /** Throws before the first successful read. */
  getStoredRecords(): Records;
  /** Ids of the stored records that are damaged or in an unknown format. */
  getUnreadableIds(): string[];
  removeUnreadableRecords(): Promise<void>;
}

/**
 * Backs zustand's `persist` with one storage key per top-level property. A damaged record
 * therefore affects no other, and a write touches only the records that changed.
 */
export const createRecordStorage = <Records extends object>({
  storage,
  name,
  defaults,
  parseRecord,
}: RecordStorageOptions<Records>): RecordStorage<Records> => {
  const prefix = `${name}/`;
  let loadedRecords: Map<string, unknown> | null = null;
  let unreadableIds: string[] = [];

  const deserializeRecord = (id: string, text: string): unknown => {
    const { version, value } = JSON.parse(text);
    if (version !== FORMAT_VERSION) {
      throw new Error(
        `${prefix}${id} has version ${version}, expected ${FORMAT_VERSION}`,
      );
    }
    return parseRecord(id, value);
  };

  const getLoadedRecords = (): Map<string, unknown> => {
    if (!loadedRecords)
      throw new Error(`Store "${name}" was written before it loaded`);
    return loadedRecords;
  };

  const writeChangedRecords = async (records: object): Promise<void> => {
    const storedRecords = getLoadedRecords();
    for (const id of [...storedRecords.keys()]) {
      if (id in records) continue;
      await storage.removeItem(prefix + id);
      storedRecords.delete(id);
    }
    for (const [id, value] of Object.entries(records)) {
      if (storedRecords.get(id) === value) continue;
      await storage.setItem(
        prefix + id,
        JSON.stringify({ version: FORMAT_VERSION, value }),
      );
      storedRecords.set(id, value);
    }
  };

  return {
    getItem: async () => {
      const entries = await storage.readEntries(prefix);
      const records = new Map<string, unknown>(Object.entries(defaults));
      unreadableIds = [];
      for (const [key, text] of entries) {
        const id = key.slice(prefix.length);
        try {
          records.set(id, deserializeRecord(id, text));
        } catch {
          unreadableIds.push(id);
        }
      }
      loadedRecords = records;
      return { state: Object.fromEntries(records) as Records };
    },
    setItem: (_name, { state }) => writeChangedRecords(state),
    removeItem: () => writeChangedRecords({}),
    getStoredRecords: () => Object.fromEntries(getLoadedRecords()) as Records,
    getUnreadableIds: () => unreadableIds,
    removeUnreadableRecords: async () => {
      await Promise.all(
        unreadableIds.map((id) => storage.removeItem(prefix + id)),
      );
      unreadableIds = [];
    },
  };
};
