import type { LatLon } from '../../../contracts/common';
import { isInBounds } from '../../geo/bounds';
import { findNearest } from '../../geo/findNearest';
import type { CameraPosition } from '../../services/MapView';
import { TOUCH_TARGET } from '../../ui/theme/metrics';
import { calculateMetresPerDp } from './mapScale';
import { findExpansionZoom, type Marker } from './markers';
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
  const { icon, lat, lon, places } = marker;
  if (places.length === 1) {
    return { kind: 'open_place', place: places[0] };
  }
  const expansionZoom = icon === 'cluster' ? findExpansionZoom(places, zoom) : null;
  return expansionZoom === null
    ? { kind: 'list_places', places }
    : { kind: 'expand_cluster', camera: { center: { lat, lon }, zoom: expansionZoom } };
}
