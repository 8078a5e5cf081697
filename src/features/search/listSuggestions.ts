import type { LatLon } from '../../../contracts/common';
import { calculateDistanceM } from '../../geo/sphere';
import type { SearchEntry, SearchTarget } from './searchEntries';

/** Returns null for an article, or without a `position`. */
export function calculateTargetDistanceM(
  target: SearchTarget,
  position: LatLon | null,
): number | null {
  return position === null || target.kind === 'article'
    ? null
    : calculateDistanceM(position, target);
}

/** Orders the entries for an empty query: nearest first, or as they are without a `position`. */
export function listSuggestions(
  entries: readonly SearchEntry[],
  position: LatLon | null,
): SearchEntry[] {
  return entries
    .map((entry) => ({
      entry,
      distanceM: calculateTargetDistanceM(entry.target, position) ?? Number.MAX_VALUE,
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ entry }) => entry);
}
