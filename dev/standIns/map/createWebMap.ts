import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';

import type { createChartStyle } from '../../../src/features/chart/style/chartStyle';
import { toCoordinate } from '../../../src/geo/coordinates';
import { type MapRegion, type MapViewProps, ZOOM_LIMITS } from '../../../src/services/MapView';
import { listenForPresses } from './listenForPresses';

/** The engine appends to sprite and glyph URLs, which the preview's blob URLs do not allow. */
const PACK_URL_PREFIX = 'pack://files/';

setWorkerUrl(workerUrl);

function getRegion(map: MapLibreMap): MapRegion {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lon: lng },
    zoom: map.getZoom(),
    bounds: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
  };
}

/** Screenshots and browser tests wait while the container has `data-busy="true"`. */
function trackBusyState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  dataset.busy = 'true';
  map.on('dataloading', () => (dataset.busy = 'true'));
  map.on('render', () => (dataset.busy = 'true'));
  map.on('idle', () => (dataset.busy = 'false'));
}

/** Publishes the pixel at which the camera shows its target as `data-center="x,y"`. */
function trackCenterPixel(map: MapLibreMap): void {
  map.on('idle', () => {
    const { x, y } = map.project(map.getCenter());
    map.getContainer().dataset.center = `${x},${y}`;
  });
}

/** Creates a north-up map that follows its container's size and reports to the latest props. */
export function createWebMap(
  container: HTMLElement,
  createStyle: typeof createChartStyle,
  getProps: () => MapViewProps,
): MapLibreMap {
  const { appearance, initialCamera, padding } = getProps();
  const { pack, themeName } = appearance;
  const map = new MapLibreMap({
    container,
    style: createStyle({ ...pack, getFileUrl: (path) => PACK_URL_PREFIX + path }, themeName),
    transformRequest: (url) => ({
      url: url.startsWith(PACK_URL_PREFIX)
        ? pack.getFileUrl(url.slice(PACK_URL_PREFIX.length))
        : url,
    }),
    minZoom: ZOOM_LIMITS.min,
    maxZoom: ZOOM_LIMITS.max,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.jumpTo({
    center: toCoordinate(initialCamera.center),
    zoom: initialCamera.zoom,
    ...(padding && { padding }),
  });

  trackBusyState(map);
  trackCenterPixel(map);
  listenForPresses(map, {
    onPress: (position) => getProps().onPress?.(position),
    onLongPress: (position) => getProps().onLongPress?.(position),
  });
  map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGestureStart?.());
  map.on('wheel', () => getProps().onGestureStart?.());
  map.on('moveend', () => getProps().onRegionChange?.(getRegion(map)));
  map.on('style.load', () => {
    getProps().onLoad?.();
    getProps().onRegionChange?.(getRegion(map));
  });
  return map;
}
