import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Path64, Point64 } from 'clipper2-ts';
import type { Feature } from 'geojson';

import type { MultiPolygon } from '../../contracts/geometry';
import type { Zone } from '../../contracts/zone';
import {
  calculateLength,
  getRingVertex,
  interpolatePoint,
  toCoordinate,
  UNITS_PER_METRE,
} from '../lake/plane';
import { offsetRegion, toRegion } from '../lake/region';
import { createLabel } from './features';

/** Half the width of the outer zone. */
const DISTANCE_FROM_INNER_ZONE_M = 75;
const SIGN_SPACING_M = 280;
/** Each zoom doubles the number of signs, which keeps their spacing on the screen. */
const MIN_ZOOM_CYCLE = [11, 15, 14, 15, 13, 15, 14, 15, 12, 15, 14, 15, 13, 15, 14, 15];

function sampleRing(ring: Path64, spacing: number): Point64[] {
  const samples: Point64[] = [];
  let nextOffset = 0;
  ring.forEach((from, index) => {
    const to = getRingVertex(ring, index + 1);
    const length = calculateLength(from, to);
    for (; nextOffset < length; nextOffset += spacing) {
      samples.push(interpolatePoint(from, to, nextOffset / length));
    }
    nextOffset -= length;
  });
  return samples;
}

/** Returns signs along the outer zone, except in closed and protected areas. */
export function createSpeedSigns(beyondInnerZone: MultiPolygon, zones: Zone[]): Feature[] {
  const relevantZones = zones.filter((zone) => zone.type !== 'sport_ban');
  return offsetRegion(toRegion(beyondInnerZone), -DISTANCE_FROM_INNER_ZONE_M)
    .flatMap((ring) => sampleRing(ring, SIGN_SPACING_M * UNITS_PER_METRE))
    .map(toCoordinate)
    .flatMap((position, index) => {
      const zonesHere = relevantZones.filter((zone) =>
        booleanPointInPolygon(position, zone.polygon),
      );
      const limitsKmh = zonesHere.flatMap((zone) => zone.speedLimitKmh ?? []);
      if (limitsKmh.length === 0 || zonesHere.some((zone) => zone.type !== 'shore_speed')) {
        return [];
      }
      const minZoom = MIN_ZOOM_CYCLE[index % MIN_ZOOM_CYCLE.length]!;
      return createLabel('speed_sign', position, minZoom, { name: String(Math.min(...limitsKmh)) });
    });
}
