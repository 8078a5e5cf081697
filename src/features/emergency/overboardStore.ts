import { createStore } from 'zustand/vanilla';

import type { LatLon } from '../../../contracts/common';
import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';
import type { PositionTracker } from '../position/positionTracker';

export type OverboardStore = ReadableStore<{ mark: LatLon | null }>;

export async function openOverboardStore(
  _core: CoreRuntime,
  _positionTracker: PositionTracker,
): Promise<OverboardStore> {
  return createStore(() => ({ mark: null }));
}
