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

interface RecordDocument {
  id: string;
  value: unknown;
}

const DOCUMENT_ID = 'current';

const RECORD_SCHEMA: RxJsonSchema<RecordDocument> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: { id: { type: 'string', maxLength: 16 }, value: {} },
  required: ['id', 'value'],
};

/**
 * Opens the record `name`, whose value must match `valueSchema`. Each record has a collection of
 * its own, because the SQLite storage parses a whole table on every write.
 */
export async function openRecord<Value>(
  database: Database,
  name: string,
  valueSchema: z.ZodType<Value>,
): Promise<StoredRecord<Value>> {
  const collections = await database.addCollections({ [name]: { schema: RECORD_SCHEMA } });
  const collection = collections[name] as RxCollection<RecordDocument>;

  return {
    async read() {
      try {
        const document = await collection.findOne(DOCUMENT_ID).exec();
        return document === null
          ? { status: 'missing' }
          : { status: 'found', value: valueSchema.parse(document.toJSON().value) };
      } catch {
        return { status: 'unreadable' };
      }
    },

    async write(value) {
      await collection.incrementalUpsert({ id: DOCUMENT_ID, value });
    },
  };
}
