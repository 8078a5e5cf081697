import type { Runtime } from '../../app/runtime';
import { calculateLakeArea, isInBounds } from '../../geo/bounds';
import type { Fix } from '../position/fix';

/** Returns the latest fix, or null if there is none or it lies outside the app's coverage. */
export function getLakePosition({
  packStore,
  positionTracker,
}: Pick<Runtime, 'packStore' | 'positionTracker'>): Fix | null {
  const { fix } = positionTracker.getState();
  const lakeArea = calculateLakeArea(packStore.getState().pack.content.lake.bounds);
  return fix !== null && isInBounds(fix, lakeArea) ? fix : null;
}
