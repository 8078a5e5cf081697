import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useRuntime } from './useRuntime';

/** Returns the wall-clock time, updated every `intervalMs` only while the screen has the focus. */
export function useFocusedWallTime(intervalMs: number): number {
  const { appLifecycle, clock } = useRuntime().services;
  const [wallTimeMs, setWallTimeMs] = useState(() => clock.getWallTimeMs());
  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setWallTimeMs(clock.getWallTimeMs());
      const cancelInterval = clock.startInterval(updateTime, intervalMs);
      const unsubscribe = appLifecycle.subscribe(updateTime);
      updateTime();
      return () => {
        cancelInterval();
        unsubscribe();
      };
    }, [appLifecycle, clock, intervalMs]),
  );
  return wallTimeMs;
}
