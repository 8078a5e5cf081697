import type { AddLayerObject, GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use, useEffect } from 'react';

import type { ChartLayer, ChartSource } from '../../../src/features/chart/style/layerParts';

/** The map, once its style has loaded. */
export const WebMapContext = createContext<MapLibreMap | null>(null);

type LayoutProperty = Parameters<MapLibreMap['setLayoutProperty']>;

/** Paint depends on the theme alone, which is fixed for a map. The engine skips equal values. */
function updateLayer(map: MapLibreMap, { id, filter, layout = {} }: ChartLayer): void {
  map.setFilter(id, filter);
  for (const [name, value] of Object.entries(layout)) {
    map.setLayoutProperty(id, name as LayoutProperty[1], value as LayoutProperty[2]);
  }
}

export function WebSource({ id, data, tolerance, layers }: ChartSource) {
  const map = use(WebMapContext);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(id);
    if (source) {
      void source.setData(data);
    } else {
      map?.addSource(id, { type: 'geojson', data, ...(tolerance !== undefined && { tolerance }) });
    }
  }, [map, id, data, tolerance]);

  useEffect(() => {
    for (const layer of layers) {
      if (map?.getLayer(layer.id)) {
        updateLayer(map, layer);
      } else {
        map?.addLayer({ ...layer, source: id } as AddLayerObject);
      }
    }
  }, [map, id, layers]);

  return null;
}
