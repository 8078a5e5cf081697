import type { Bounds, LatLon } from '../../contracts/common';
import { calculateDestination } from './sphere';

const LAKE_AREA_MARGIN_M = 2_000;

export function isInBounds({ lat, lon }: LatLon, [west, south, east, north]: Bounds): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function getBoundsCenter([west, south, east, north]: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the area that the app covers: the lake's bounding box plus 2 km on every side. */
export function calculateLakeArea(lakeBounds: Bounds): Bounds {
  const [west, south, east, north] = lakeBounds;
  const { lat, lon } = getBoundsCenter(lakeBounds);
  return [
    calculateDestination({ lat, lon: west }, 270, LAKE_AREA_MARGIN_M).lon,
    calculateDestination({ lat: south, lon }, 180, LAKE_AREA_MARGIN_M).lat,
    calculateDestination({ lat, lon: east }, 90, LAKE_AREA_MARGIN_M).lon,
    calculateDestination({ lat: north, lon }, 0, LAKE_AREA_MARGIN_M).lat,
  ];
}
