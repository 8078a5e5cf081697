import type { LatLon } from '../../contracts/common';
import type { Coordinate } from '../../contracts/geometry';

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
  return [lon, lat];
}

export function toLatLon([lon, lat]: Coordinate): LatLon {
  return { lat, lon };
}
