import { Children, cloneElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** What the mock of @maplibre/maplibre-react-native received. `renders` holds component IDs. */
export const mapLibreRecording = { renders: [], stops: [], isCameraMounted: false };

export const MAPLIBRE_VIEW_STATE = { center: [8.4, 47], zoom: 12, bounds: [8.3, 46.9, 8.5, 47.1] };

export function resetMapLibreRecording() {
  Object.assign(mapLibreRecording, { renders: [], stops: [], isCameraMounted: false });
}

function MapLibreMap({ ref, ...props }) {
  mapLibreRecording.renders.push('map');
  useImperativeHandle(ref, () => ({ getViewState: async () => MAPLIBRE_VIEW_STATE }));
  return <View {...props} />;
}

/** Like the library's, it throws until the native camera exists. */
function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({
    setStop(stop) {
      if (!mapLibreRecording.isCameraMounted) {
        throw new Error('NativeCameraComponent ref is null');
      }
      mapLibreRecording.stops.push(stop);
      return Promise.resolve();
    },
  }));
  return <View testID="camera" {...props} />;
}

/** Like the library's, it clones its layers to pass them its ID. */
function GeoJSONSource({ children, ...props }) {
  mapLibreRecording.renders.push(`source-${props.id}`);
  return (
    <View testID={`source-${props.id}`} {...props}>
      {Children.map(children, (layer) => cloneElement(layer, { source: props.id }))}
    </View>
  );
}

function Layer(props) {
  mapLibreRecording.renders.push(`layer-${props.id}`);
  return <View testID={`layer-${props.id}`} {...props} />;
}

function ViewAnnotation(props) {
  return <View testID={props.id} {...props} />;
}

export const mapLibreModule = { Map: MapLibreMap, Camera, GeoJSONSource, Layer, ViewAnnotation };
