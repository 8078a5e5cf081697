import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { calculateRouteLengthM, followRoute } from '../../dev/simulator/followRoute';

/** Uses turf, so that the result does not depend on the app's own lookup. */
export function containsPosition(polygon, { lat, lon }) {
  return booleanPointInPolygon([lon, lat], polygon);
}

export function findZonesWithTurf(zones, position) {
  return zones.filter((zone) => containsPosition(zone.polygon, position));
}

/** Returns the positions, 10 m apart, at which a simulator route is outside `polygon`. */
export function findPositionsOutside(route, polygon) {
  const positionCount = Math.ceil(calculateRouteLengthM(route) / 10);
  return Array.from({ length: positionCount }, (_, index) => followRoute(route, index * 10)).filter(
    (position) => !containsPosition(polygon, position),
  );
}
