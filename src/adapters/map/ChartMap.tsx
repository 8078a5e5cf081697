import {
  Camera,
  type CameraRef,
  type CameraStop,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type MapRef,
  ViewAnnotation,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, useMemo, useRef, useState } from 'react';

import { ChartSources } from '../../features/chart/ChartSources';
import { MapPin } from '../../features/chart/MapPin';
import { createChartStyle } from '../../features/chart/style/chartStyle';
import type { ChartSource } from '../../features/chart/style/layerParts';
import { toCoordinate, toLatLon } from '../../geo/coordinates';
import { type MapViewProps, ZOOM_LIMITS } from '../../services/MapView';
import { ignoreUnmountedMap } from './ignoreUnmountedMap';
import { useDeferredCamera } from './useDeferredCamera';

/** The library clones each layer on every render of its source, and then converts its style. */
const StableLayer = memo(Layer);

const NativeSource = memo(function NativeSourceWithLayers({ layers, ...source }: ChartSource) {
  return (
    <GeoJSONSource {...source}>
      {layers.map((layer) => (
        <StableLayer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

/** The lake chart on MapLibre Native. It reads only files of the installed pack. */
export function ChartMap(props: MapViewProps) {
  const { appearance, initialCamera, padding, markers, overlays, draggablePin } = props;
  const { pack, themeName } = appearance;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const mapStyle = useMemo(
    () => JSON.stringify(createChartStyle(pack, themeName)),
    [pack, themeName],
  );
  const [initialViewState] = useState({
    center: toCoordinate(initialCamera.center),
    zoom: initialCamera.zoom,
    ...(padding && { padding }),
  });

  // Android tests for a key's presence, not its value, so a stop must omit what it does not set.
  function setStop(stop: CameraStop) {
    camera.current?.setStop({ ...stop, ...(padding && { padding }) }).catch(ignoreUnmountedMap);
  }

  const releaseCamera = useDeferredCamera(props.cameraRef, {
    moveTo({ center, zoom }, { durationMs, isLinear }) {
      const stop = {
        duration: durationMs,
        easing: isLinear ? 'linear' : 'ease',
        ...(zoom !== undefined && { zoom }),
      } as const;
      setStop(center ? { ...stop, center: toCoordinate(center) } : stop);
    },
    fitBounds: (bounds, { durationMs }) =>
      setStop({ bounds, duration: durationMs, easing: 'ease' }),
  });

  function reportRegion({ center, zoom, bounds }: ViewState) {
    props.onRegionChange?.({ center: toLatLon(center), zoom, bounds });
  }

  function handleStyleLoad() {
    releaseCamera();
    props.onLoad?.();
    map.current?.getViewState().then(reportRegion, ignoreUnmountedMap);
  }

  return (
    <MapLibreMap
      ref={map}
      testID="map"
      mapStyle={mapStyle}
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={handleStyleLoad}
      onPress={({ nativeEvent }) => props.onPress?.(toLatLon(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(toLatLon(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          props.onGestureStart?.();
        }
      }}
      onRegionDidChange={({ nativeEvent }) => reportRegion(nativeEvent)}
    >
      <Camera
        ref={camera}
        initialViewState={initialViewState}
        minZoom={ZOOM_LIMITS.min}
        maxZoom={ZOOM_LIMITS.max}
      />
      <ChartSources
        Source={NativeSource}
        appearance={appearance}
        markers={markers}
        overlays={overlays}
      />
      {draggablePin && (
        <ViewAnnotation
          id="pin"
          anchor="bottom"
          draggable
          lngLat={toCoordinate(draggablePin.position)}
          onDragEnd={({ nativeEvent }) => draggablePin.onDragEnd(toLatLon(nativeEvent.lngLat))}
        >
          <MapPin />
        </ViewAnnotation>
      )}
    </MapLibreMap>
  );
}
