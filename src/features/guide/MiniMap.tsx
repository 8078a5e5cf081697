import { useMemo } from 'react';

import type { MarkerIcon } from '../../services/MapView';
import { LakeMap } from '../chart/LakeMap';
import type { Destination } from '../go-to/goToStore';

const ZOOM = 13;

/** A map centred on one place. */
export function MiniMap({ place, icon }: { place: Destination; icon: MarkerIcon }) {
  const { lat, lon, name } = place;
  const markers = useMemo(
    () => [{ key: icon, icon, label: name, lat, lon }],
    [icon, name, lat, lon],
  );
  return <LakeMap initialCamera={{ center: { lat, lon }, zoom: ZOOM }} markers={markers} />;
}
