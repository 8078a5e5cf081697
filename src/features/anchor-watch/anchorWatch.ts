import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';

export interface AnchorWatchView {
  state: 'off' | 'armed' | 'alarm';
  /** Null while the watch is off. */
  ring: { center: LatLon; radiusM: number } | null;
  lastDistanceM: number | null;
}

export interface AnchorWatch extends ReadableStore<AnchorWatchView> {
  /** Ends this process's part in the watch, as termination would. The saved state stays. */
  dispose(): void;
}

export async function openAnchorWatch(_core: CoreRuntime): Promise<AnchorWatch> {
  return {
    ...createStore<AnchorWatchView>(() => ({ state: 'off', ring: null, lastDistanceM: null })),
    dispose() {},
  };
}
