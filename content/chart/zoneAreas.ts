import type { Feature } from 'geojson';

import { getSportsKey, SPORT_SELECTIONS } from '../../contracts/chart';
import type { MultiPolygon } from '../../contracts/geometry';
import type { Sport, Zone } from '../../contracts/zone';
import {
  offsetRegion,
  type Region,
  subtractRegion,
  toMultiPolygon,
  toRegion,
} from '../lake/region';
import { createFeature } from './features';

/** Closes the hairline gaps that rounding leaves between zones with a common edge. */
const SEAM_WIDTH_M = 1;

/** Returns the union of `zones`, grown by `SEAM_WIDTH_M`. */
function mergeZones(zones: Zone[]): Region {
  return offsetRegion(
    zones.flatMap((zone) => toRegion(zone.polygon)),
    SEAM_WIDTH_M,
  );
}

export function selectBans(zones: Zone[], sports: readonly Sport[]): Zone[] {
  return zones.filter((zone) => zone.bannedSports.some((sport) => sports.includes(sport)));
}

/** Returns the water without a speed limit: beyond the outer zone, and outside the bays. */
export function calculateOpenWater(beyondOuterZone: MultiPolygon, zones: Zone[]): Region {
  const speedZones = zones.filter((zone) => zone.type === 'shore_speed');
  return subtractRegion(toRegion(beyondOuterZone), mergeZones(speedZones));
}

/** Sport bans overlap, so each selection is merged into one area with one outline. */
export function createZoneAreas(zones: Zone[]): Feature[] {
  const sportBans = Object.values(SPORT_SELECTIONS).map((sports) => {
    const geometry = toMultiPolygon(mergeZones(selectBans(zones, sports)));
    return createFeature('sport_ban', geometry, { sports: getSportsKey(sports) });
  });
  const otherAreas = zones.flatMap(({ type, polygon }) =>
    type === 'shore_speed' || type === 'sport_ban' ? [] : [createFeature(type, polygon)],
  );
  return [...sportBans, ...otherAreas];
}
