import type { LatLon } from '../../../contracts/common';
import type { Zone } from '../../../contracts/zone';
import { calculateDistanceM } from '../../geo/sphere';
import type { Activity } from '../settings/settings';
import { isClosedTo } from './craft';
import {
  getLakeIndex,
  type LakeGeometry,
  type LakeIndex,
  locatePosition,
  SHORE_TOLERANCE_M,
} from './lakeIndex';
import { isInSeason } from './season';

/** The position of a port or pier can lie this far ashore, or behind a breakwater. */
const LANDING_TOLERANCE_M = 120;

interface LineObstacles {
  crossesLand: boolean;
  /** The closed areas in season that the line touches, in the order in which it meets them. */
  closedAreas: Zone[];
}

/** Returns the length of line at the end `position` in which land is no obstacle. */
function getEndToleranceM(index: LakeIndex, position: LatLon): number {
  const { surface, shoreDistanceM } = locatePosition(index, position);
  const maxShoreDistanceM = surface === 'water' ? SHORE_TOLERANCE_M : LANDING_TOLERANCE_M;
  return shoreDistanceM <= maxShoreDistanceM ? shoreDistanceM + LANDING_TOLERANCE_M : 0;
}

function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

function checkCrossesLand(index: LakeIndex, from: LatLon, to: LatLon): boolean {
  const lengthM = calculateDistanceM(from, to);
  const startToleranceM = getEndToleranceM(index, from);
  const endToleranceM = getEndToleranceM(index, to);
  if (lengthM <= startToleranceM + endToleranceM) {
    return false;
  }
  const start = interpolatePosition(from, to, startToleranceM / lengthM);
  const end = interpolatePosition(to, from, endToleranceM / lengthM);
  return (
    index.water.findContaining(start).length === 0 ||
    index.water.findCrossings(start, end).length > 0
  );
}

/** Checks the straight line from `from` to `to`. `lakeDate` is `YYYY-MM-DD`. */
export function findLineObstacles(
  content: LakeGeometry,
  from: LatLon,
  to: LatLon,
  lakeDate: string,
  activity: Activity,
): LineObstacles {
  const index = getLakeIndex(content);
  const touchedZones = new Set([
    ...index.zones.findContaining(from),
    ...index.zones.findCrossings(from, to).map(({ item }) => item),
  ]);
  return {
    crossesLand: checkCrossesLand(index, from, to),
    closedAreas: [...touchedZones].filter(
      (zone) => isClosedTo(zone, activity) && isInSeason(zone, lakeDate),
    ),
  };
}
