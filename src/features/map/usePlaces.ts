import { useDeferredValue, useMemo } from 'react';

import { useLanguage } from '../../i18n/useLanguage';
import { usePack } from '../content-pack/usePack';
import { usePoints } from '../points/usePoints';
import { listPackPlaces, type Place, toPointPlace } from './places';

/** Returns every place, in descending priority for a marker: the user's points come first. */
export function usePlaces(): Place[] {
  const { content } = usePack();
  const language = useLanguage();
  // Clustering thousands of points must not delay the screen that saves one.
  const points = useDeferredValue(usePoints());
  return useMemo(
    () => [...points.map(toPointPlace), ...listPackPlaces(content, language)],
    [content, language, points],
  );
}
