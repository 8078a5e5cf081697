import type { LatLon } from '../../../contracts/common';
import type { Zone } from '../../../contracts/zone';
import { calculateDestination } from '../../geo/sphere';
import type { LakeIndex } from './lakeIndex';

/** Fixes arrive once a second, so the first one to see a zone is 15 to 16 s from it. */
const LOOKAHEAD_S = 16;

export interface Course {
  position: LatLon;
  headingDeg: number;
  speedMps: number;
}

export interface ZoneEntry {
  zone: Zone;
  distanceM: number;
}

/**
 * Returns where a straight course first meets the boundary of each zone that passes `isRelevant`,
 * nearest first. The course ends where it runs ashore.
 */
export function predictZoneEntries(
  index: LakeIndex,
  { position, headingDeg, speedMps }: Course,
  isRelevant: (zone: Zone) => boolean,
): ZoneEntry[] {
  const lengthM = speedMps * LOOKAHEAD_S;
  const end = calculateDestination(position, headingDeg, lengthM);
  const crossings = index.zones.findCrossings(position, end).filter(({ item }) => isRelevant(item));
  if (crossings.length === 0) {
    return [];
  }
  const shoreFraction = index.water.findCrossings(position, end)[0]?.fraction ?? Infinity;
  return crossings
    .filter(({ fraction }) => fraction < shoreFraction)
    .filter((crossing) => crossing === crossings.find(({ item }) => item === crossing.item))
    .map(({ item, fraction }) => ({ zone: item, distanceM: fraction * lengthM }));
}
