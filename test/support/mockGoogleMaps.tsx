import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** What the mock of react-native-maps received. `renders` holds component names. */
export const googleMapsRecording = { renders: [], cameraCalls: [] };

export function resetGoogleMapsRecording() {
  Object.assign(googleMapsRecording, { renders: [], cameraCalls: [] });
}

function recordCall(name) {
  return (...parameters) => googleMapsRecording.cameraCalls.push([name, ...parameters]);
}

/** Like the library's, it mounts its children only after `onMapReady`. Its camera stands still. */
function MapView({ ref, children, onMapReady, ...props }) {
  googleMapsRecording.renders.push('map');
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude } = props.initialCamera.center;
  useImperativeHandle(ref, () => ({
    animateCamera: recordCall('animateCamera'),
    setCamera: recordCall('setCamera'),
    fitToCoordinates: recordCall('fitToCoordinates'),
    getCamera: async () => props.initialCamera,
    getMapBoundaries: async () => ({
      southWest: { latitude: latitude - 0.01, longitude: longitude - 0.01 },
      northEast: { latitude: latitude + 0.01, longitude: longitude + 0.01 },
    }),
  }));

  function handleMapReady() {
    setIsReady(true);
    onMapReady();
  }

  return (
    <View {...props} onMapReady={handleMapReady}>
      {isReady && children}
    </View>
  );
}

function createFeatureComponent(name) {
  return function Feature(props) {
    googleMapsRecording.renders.push(name);
    return <View testID={props.identifier ?? name} {...props} />;
  };
}

export const googleMapsModule = {
  __esModule: true,
  default: MapView,
  PROVIDER_GOOGLE: 'google',
  Circle: createFeatureComponent('circle'),
  Marker: createFeatureComponent('marker'),
  Polygon: createFeatureComponent('polygon'),
  Polyline: createFeatureComponent('polyline'),
};
