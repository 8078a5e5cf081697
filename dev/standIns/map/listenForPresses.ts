import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import type { LatLon } from '../../../contracts/common';

const LONG_PRESS_DURATION_MS = 500;

interface PressListeners {
  onPress(position: LatLon): void;
  onLongPress(position: LatLon): void;
}

function isOnPin({ originalEvent }: MapMouseEvent | MapTouchEvent): boolean {
  return (originalEvent.target as Element).closest('.maplibregl-marker') !== null;
}

/** Adds the long press that maplibre-gl lacks, for mouse and touch. It suppresses the click. */
export function listenForPresses(map: MapLibreMap, { onPress, onLongPress }: PressListeners): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasLongPress = false;

  function cancelPress() {
    clearTimeout(timer);
  }

  function startPress(event: MapMouseEvent | MapTouchEvent) {
    cancelPress();
    wasLongPress = false;
    const isMultiTouch = 'points' in event && event.points.length > 1;
    if (!isMultiTouch && !isOnPin(event)) {
      timer = setTimeout(() => {
        wasLongPress = true;
        onLongPress({ lat: event.lngLat.lat, lon: event.lngLat.lng });
      }, LONG_PRESS_DURATION_MS);
    }
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const type of ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'] as const) {
    map.on(type, cancelPress);
  }
  map.on('click', (event) => {
    if (!wasLongPress && !isOnPin(event)) {
      onPress({ lat: event.lngLat.lat, lon: event.lngLat.lng });
    }
  });
}
