import type { LatLon } from '../../../contracts/common';
import { calculateDistanceM } from '../../geo/sphere';
import { foldAccents } from '../../i18n/foldText';

export interface WithDistance<Place> {
  place: Place;
  /** Null while the user's position is unknown. */
  distanceM: number | null;
}

/** Sorts nearest first, or by name when `origin` is null. */
export function sortByDistance<Place extends LatLon & { name: string }>(
  places: readonly Place[],
  origin: LatLon | null,
): WithDistance<Place>[] {
  return places
    .map((place) => ({
      place,
      distanceM: origin && calculateDistanceM(origin, place),
      sortName: foldAccents(place.name),
    }))
    .sort((a, b) => (a.distanceM ?? 0) - (b.distanceM ?? 0) || (a.sortName < b.sortName ? -1 : 1))
    .map(({ place, distanceM }) => ({ place, distanceM }));
}
