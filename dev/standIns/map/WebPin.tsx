import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import { MapPin } from '../../../src/features/chart/MapPin';
import type { MapViewProps } from '../../../src/services/MapView';

type WebPinProps = NonNullable<MapViewProps['draggablePin']> & { map: MapLibreMap };

function createMarker(): Marker {
  const element = document.createElement('div');
  element.dataset.testid = 'map-pin';
  return new Marker({ element, anchor: 'bottom', draggable: true });
}

export function WebPin({ map, position: { lat, lon }, onDragEnd }: WebPinProps) {
  const [marker] = useState(createMarker);

  useEffect(() => {
    marker.setLngLat([lon, lat]).addTo(map);
    return () => void marker.remove();
  }, [marker, map, lat, lon]);

  useEffect(() => {
    function reportPosition() {
      const position = marker.getLngLat();
      onDragEnd({ lat: position.lat, lon: position.lng });
    }
    return marker.on('dragend', reportPosition).unsubscribe;
  }, [marker, onDragEnd]);

  return createPortal(<MapPin />, marker.getElement());
}
