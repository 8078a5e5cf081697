import type { LakeLocation } from './lakeIndex';

/** Longer than a car takes to cross the lake's longest bridge. */
const RECENT_LAND_MS = 15_000;
/** Position noise can put a vessel's fixes ashore for this long. */
const MAX_OUTLIER_DURATION_MS = 3_000;
const MIN_BRIDGE_SPEED_KMH = 30;
const MAX_HARBOUR_SPEED_KMH = 20;
const MAX_LAUNCH_SPEED_KMH = 10;

/** Tells a vessel from a car or train, whose fixes also fall on the shore and on bridges. */
export interface AfloatState {
  /** `outlier`: the fix is ashore, but the vessel was afloat at most 3 s before. */
  status: 'afloat' | 'outlier' | 'on_land';
  lastAfloatAtMs: number;
  /** The time of the latest fix that was ashore, and neither in a harbour nor an outlier. */
  lastOnLandAtMs: number;
}

export const INITIAL_AFLOAT_STATE: AfloatState = {
  status: 'on_land',
  lastAfloatAtMs: -Infinity,
  lastOnLandAtMs: -Infinity,
};

export function updateAfloatState(
  state: AfloatState,
  reading: { surface: LakeLocation['surface']; speedKmh: number; timeMs: number },
): AfloatState {
  const { surface, speedKmh, timeMs } = reading;
  const wasOnLand = timeMs - state.lastOnLandAtMs < RECENT_LAND_MS;
  const isOnBridge = surface === 'water' && wasOnLand && speedKmh >= MIN_BRIDGE_SPEED_KMH;
  if (isOnBridge) {
    return { ...state, status: 'on_land' };
  }
  const maxHarbourSpeedKmh = wasOnLand ? MAX_LAUNCH_SPEED_KMH : MAX_HARBOUR_SPEED_KMH;
  if (surface === 'water' || (surface === 'shore' && speedKmh <= maxHarbourSpeedKmh)) {
    return { ...state, status: 'afloat', lastAfloatAtMs: timeMs };
  }
  const isOutlier = !wasOnLand && timeMs - state.lastAfloatAtMs <= MAX_OUTLIER_DURATION_MS;
  return isOutlier
    ? { ...state, status: 'outlier' }
    : { ...state, status: 'on_land', lastOnLandAtMs: timeMs };
}
