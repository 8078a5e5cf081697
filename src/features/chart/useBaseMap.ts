import { useEffect, useState } from 'react';

import { useRuntime } from '../../app/useRuntime';
import { useSetting } from '../settings/useSetting';

const GOOGLE_MAP_TIMEOUT_MS = 10_000;
const NOTICE_DURATION_MS = 8_000;

/**
 * Chooses the base map. Google's SDK reports neither a refused key nor a missing network, so a
 * Google map that has not loaded in time gives way to the chart.
 */
export function useBaseMap() {
  const { services, settingsStore } = useRuntime();
  const { clock, crashReporter, mapViews } = services;
  const [baseMap] = useSetting('baseMap');
  const GoogleMap = baseMap === 'google' ? mapViews.GoogleMap : null;
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (GoogleMap === null) {
      setIsLoaded(false);
      return undefined;
    }
    setHasTimedOut(false);
    if (isLoaded) {
      return undefined;
    }
    return clock.startTimeout(() => {
      crashReporter.reportError('google_map_timeout');
      setHasTimedOut(true);
      void settingsStore.updateSettings({ baseMap: 'chart' });
    }, GOOGLE_MAP_TIMEOUT_MS);
  }, [GoogleMap, isLoaded, clock, crashReporter, settingsStore]);

  useEffect(
    () =>
      hasTimedOut ? clock.startTimeout(() => setHasTimedOut(false), NOTICE_DURATION_MS) : undefined,
    [hasTimedOut, clock],
  );

  return {
    BaseMap: GoogleMap ?? mapViews.ChartMap,
    onLoad: GoogleMap ? () => setIsLoaded(true) : undefined,
    hasTimedOut,
  };
}
