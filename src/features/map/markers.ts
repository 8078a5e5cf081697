import Supercluster, { type PointFeature } from 'supercluster';

import type { LatLon } from '../../../contracts/common';
import { isInBounds } from '../../geo/bounds';
import { toCoordinate } from '../../geo/coordinates';
import { calculateDistanceM } from '../../geo/sphere';
import type { MapMarker } from '../../services/MapView';
import { MARKER_NAME_MIN_ZOOM } from '../chart/style/layerParts';
import { getPlaceKey, type Place } from './places';
import { calculateBounds, type MarkerWindow } from './viewport';

/** The diameter of a cluster symbol. */
const CLUSTER_RADIUS_DP = 36;
/** A cluster up to this size shows the icon and name of its first place. */
const MAX_NAMED_CLUSTER_SIZE = 5;
/** Places that are still clustered here, less than about 15 m apart, are offered as a list. */
const MAX_SEPARATION_ZOOM = 17;
const MIN_FOCUS_ZOOM = 14;
const FOCUS_TOLERANCE_M = 1;
/** More than twice the cluster radius at `MIN_FOCUS_ZOOM`. */
const FOCUS_MARGIN_M = 300;

interface Cluster {
  places: [Place, ...Place[]];
}

export type Marker = MapMarker & Cluster;

function toFeature(place: Place): PointFeature<Cluster> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinate(place) },
    properties: { places: [place] },
  };
}

/**
 * Clusters one zoom level, which costs a tenth of an index of all levels. Supercluster forms each
 * cluster around the earliest of its places, so the order of `places` is their priority.
 */
function clusterPlaces(places: readonly Place[], zoomLevel: number): Cluster[] {
  return new Supercluster<Cluster, Cluster>({
    minZoom: zoomLevel,
    maxZoom: zoomLevel,
    radius: CLUSTER_RADIUS_DP,
    map: (cluster) => ({ places: [...cluster.places] }),
    reduce: (cluster, neighbour) => void cluster.places.push(...neighbour.places),
  })
    .load(places.map(toFeature))
    .getClusters([-180, -90, 180, 90], zoomLevel)
    .map(({ properties }) => properties);
}

/** A marker stands on its first place. Centroids could overlap each other, or lie mid-lake. */
function toMarker({ places }: Cluster, zoomLevel: number): Marker {
  const firstPlace = places[0];
  const maxNamedCount = zoomLevel >= MARKER_NAME_MIN_ZOOM ? MAX_NAMED_CLUSTER_SIZE : 1;
  const isNamed = places.length <= maxNamedCount;
  return {
    key: getPlaceKey(firstPlace),
    lat: firstPlace.lat,
    lon: firstPlace.lon,
    icon: isNamed ? firstPlace.icon : 'cluster',
    label: isNamed ? firstPlace.name : `${places.length}`,
    hiddenCount: isNamed ? places.length - 1 : 0,
    places,
  };
}

const markerCache = new WeakMap<readonly Place[], Map<number, Marker[]>>();

/** Each zoom level of a list of places is clustered once, at first use. Panning only filters. */
export function listMarkers(
  places: readonly Place[],
  { bounds, zoomLevel }: MarkerWindow,
): Marker[] {
  const markersByZoom = markerCache.get(places) ?? new Map<number, Marker[]>();
  const markers =
    markersByZoom.get(zoomLevel) ??
    clusterPlaces(places, zoomLevel).map((cluster) => toMarker(cluster, zoomLevel));
  markerCache.set(places, markersByZoom.set(zoomLevel, markers));
  return markers.filter((marker) => isInBounds(marker, bounds));
}

/** Returns the lowest zoom above `zoom` that splits `places`, or null if zoom 17 does not. */
export function findExpansionZoom(places: readonly Place[], zoom: number): number | null {
  for (let zoomLevel = Math.floor(zoom) + 1; zoomLevel <= MAX_SEPARATION_ZOOM; zoomLevel += 1) {
    if (clusterPlaces(places, zoomLevel).length > 1) {
      return zoomLevel;
    }
  }
  return null;
}

/** Returns the lowest zoom, from 14, at which the place at `position` has its own marker. */
export function findFocusZoom(places: readonly Place[], position: LatLon): number {
  const bounds = calculateBounds([position], FOCUS_MARGIN_M);
  const nearbyPlaces = places.filter((place) => isInBounds(place, bounds));
  const isOwnMarker = (marker: Marker) =>
    marker.places.length === 1 && calculateDistanceM(marker, position) <= FOCUS_TOLERANCE_M;
  for (let zoomLevel = MIN_FOCUS_ZOOM; zoomLevel <= MAX_SEPARATION_ZOOM; zoomLevel += 1) {
    if (listMarkers(nearbyPlaces, { bounds, zoomLevel }).some(isOwnMarker)) {
      return zoomLevel;
    }
  }
  return MIN_FOCUS_ZOOM;
}
