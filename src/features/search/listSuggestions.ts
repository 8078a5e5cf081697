import type { LatLon } from '../../../contracts/common';
import { calculateDistanceM } from '../../geo/sphere';
import { toPointPlace } from '../map/places';
import type { UserPoint } from '../points/userPoint';
import type { SearchEntry, SearchTarget } from './searchEntries';

/** Returns null for a target without coordinates, or without a `position`. */
export function calculateTargetDistanceM(
  target: SearchTarget,
  position: LatLon | null,
): number | null {
  return position === null || !('lat' in target) ? null : calculateDistanceM(position, target);
}

/** Returns the targets for an empty query: nearest first, or in their order without a `position`. */
export function listSuggestions(
  entries: readonly SearchEntry[],
  points: readonly UserPoint[],
  position: LatLon | null,
): SearchTarget[] {
  return [...entries.map(({ target }) => target), ...points.map(toPointPlace)]
    .map((target) => ({
      target,
      distanceM: calculateTargetDistanceM(target, position) ?? Number.MAX_VALUE,
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ target }) => target);
}
