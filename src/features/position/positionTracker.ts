import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';
import type { Fix } from './fix';

export interface PositionState {
  /** The latest fix. It is kept when it becomes stale. */
  fix: Fix | null;
  /** `poor`: the accuracy is worse than 50 m. `stale`: the fix is older than 10 s. */
  quality: 'none' | 'good' | 'poor' | 'stale';
  /** The smoothed speed, or null when it must be hidden. */
  speedMps: number | null;
  /** Held below 2 km/h. Null until the vessel has moved. */
  headingDeg: number | null;
  /** The speed is at least 2 km/h. */
  isUnderWay: boolean;
}

export interface PositionTracker extends ReadableStore<PositionState> {
  dispose(): void;
}

export function createPositionTracker(_core: CoreRuntime): PositionTracker {
  const store = createStore<PositionState>(() => ({
    fix: null,
    quality: 'none',
    speedMps: null,
    headingDeg: null,
    isUnderWay: false,
  }));
  return { ...store, dispose() {} };
}
