import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';
import type { Database } from '../../storage/openDatabase';
import { openPointCollection } from './pointCollection';
import { POINT_LIMITS, type PointDraft, type UserPoint } from './userPoint';

export type WriteResult = 'saved' | 'limit_reached' | 'storage_failed';

/** `points` is sorted newest first. A write that does not return `saved` changes nothing. */
export interface PointStore extends ReadableStore<{ points: readonly UserPoint[] }> {
  createPoint(draft: PointDraft): Promise<WriteResult>;
  /** Adds points that already have their id and timestamps, all or none. */
  addPoints(points: UserPoint[]): Promise<WriteResult>;
  updatePoint(point: UserPoint, draft: PointDraft): Promise<WriteResult>;
  deletePoints(ids: readonly string[]): Promise<WriteResult>;
}

function compareNewestFirst(first: UserPoint, second: UserPoint): number {
  if (first.createdAt === second.createdAt) {
    return first.name < second.name ? -1 : Number(first.name > second.name);
  }
  return first.createdAt < second.createdAt ? 1 : -1;
}

export async function openPointStore({
  database,
  services: { clock, crashReporter },
}: {
  database: Database;
  services: Pick<Services, 'clock' | 'crashReporter'>;
}): Promise<PointStore> {
  const collection = await openPointCollection(database);
  const store = createStore<{ points: readonly UserPoint[] }>(() => ({
    points: collection.initialPoints.sort(compareNewestFirst),
  }));
  const getTimestamp = () => new Date(clock.getWallTimeMs()).toISOString();
  const reportWriteFailure = () => crashReporter.reportError('database_write_failed');

  /** Applies `updatePoints` to the list once `write` has succeeded. */
  async function commitWrite(
    write: Promise<void>,
    updatePoints: (points: readonly UserPoint[]) => readonly UserPoint[],
  ): Promise<WriteResult> {
    try {
      await write;
    } catch {
      reportWriteFailure();
      return 'storage_failed';
    }
    store.setState(({ points }) => ({ points: updatePoints(points) }));
    return 'saved';
  }

  async function addPoints(newPoints: UserPoint[]): Promise<WriteResult> {
    if (store.getState().points.length + newPoints.length > POINT_LIMITS.pointCount) {
      return 'limit_reached';
    }
    return commitWrite(collection.insertPoints(newPoints), (points) =>
      [...newPoints, ...points].sort(compareNewestFirst),
    );
  }

  function createPoint(draft: PointDraft): Promise<WriteResult> {
    const createdAt = getTimestamp();
    return addPoints([{ ...draft, id: createUuid(), createdAt, updatedAt: createdAt }]);
  }

  function updatePoint(point: UserPoint, draft: PointDraft): Promise<WriteResult> {
    const updatedPoint = { ...point, ...draft, updatedAt: getTimestamp() };
    return commitWrite(collection.replacePoint(updatedPoint), (points) =>
      points.map((candidate) => (candidate.id === point.id ? updatedPoint : candidate)),
    );
  }

  async function deletePoints(ids: readonly string[]): Promise<WriteResult> {
    const deletedIds = new Set(ids);
    const result = await commitWrite(collection.removePoints(ids), (points) =>
      points.filter(({ id }) => !deletedIds.has(id)),
    );
    await collection.purgeTombstones().catch(reportWriteFailure);
    return result;
  }

  // The previous process may have ended between a removal and its purge.
  await collection.purgeTombstones().catch(reportWriteFailure);

  return { ...store, createPoint, addPoints, updatePoint, deletePoints };
}
