/** `@react-native-async-storage/async-storage` 2.2.0 */
import { disk, IS_IOS } from './disk';
import { createState } from './state';

export const database = createState(() => ({
  entries: new Map<string, string>(),
  error: null as Error | null,
}));

const assertAvailable = (): void => {
  if (database.error) throw database.error;
};

/** The iOS message does not name the cause. */
const assertWritable = (): void => {
  assertAvailable();
  if (disk.writableBytes > 0) return;
  throw new Error(
    IS_IOS
      ? 'Failed to write manifest file.'
      : 'database or disk is full (code 13 SQLITE_FULL)',
  );
};

export default {
  getAllKeys: async () => {
    assertAvailable();
    return [...database.entries.keys()];
  },
  multiGet: async (keys: string[]) =>
    keys.map((key) => [key, database.entries.get(key) ?? null]),
  setItem: async (key: string, value: string) => {
    assertWritable();
    database.entries.set(key, value);
  },
  removeItem: async (key: string) => {
    assertWritable();
    database.entries.delete(key);
  },
};
