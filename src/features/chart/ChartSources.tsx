import { type ComponentType, memo, useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapOverlays, MapViewProps } from '../../services/MapView';
import type { ReadableStore } from '../../services/ReadableStore';
import type { ThemeName } from '../../ui/theme/colors';
import { createLabelSource } from './style/labelSource';
import type { ChartSource } from './style/layerParts';
import { createMarkerLayers, createMarkerFeatures } from './style/markerSource';
import { createOverlayFeatures } from './style/overlayFeatures';
import { createOverlayLayers } from './style/overlayLayers';
import { createSearchedBanSource } from './style/searchedBanSource';
import { createWaterSource } from './style/waterSource';

interface SourceRenderer {
  /** Adds one source to the engine's map, above the sources that were mounted before it. */
  Source: ComponentType<ChartSource>;
}

interface OverlaySourceProps extends SourceRenderer {
  overlays: ReadableStore<MapOverlays>;
  themeName: ThemeName;
}

/** The only part of a map that renders for a new fix. */
function OverlaySource({ Source, overlays, themeName }: OverlaySourceProps) {
  const state = useStore(overlays);
  const features = useMemo(() => createOverlayFeatures(state), [state]);
  const layers = useMemo(() => createOverlayLayers(themeName), [themeName]);
  return <Source id="overlays" data={features} tolerance={0} layers={layers} />;
}

type ChartSourcesProps = SourceRenderer & Pick<MapViewProps, 'appearance' | 'markers' | 'overlays'>;

/** Everything that a MapLibre engine draws above the style, from the bottom to the top. */
export const ChartSources = memo(function ChartSourceList(props: ChartSourcesProps) {
  const { Source, appearance, markers, overlays } = props;
  const { themeName } = appearance;
  const water = useMemo(() => createWaterSource(appearance), [appearance]);
  const searchedBan = useMemo(() => createSearchedBanSource(appearance), [appearance]);
  const labels = useMemo(() => createLabelSource(appearance), [appearance]);
  const markerFeatures = useMemo(() => createMarkerFeatures(markers), [markers]);
  const markerLayers = useMemo(() => createMarkerLayers(themeName), [themeName]);
  return (
    <>
      <Source {...water} />
      <Source {...searchedBan} />
      <Source {...labels} />
      <Source id="markers" data={markerFeatures} layers={markerLayers} />
      {overlays && <OverlaySource Source={Source} overlays={overlays} themeName={themeName} />}
    </>
  );
});
