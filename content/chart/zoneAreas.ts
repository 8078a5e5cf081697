import { Clipper64, ClipType, FillRule, type Paths64 } from 'clipper2-ts';
import type { Feature, MultiLineString } from 'geojson';

import { getSportsKey, selectBans, SPORT_SELECTIONS } from '../../contracts/chart';
import type { MultiPolygon } from '../../contracts/geometry';
import type { Zone } from '../../contracts/zone';
import { getRingVertex, toCoordinate } from '../lake/plane';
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

/** Returns the water without a speed limit: beyond the outer zone, and outside the bays. */
export function calculateOpenWater(beyondOuterZone: MultiPolygon, zones: Zone[]): Region {
  const limitedWater = zones
    .filter((zone) => zone.type === 'shore_speed')
    .flatMap((zone) => toRegion(zone.polygon));
  return subtractRegion(offsetRegion(toRegion(beyondOuterZone), -SEAM_WIDTH_M), limitedWater);
}

/** Returns the parts of the outline of `region` that cross water, which leaves the shoreline clear. */
function clipOutline(region: Region, water: Region): MultiLineString {
  const clipper = new Clipper64();
  clipper.addOpenSubject(region.map((ring) => [...ring, getRingVertex(ring, 0)]));
  clipper.addClip(water);
  const lines: Paths64 = [];
  clipper.execute(ClipType.Intersection, FillRule.NonZero, [], lines);
  return { type: 'MultiLineString', coordinates: lines.map((line) => line.map(toCoordinate)) };
}

/** Sport bans overlap, so each selection is merged into one area with one outline. */
export function createZoneAreas(zones: Zone[], shoreline: MultiPolygon): Feature[] {
  const water = toRegion(shoreline);
  const sportBans = Object.values(SPORT_SELECTIONS).flatMap((sports) => {
    const region = mergeZones(selectBans(zones, sports));
    const properties = { sports: getSportsKey(sports) };
    return [
      createFeature('sport_ban', toMultiPolygon(region), properties),
      createFeature('sport_ban_boundary', clipOutline(region, water), properties),
    ];
  });
  const otherAreas = zones.flatMap(({ type, polygon }) =>
    type === 'shore_speed' || type === 'sport_ban' ? [] : [createFeature(type, polygon)],
  );
  return [...sportBans, ...otherAreas];
}
