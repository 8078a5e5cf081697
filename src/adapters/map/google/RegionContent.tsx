import { useStore } from 'zustand';

import type { MapRegion, MapViewProps } from '../../../services/MapView';
import type { ReadableStore } from '../../../services/ReadableStore';
import { GoogleMarkers } from './GoogleMarkers';
import { GoogleHatching } from './GoogleZones';
import { calculateHatchWindow } from './hatching';

/** Google does not hide colliding markers, so names appear later than on the chart. */
const GOOGLE_MARKER_NAME_MIN_ZOOM = 13;

interface RegionContentProps extends Pick<MapViewProps, 'appearance' | 'markers'> {
  regionStore: ReadableStore<MapRegion | null>;
}

/** What depends on the region. A following camera changes that with every fix. */
export function RegionContent({ regionStore, appearance, markers }: RegionContentProps) {
  const region = useStore(regionStore);
  if (region === null) {
    return null;
  }
  const { bounds, zoom } = region;
  return (
    <>
      <GoogleHatching appearance={appearance} {...calculateHatchWindow(bounds, zoom)} />
      <GoogleMarkers markers={markers} hasNames={zoom >= GOOGLE_MARKER_NAME_MIN_ZOOM} />
    </>
  );
}
