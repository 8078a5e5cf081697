import { useEffect, useRef, useState } from 'react';

import type { LatLon } from '../../../contracts/common';
import type { MapCamera, MapContentProps } from '../../services/MapView';
import { useReducedMotion } from '../../ui/useReducedMotion';

const ZOOM = 13.5;
const CAMERA_DURATION_MS = 400;

/** Returns the props that keep a small map centred on a position. */
export function useCenteredCamera({
  lat,
  lon,
}: LatLon): Pick<MapContentProps, 'cameraRef' | 'initialCamera'> {
  const cameraRef = useRef<MapCamera>(null);
  const [initialCamera] = useState({ center: { lat, lon }, zoom: ZOOM });
  const durationMs = useReducedMotion() ? 0 : CAMERA_DURATION_MS;
  useEffect(() => {
    cameraRef.current?.moveTo({ center: { lat, lon } }, { durationMs });
  }, [lat, lon, durationMs]);
  return { cameraRef, initialCamera };
}
