import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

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
  const { appLifecycle, clock, crashReporter, mapViews } = services;
  const [baseMap] = useSetting('baseMap');
  const GoogleMap = baseMap === 'google' ? mapViews.GoogleMap : null;
  const isGoogle = GoogleMap !== null;
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isFocused = useIsFocused();
  const isForeground = useStore(appLifecycle, (state) => state.isForeground);
  // A hidden map loads no tiles, so its time does not count.
  const isLoading = isGoogle && !isLoaded && isFocused && isForeground;

  if (isLoaded && !isGoogle) {
    setIsLoaded(false);
  }

  useEffect(() => {
    function fallBackToChart() {
      crashReporter.reportError('google_map_timeout');
      setHasTimedOut(true);
      void settingsStore.updateSettings({ baseMap: 'chart' });
    }
    return isLoading ? clock.startTimeout(fallBackToChart, GOOGLE_MAP_TIMEOUT_MS) : undefined;
  }, [isLoading, clock, crashReporter, settingsStore]);

  useEffect(
    () =>
      hasTimedOut ? clock.startTimeout(() => setHasTimedOut(false), NOTICE_DURATION_MS) : undefined,
    [hasTimedOut, clock],
  );

  return {
    BaseMap: GoogleMap ?? mapViews.ChartMap,
    onLoad: () => setIsLoaded(isGoogle),
    hasTimedOut: hasTimedOut && !isGoogle,
  };
}
