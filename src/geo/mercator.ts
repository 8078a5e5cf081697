import type { LatLon } from '../../contracts/common';
import { toDegrees, toRadians } from './sphere';

/** Web Mercator, from 0 to 1 across the world. `y` grows southwards. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export function projectToMercator({ lat, lon }: LatLon): MercatorPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): LatLon {
  return { lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}
