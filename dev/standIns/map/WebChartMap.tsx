import type { Map as MapLibreMap } from 'maplibre-gl';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';

import { ChartSources } from '../../../src/features/chart/ChartSources';
import { createChartStyle } from '../../../src/features/chart/style/chartStyle';
import { toCoordinate } from '../../../src/geo/coordinates';
import type { MapCamera, MapViewProps } from '../../../src/services/MapView';
import { createWebMap } from './createWebMap';
import { WebPin } from './WebPin';
import { WebMapContext, WebSource } from './WebSource';

/**
 * Without a GPU, Chromium mirrors the area that an opaque control hides, which cuts holes in the
 * canvas. An imperceptible filter gives the map its own render surface, which avoids that.
 */
const CONTAINER_STYLE = { position: 'absolute', inset: 0, filter: 'saturate(1.001)' } as const;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

type WebChartMapProps = MapViewProps & { createStyle?: typeof createChartStyle };

/** The lake chart on maplibre-gl, from the same style and sources as the phone's. */
export function WebChartMap({ createStyle = createChartStyle, ...props }: WebChartMapProps) {
  const { appearance, markers, overlays, draggablePin, cameraRef } = props;
  const container = useRef<HTMLDivElement>(null);
  const latestProps = useRef(props);
  const map = useRef<MapLibreMap>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useLayoutEffect(() => {
    latestProps.current = props;
  });

  useLayoutEffect(() => {
    const newMap = createWebMap(container.current!, createStyle, () => latestProps.current);
    newMap.on('style.load', () => setLoadedMap(newMap));
    map.current = newMap;
    return () => newMap.remove();
  }, [createStyle]);

  useImperativeHandle(
    cameraRef,
    (): MapCamera => ({
      moveTo({ center, zoom }, { durationMs, isLinear }) {
        const { padding = NO_PADDING } = latestProps.current;
        map.current?.easeTo({
          duration: durationMs,
          ...(center && { center: toCoordinate(center), padding }),
          ...(zoom !== undefined && { zoom }),
          ...(isLinear && { easing: (progress: number) => progress }),
        });
      },
      fitBounds(bounds, { durationMs }) {
        // A covered screen has no size in a browser, and the engine notices its return only later.
        map.current?.resize();
        map.current?.setPadding(latestProps.current.padding ?? NO_PADDING);
        map.current?.fitBounds(bounds, { duration: durationMs, linear: true });
      },
    }),
    [],
  );

  return (
    <div ref={container} data-testid="map" style={CONTAINER_STYLE}>
      <WebMapContext value={loadedMap}>
        <ChartSources
          Source={WebSource}
          appearance={appearance}
          markers={markers}
          overlays={overlays}
        />
      </WebMapContext>
      {loadedMap && draggablePin && <WebPin map={loadedMap} {...draggablePin} />}
    </div>
  );
}
