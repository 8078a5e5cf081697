import type { RxCollection, RxDocument, RxJsonSchema } from 'rxdb/plugins/core';

import type { Database } from '../../storage/openDatabase';
import { POINT_CATEGORIES, type UserPoint } from './userPoint';

/** RxDB purges tombstones older than this. A negative age also covers a clock that was set back. */
const TOMBSTONE_MIN_AGE_MS = -365 * 86_400_000;

/** Any change needs a higher `version` and a migration strategy. */
const POINT_SCHEMA: RxJsonSchema<UserPoint> = {
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 36 },
    name: { type: 'string' },
    note: { type: 'string' },
    category: { type: 'string', enum: POINT_CATEGORIES },
    lat: { type: 'number' },
    lon: { type: 'number' },
    createdAt: { type: 'string' },
    updatedAt: { type: 'string' },
  },
  required: ['id', 'name', 'note', 'category', 'lat', 'lon', 'createdAt', 'updatedAt'],
};

/** Each write is one transaction, and rejects when it fails. */
export interface PointCollection {
  initialPoints: UserPoint[];
  insertPoints(points: UserPoint[]): Promise<void>;
  replacePoint(point: UserPoint): Promise<void>;
  removePoints(ids: readonly string[]): Promise<void>;
  /** Erases the text and position that RxDB keeps of removed points. */
  purgeTombstones(): Promise<void>;
}

function assertNoConflicts(conflicts: readonly unknown[]): void {
  if (conflicts.length > 0) {
    throw new Error(`The write had ${conflicts.length} conflicts, expected 0`);
  }
}

export async function openPointCollection(database: Database): Promise<PointCollection> {
  const collections = await database.addCollections({ points: { schema: POINT_SCHEMA } });
  const collection = collections.points as RxCollection<UserPoint>;
  // Every lookup by id would parse the whole table, so the documents are kept here.
  const documentsById = new Map<string, RxDocument<UserPoint>>();

  function cacheDocuments(documents: readonly RxDocument<UserPoint>[]): void {
    documents.forEach((document) => documentsById.set(document.primary, document));
  }

  function getDocument(id: string): RxDocument<UserPoint> {
    const document = documentsById.get(id);
    if (document === undefined) {
      throw new Error(`No point has the id ${id}`);
    }
    return document;
  }

  const initialDocuments = await collection.find().exec();
  cacheDocuments(initialDocuments);

  return {
    initialPoints: initialDocuments.map((document) => document.toJSON()),
    async insertPoints(points) {
      const { success, error } = await collection.bulkInsert(points);
      assertNoConflicts(error);
      cacheDocuments(success);
    },
    async replacePoint(point) {
      cacheDocuments([await getDocument(point.id).patch(point)]);
    },
    async removePoints(ids) {
      const { error } = await collection.bulkRemove(ids.map(getDocument));
      assertNoConflicts(error);
      ids.forEach((id) => documentsById.delete(id));
    },
    async purgeTombstones() {
      await collection.storageInstance.cleanup(TOMBSTONE_MIN_AGE_MS);
    },
  };
}
