import { useDeferredValue, useMemo } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';
import { usePoints } from '../points/usePoints';
import type { UserPoint } from '../points/userPoint';
import { createMarkerIndex, type Marker, type MarkerIndex } from './markerIndex';
import { listPackPlaces, toPointPlace } from './places';
import type { MarkerWindow } from './viewport';

const NO_POINTS: readonly UserPoint[] = [];

/** `markerWindow` is null until the map is ready. */
export function useMarkers(markerWindow: MarkerWindow | null): {
  markers: Marker[];
  markerIndex: MarkerIndex;
} {
  const { content } = usePack();
  const language = useLanguage();
  const storedPoints = usePoints();
  // Indexing thousands of points must not delay the first map, or the screen that saves one.
  const points = useDeferredValue(
    markerWindow !== null && storedPoints.length > 0 ? storedPoints : NO_POINTS,
  );
  const markerIndex = useMemo(
    () => createMarkerIndex([...listPackPlaces(content, language), ...points.map(toPointPlace)]),
    [content, language, points],
  );
  const markers = useMemo(
    () => (markerWindow === null ? [] : markerIndex.listMarkers(markerWindow)),
    [markerIndex, markerWindow],
  );
  return { markers, markerIndex };
}
