import type { Bounds, LatLon } from '../../../contracts/common';
import type { MultiPolygon } from '../../../contracts/geometry';
import { isInBounds } from '../../geo/bounds';
import { calculateDestination } from '../../geo/sphere';
import type { MapRegion } from '../../services/MapView';

/** An animation to zoom 13 can end at 12.9999. */
const ZOOM_TOLERANCE = 0.01;
const MIN_AREA_MARGIN_M = 150;

/** The area and integer zoom level for which markers are listed. */
export interface MarkerWindow {
  bounds: Bounds;
  zoomLevel: number;
}

/** Adds `ratio` times the width and height on each side. */
function expandBounds([west, south, east, north]: Bounds, ratio: number): Bounds {
  const lonMargin = (east - west) * ratio;
  const latMargin = (north - south) * ratio;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

/**
 * Adds margins to the lake's bounds. The eastern one keeps it clear of the zoom buttons. The
 * southern third holds only the Urnersee, in the east, which fits beside a floating panel.
 */
export function calculateOverviewBounds(
  [west, south, east, north]: Bounds,
  hasFloatingPanel: boolean,
): Bounds {
  const fittedSouth = hasFloatingPanel ? south + (north - south) / 3 : south;
  return expandBounds([west, fittedSouth, east + (east - west) * 0.25, north], 0.07);
}

/** Returns the bounds that hold every position with `marginM` to spare. */
export function calculateBounds(positions: readonly LatLon[], marginM: number): Bounds {
  const extremes = positions.flatMap((position) =>
    [0, 90, 180, 270].map((bearingDeg) => calculateDestination(position, bearingDeg, marginM)),
  );
  const lats = extremes.map(({ lat }) => lat);
  const lons = extremes.map(({ lon }) => lon);
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
}

/** Returns the bounds of `polygon` with enough margin to show the adjacent shore. */
export function calculateAreaBounds(polygon: MultiPolygon): Bounds {
  const coordinates = polygon.coordinates.flat(2);
  const lons = coordinates.map(([lon]) => lon);
  const lats = coordinates.map(([, lat]) => lat);
  const southWest = { lat: Math.min(...lats), lon: Math.min(...lons) };
  const northEast = { lat: Math.max(...lats), lon: Math.max(...lons) };
  return expandBounds(calculateBounds([southWest, northEast], MIN_AREA_MARGIN_M), 0.15);
}

function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
  return (
    isInBounds({ lat: south, lon: west }, outer) && isInBounds({ lat: north, lon: east }, outer)
  );
}

/**
 * Returns `previous` while it covers `region`. The window is larger than the view, so that markers
 * exist before they are panned in, and following a vessel rarely replaces them.
 */
export function updateMarkerWindow(previous: MarkerWindow | null, region: MapRegion): MarkerWindow {
  const zoomLevel = Math.floor(region.zoom + ZOOM_TOLERANCE);
  const isCovered =
    previous?.zoomLevel === zoomLevel &&
    containsBounds(previous.bounds, expandBounds(region.bounds, 0.2));
  return isCovered ? previous : { bounds: expandBounds(region.bounds, 0.6), zoomLevel };
}
