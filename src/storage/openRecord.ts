import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';
import type { z } from 'zod';

import type { Database } from './openDatabase';

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

/** One durable value, such as the settings. */
export interface StoredRecord<Value> {
  read(): Promise<ReadResult<Value>>;
  /** Atomic. Concurrent calls apply in call order. Rejects when the database fails. */
  write(value: Value): Promise<void>;
}

/** Converts a stored value from one format version to the next. */
type Migration = (value: unknown) => unknown;

interface RecordDocument {
  id: string;
  formatVersion: number;
  value: unknown;
}

const DOCUMENT_ID = 'current';

/** The envelope of every record. It stays at version 0: `formatVersion` versions the value. */
const RECORD_SCHEMA: RxJsonSchema<RecordDocument> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 16 },
    formatVersion: { type: 'integer' },
    value: {},
  },
  required: ['id', 'formatVersion', 'value'],
};

/**
 * Opens the record `name`, whose value must match `valueSchema`. Each record has a collection of
 * its own, because the SQLite storage parses a whole table on every write.
 *
 * `migrations[n]` converts format version n to n + 1, so their count is the current version.
 */
export async function openRecord<Value>(
  database: Database,
  name: string,
  valueSchema: z.ZodType<Value>,
  migrations: readonly Migration[] = [],
): Promise<StoredRecord<Value>> {
  const collections = await database.addCollections({ [name]: { schema: RECORD_SCHEMA } });
  const collection = collections[name] as RxCollection<RecordDocument>;

  function parseDocument({ formatVersion, value }: RecordDocument): Value {
    if (formatVersion > migrations.length) {
      throw new RangeError(
        `formatVersion is ${formatVersion}, expected at most ${migrations.length}`,
      );
    }
    return valueSchema.parse(
      migrations.slice(formatVersion).reduce((oldValue, migrate) => migrate(oldValue), value),
    );
  }

  return {
    async read() {
      try {
        const document = await collection.findOne(DOCUMENT_ID).exec();
        return document === null
          ? { status: 'missing' }
          : { status: 'found', value: parseDocument(document.toMutableJSON()) };
      } catch {
        return { status: 'unreadable' };
      }
    },

    async write(value) {
      await collection.incrementalUpsert({
        id: DOCUMENT_ID,
        formatVersion: migrations.length,
        value,
      });
    },
  };
}
