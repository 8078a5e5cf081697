import type { LatLon } from '../../../contracts/common';
import { isInBounds } from '../../geo/bounds';
import { findNearest } from '../../geo/findNearest';
import type { CameraPosition } from '../../services/MapView';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { calculateMetresPerDp } from './mapScale';
import type { Marker, MarkerIndex } from './markerIndex';
import type { Place } from './places';
import { calculateBounds } from './viewport';

type MapPressAction =
  | { kind: 'open_place'; place: Place }
  | { kind: 'expand_cluster'; camera: CameraPosition }
  | { kind: 'list_places'; places: Place[] }
  | { kind: 'show_zones' };

/** Decides what a tap at `position` does. Each marker has a square hit area of 56 dp. */
export function resolveMapPress(
  position: LatLon,
  zoom: number,
  markers: readonly Marker[],
  markerIndex: MarkerIndex,
): MapPressAction {
  const hitDistanceM = (calculateMetresPerDp({ center: position, zoom }) * TOUCH_TARGET) / 2;
  const hitBounds = calculateBounds([position], hitDistanceM);
  const marker = findNearest(
    position,
    markers.filter((candidate) => isInBounds(candidate, hitBounds)),
  );
  if (marker === null) {
    return { kind: 'show_zones' };
  }
  if (marker.icon !== 'cluster') {
    return { kind: 'open_place', place: marker.place };
  }
  const expansionZoom = markerIndex.getExpansionZoom(marker.clusterId);
  if (expansionZoom === null) {
    return { kind: 'list_places', places: markerIndex.listClusterPlaces(marker.clusterId) };
  }
  const center = { lat: marker.lat, lon: marker.lon };
  return { kind: 'expand_cluster', camera: { center, zoom: expansionZoom } };
}
