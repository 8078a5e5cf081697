import type { LatLon } from '../../contracts/common';

const EARTH_RADIUS_M = 6_371_008.8;
/** The length of one degree of latitude. */
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the haversine distance. */
export function calculateDistanceM(from: LatLon, to: LatLon): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Returns the initial bearing, clockwise from true north, from 0 up to 360. */
export function calculateBearingDeg(from: LatLon, to: LatLon): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function calculateDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const fromLat = toRadians(from.lat);
  const bearing = toRadians(bearingDeg);
  const arc = distanceM / EARTH_RADIUS_M;
  const toLat = Math.asin(
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * Math.sin(toLat),
  );
  return { lat: toDegrees(toLat), lon: from.lon + toDegrees(lonDelta) };
}
