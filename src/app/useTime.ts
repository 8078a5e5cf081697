import { useEffect, useReducer } from 'react';

import { useRuntime } from './useRuntime';

/** Returns the present time, and re-renders the component every `intervalMs`. */
export function useTime(intervalMs: number): { wallTimeMs: number; monotonicTimeMs: number } {
  const { appLifecycle, clock } = useRuntime().services;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => clock.startInterval(requestRender, intervalMs), [clock, intervalMs]);
  // Timers pause in the background, so the time is outdated on return.
  useEffect(() => appLifecycle.subscribe(requestRender), [appLifecycle]);
  return { wallTimeMs: clock.getWallTimeMs(), monotonicTimeMs: clock.getMonotonicTimeMs() };
}
