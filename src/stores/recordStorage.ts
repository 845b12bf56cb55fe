import * as z from 'zod/mini';

import type { Services } from '@/types/services';

export type StoreServices = Pick<Services, 'storage' | 'errorLog'>;

export interface RecordFormat {
  /** Each record is stored under the key `<name>/<id>`. */
  name: string;
  /** Returns the validated record. Throws a zod error when `value` is invalid. */
  parseRecord: (id: string, value: unknown) => unknown;
  /** The first converts format 1 to 2. The format version is their count plus one. */
  migrations?: ((value: unknown) => Promise<unknown>)[];
}

interface StoredRecords {
  records: Map<string, unknown>;
  /** Ids of the records that are damaged or from a later release. They are not modified. */
  unreadableIds: string[];
}

interface RecordStorage {
  /** Rewrites each record of an older format. After an interruption, the next call resumes. */
  readRecords(): Promise<StoredRecords>;
  writeRecord(id: string, value: unknown): Promise<void>;
  removeRecord(id: string): Promise<void>;
}

const isFormatError = (error: unknown): boolean =>
  error instanceof SyntaxError || error instanceof z.core.$ZodError;

/** One storage key per record, so a damaged record affects no other and a write stays small. */
export const createRecordStorage = (
  { storage, errorLog }: StoreServices,
  { name, parseRecord, migrations = [] }: RecordFormat,
): RecordStorage => {
  const prefix = `${name}/`;
  const formatVersion = migrations.length + 1;
  const envelopeSchema = z.object({
    version: z.int().check(z.gte(1), z.lte(formatVersion)),
    value: z.unknown(),
  });

  const writeRecord = (id: string, value: unknown): Promise<void> =>
    storage.setItem(
      prefix + id,
      JSON.stringify({ version: formatVersion, value }),
    );

  const upgradeRecord = async (id: string, text: string): Promise<unknown> => {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    let { value } = envelope;
    for (const migrateRecord of migrations.slice(envelope.version - 1)) {
      value = await migrateRecord(value);
    }
    const record = parseRecord(id, value);
    if (envelope.version < formatVersion) await writeRecord(id, record);
    return record;
  };

  return {
    readRecords: async () => {
      const result: StoredRecords = { records: new Map(), unreadableIds: [] };
      for (const [key, text] of await storage.readEntries(prefix)) {
        const id = key.slice(prefix.length);
        try {
          result.records.set(id, await upgradeRecord(id, text));
        } catch (error) {
          if (!isFormatError(error)) throw error;
          errorLog.recordError(`${name}.parseRecord`, error);
          result.unreadableIds.push(id);
        }
      }
      return result;
    },
    writeRecord,
    removeRecord: (id) => storage.removeItem(prefix + id),
  };
};
