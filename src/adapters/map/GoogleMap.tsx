import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';
import { createStore } from 'zustand/vanilla';

import { MapPin } from '../../features/chart/MapPin';
import {
  type CameraPosition,
  type MapRegion,
  type MapViewProps,
  ZOOM_LIMITS,
} from '../../services/MapView';
import { fromLatLng, GOOGLE_ZOOM_OFFSET, toLatLng } from './google/conversions';
import { GoogleOverlays } from './google/GoogleOverlays';
import { GOOGLE_STYLES } from './google/googleStyle';
import { GoogleZones } from './google/GoogleZones';
import { RegionContent } from './google/RegionContent';
import { ViewMarker } from './google/ViewMarker';
import { ignoreUnmountedMap } from './ignoreUnmountedMap';
import { useDeferredCamera } from './useDeferredCamera';

const PIN_ANCHOR = { x: 0.5, y: 1 };

type CameraCommand = (view: MapView) => void;

function toGoogleCamera({ center, zoom }: Partial<CameraPosition>): Partial<Camera> {
  return {
    ...(center && { center: toLatLng(center) }),
    ...(zoom !== undefined && { zoom: zoom + GOOGLE_ZOOM_OFFSET }),
  };
}

async function readRegion(map: MapView): Promise<MapRegion> {
  const [{ center, zoom = 0 }, { southWest, northEast }] = await Promise.all([
    map.getCamera(),
    map.getMapBoundaries(),
  ]);
  return {
    center: fromLatLng(center),
    zoom: zoom - GOOGLE_ZOOM_OFFSET,
    bounds: [southWest.longitude, southWest.latitude, northEast.longitude, northEast.latitude],
  };
}

/** The pack's zones on Google's tiles. Mounting it without an API key crashes the app. */
export function GoogleMap(props: MapViewProps) {
  const { appearance, initialCamera, padding, markers, overlays, draggablePin } = props;
  const map = useRef<MapView>(null);
  const isLoaded = useRef(false);
  const latestCommand = useRef<CameraCommand>(null);
  const [regionStore] = useState(() => createStore<MapRegion | null>(() => null));
  const [initialGoogleCamera] = useState({
    center: toLatLng(initialCamera.center),
    zoom: initialCamera.zoom + GOOGLE_ZOOM_OFFSET,
    heading: 0,
    pitch: 0,
  });

  const runLatestCommand = useCallback(() => {
    if (map.current) {
      latestCommand.current?.(map.current);
    }
  }, []);

  function sendCommand(command: CameraCommand) {
    latestCommand.current = command;
    runLatestCommand();
  }

  // Android runs a frame's commands before it applies that frame's props, and applying
  // `mapPadding` cancels the camera's animation.
  useEffect(() => {
    if (padding === undefined) {
      return;
    }
    const frameId = requestAnimationFrame(runLatestCommand);
    return () => cancelAnimationFrame(frameId);
  }, [padding, runLatestCommand]);

  const releaseCamera = useDeferredCamera(props.cameraRef, {
    moveTo(target, { durationMs }) {
      // `animateCamera` replaces a duration of 0 with 500 ms. Android reports a loaded map only
      // while the camera rests, which a following camera would never do.
      if (durationMs === 0 || !isLoaded.current) {
        sendCommand((view) => view.setCamera(toGoogleCamera(target)));
      } else {
        sendCommand((view) => view.animateCamera(toGoogleCamera(target), { duration: durationMs }));
      }
    },
    fitBounds([west, south, east, north], { durationMs }) {
      const corners = [toLatLng({ lat: south, lon: west }), toLatLng({ lat: north, lon: east })];
      sendCommand((view) => view.fitToCoordinates(corners, { animated: durationMs > 0 }));
    },
  });

  function handleMapReady() {
    // When a covered screen returns, Android restores the map's saved state and reports it ready
    // again. That can discard the command that was sent on the return.
    runLatestCommand();
    releaseCamera();
    reportRegion();
  }

  function reportRegion() {
    if (map.current) {
      readRegion(map.current).then((region) => {
        regionStore.setState(region, true);
        props.onRegionChange?.(region);
      }, ignoreUnmountedMap);
    }
  }

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={GOOGLE_STYLES[appearance.themeName]}
      userInterfaceStyle={appearance.themeName === 'day' ? 'light' : 'dark'}
      initialCamera={initialGoogleCamera}
      mapPadding={padding}
      minZoomLevel={ZOOM_LIMITS.min + GOOGLE_ZOOM_OFFSET}
      maxZoomLevel={ZOOM_LIMITS.max + GOOGLE_ZOOM_OFFSET}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={handleMapReady}
      onMapLoaded={() => {
        isLoaded.current = true;
        props.onLoad?.();
      }}
      onPress={({ nativeEvent }) => props.onPress?.(fromLatLng(nativeEvent.coordinate))}
      // A marker swallows the map's press, and the screen hit-tests markers itself.
      onMarkerPress={({ nativeEvent }) => props.onPress?.(fromLatLng(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => props.onLongPress?.(fromLatLng(nativeEvent.coordinate))}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) {
          latestCommand.current = null;
          props.onGestureStart?.();
        }
      }}
      onRegionChangeComplete={reportRegion}
    >
      <GoogleZones appearance={appearance} />
      <RegionContent regionStore={regionStore} appearance={appearance} markers={markers} />
      {overlays && <GoogleOverlays overlays={overlays} />}
      {draggablePin && (
        <ViewMarker
          identifier="pin"
          position={draggablePin.position}
          anchor={PIN_ANCHOR}
          draggable
          zIndex={5}
          onDragEnd={({ nativeEvent }) =>
            draggablePin.onDragEnd(fromLatLng(nativeEvent.coordinate))
          }
        >
          <MapPin />
        </ViewMarker>
      )}
    </MapView>
  );
}
