import type { Runtime } from '../../app/runtime';
import { calculateLakeArea, isInBounds } from '../../geo/bounds';
import type { Fix } from '../position/fix';

type PositionStores = Pick<Runtime, 'packStore' | 'positionTracker'>;

/** Returns the latest fix, or null if there is none or it lies outside the app's coverage. */
export function getLakePosition({ packStore, positionTracker }: PositionStores): Fix | null {
  const { fix } = positionTracker.getState();
  const lakeArea = calculateLakeArea(packStore.getState().pack.content.lake.bounds);
  return fix !== null && isInBounds(fix, lakeArea) ? fix : null;
}

/** Like `getLakePosition`, but null for a poor or stale fix, which can lie kilometres off. */
export function getReliableLakePosition(runtime: PositionStores): Fix | null {
  return runtime.positionTracker.getState().quality === 'good' ? getLakePosition(runtime) : null;
}
