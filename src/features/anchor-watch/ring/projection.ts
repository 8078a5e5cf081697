import type { LatLon } from '../../../../contracts/common';
import { calculateDestination, METRES_PER_DEGREE, toDegrees, toRadians } from '../../../geo/sphere';

const MIN_RANGE_MARGIN = 1.14;
const ACCURACY_STEP_M = 5;
const MAX_RANGE_FACTOR = 3;

/** In dp from the centre of the map. `y` points south. */
export interface Point {
  x: number;
  y: number;
}

/** A flat projection, which is exact enough within a kilometre of `center`. */
export interface Projection {
  center: LatLon;
  dpPerMetre: number;
}

export function projectPosition({ center, dpPerMetre }: Projection, position: LatLon): Point {
  const dpPerDegree = dpPerMetre * METRES_PER_DEGREE;
  return {
    x: (position.lon - center.lon) * dpPerDegree * Math.cos(toRadians(center.lat)),
    y: (center.lat - position.lat) * dpPerDegree,
  };
}

export function getPointBearingDeg({ x, y }: Point): number {
  return toDegrees(Math.atan2(x, -y));
}

export function unprojectPoint({ center, dpPerMetre }: Projection, point: Point): LatLon {
  const distanceM = Math.hypot(point.x, point.y) / dpPerMetre;
  return calculateDestination(center, getPointBearingDeg(point), distanceM);
}

export function createPolarPoint(bearingDeg: number, distance: number): Point {
  const bearing = toRadians(bearingDeg);
  return { x: distance * Math.sin(bearing), y: -distance * Math.cos(bearing) };
}

/** Returns the distance from the centre to the map's edge. It grows in steps, not with each fix. */
export function calculateRangeM(radiusM: number, accuracyM: number, distanceM: number): number {
  const thresholdM = radiusM + Math.ceil(accuracyM / ACCURACY_STEP_M) * ACCURACY_STEP_M;
  const ringRangeM = Math.max(radiusM * MIN_RANGE_MARGIN, thresholdM);
  if (distanceM <= ringRangeM) {
    return ringRangeM;
  }
  const stepM = ringRangeM / 2;
  return Math.min(Math.ceil((distanceM * 1.1) / stepM) * stepM, ringRangeM * MAX_RANGE_FACTOR);
}

export function formatPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
