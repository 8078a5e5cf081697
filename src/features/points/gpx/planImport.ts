import type { Bounds } from '../../../../contracts/common';
import { isInBounds } from '../../../geo/bounds';
import { POINT_LIMITS, type UserPoint } from '../userPoint';
import { convertWaypoint, type ImportDefaults } from './convertWaypoint';
import { GpxError } from './GpxError';
import { readWaypoints } from './readWaypoints';

export interface ImportPlan {
  newPoints: UserPoint[];
  alreadyPresentCount: number;
  outsideAreaCount: number;
  /** The new points whose name or note was cut to its limit. */
  shortenedCount: number;
}

interface ImportContext {
  existingPoints: readonly UserPoint[];
  lakeArea: Bounds;
  defaults: ImportDefaults;
}

/** Equal for points with the same text at the same position, to about a metre. */
function getContentKey({ name, note, lat, lon }: UserPoint): string {
  return `${lat.toFixed(5)},${lon.toFixed(5)},${name}\n${note}`;
}

/** Reads a GPX file without storing anything. Rejects with a `GpxError` for a refused file. */
export async function planImport(
  bytes: Uint8Array,
  { existingPoints, lakeArea, defaults }: ImportContext,
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    newPoints: [],
    alreadyPresentCount: 0,
    outsideAreaCount: 0,
    shortenedCount: 0,
  };
  const knownIds = new Set(existingPoints.map(({ id }) => id));
  const knownContentKeys = new Set(existingPoints.map(getContentKey));

  await readWaypoints(bytes, (waypoint) => {
    if (!isInBounds(waypoint, lakeArea)) {
      plan.outsideAreaCount += 1;
      return;
    }
    const { point, hasOwnId, isShortened } = convertWaypoint(waypoint, defaults);
    const contentKey = getContentKey(point);
    if (hasOwnId ? knownIds.has(point.id) : knownContentKeys.has(contentKey)) {
      plan.alreadyPresentCount += 1;
      return;
    }
    if (knownIds.size >= POINT_LIMITS.pointCount) {
      throw new GpxError('limit_reached', waypoint.lineNumber);
    }
    knownIds.add(point.id);
    knownContentKeys.add(contentKey);
    plan.newPoints.push(point);
    plan.shortenedCount += Number(isShortened);
  });
  return plan;
}
