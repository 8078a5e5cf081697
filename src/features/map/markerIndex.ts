import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';

import type { LatLon } from '../../../contracts/common';
import type { Coordinate } from '../../../contracts/geometry';
import { toCoordinate, toLatLon } from '../../geo/coordinates';
import { type MapMarker, ZOOM_LIMITS } from '../../services/MapView';
import { getPlaceKey, type Place } from './places';
import { calculateBounds, type MarkerWindow } from './viewport';

/** The diameter of a cluster symbol. */
const CLUSTER_RADIUS_DP = 36;
/** Places that are still clustered here, less than about 15 m apart, are offered as a list. */
const MAX_SEPARATION_ZOOM = 17;
const MIN_FOCUS_ZOOM = 14;
const FOCUS_TOLERANCE_M = 1;

export type Marker = MapMarker &
  ({ icon: Place['icon']; place: Place } | { icon: 'cluster'; clusterId: number });

export interface MarkerIndex {
  listMarkers(markerWindow: MarkerWindow): Marker[];
  /** Returns null if the cluster is still whole at zoom 17. */
  getExpansionZoom(clusterId: number): number | null;
  listClusterPlaces(clusterId: number): Place[];
  /** Returns the lowest zoom, from 14, at which the place at `position` has its own marker. */
  getFocusZoom(position: LatLon): number;
}

type PlaceProperties = { place: Place };

function toFeature(place: Place): PointFeature<PlaceProperties> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toCoordinate(place) },
    properties: { place },
  };
}

function toMarker({
  geometry,
  properties,
}: PointFeature<PlaceProperties> | ClusterFeature<object>): Marker {
  if ('place' in properties) {
    const { place } = properties;
    const { lat, lon, icon, name } = place;
    return { key: getPlaceKey(place), lat, lon, icon, label: name, place };
  }
  const { lat, lon } = toLatLon(geometry.coordinates as Coordinate);
  const { cluster_id: clusterId, point_count_abbreviated: count } = properties;
  return { key: `cluster:${clusterId}`, lat, lon, icon: 'cluster', label: `${count}`, clusterId };
}

export function createMarkerIndex(places: readonly Place[]): MarkerIndex {
  const clusters = new Supercluster<PlaceProperties, object>({
    minZoom: ZOOM_LIMITS.min,
    maxZoom: ZOOM_LIMITS.max,
    radius: CLUSTER_RADIUS_DP,
  }).load(places.map(toFeature));

  function listMarkers({ bounds, zoomLevel }: MarkerWindow): Marker[] {
    return clusters.getClusters(bounds, zoomLevel).map(toMarker);
  }

  return {
    listMarkers,
    getExpansionZoom(clusterId) {
      const zoom = clusters.getClusterExpansionZoom(clusterId);
      return zoom <= MAX_SEPARATION_ZOOM ? zoom : null;
    },
    listClusterPlaces: (clusterId) =>
      clusters.getLeaves(clusterId, Infinity).map(({ properties }) => properties.place),
    getFocusZoom(position) {
      const bounds = calculateBounds([position], FOCUS_TOLERANCE_M);
      for (let zoomLevel = MIN_FOCUS_ZOOM; zoomLevel <= MAX_SEPARATION_ZOOM; zoomLevel += 1) {
        if (listMarkers({ bounds, zoomLevel }).some(({ icon }) => icon !== 'cluster')) {
          return zoomLevel;
        }
      }
      return MIN_FOCUS_ZOOM;
    },
  };
}
