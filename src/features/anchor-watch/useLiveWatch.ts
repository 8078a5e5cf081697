import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import type { AnchorWatchView } from './watch/watchView';

const TICK_INTERVAL_MS = 1_000;

export interface LiveWatch extends AnchorWatchView {
  /** Monotonic time. */
  nowMs: number;
}

/** Follows the watch and the clock only while visible, to avoid renders in the background. */
export function useLiveWatch(isFocused: boolean): LiveWatch {
  const { anchorWatch, services } = useRuntime();
  const { appLifecycle, clock } = services;
  const isVisible = useStore(appLifecycle, (state) => state.isForeground) && isFocused;
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const unsubscribe = anchorWatch.subscribe(requestRender);
    const cancelTicks = clock.startInterval(requestRender, TICK_INTERVAL_MS);
    // The watch may have changed between the render and this effect.
    requestRender();
    return () => {
      unsubscribe();
      cancelTicks();
    };
  }, [anchorWatch, clock, isVisible]);

  return { ...anchorWatch.getState(), nowMs: clock.getMonotonicTimeMs() };
}
