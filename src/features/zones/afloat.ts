import type { LakeLocation } from './lakeIndex';

/** Longer than a car takes to cross the lake's longest bridge. */
const LAND_MEMORY_MS = 15_000;
const MIN_BRIDGE_SPEED_KMH = 30;
const MAX_HARBOUR_SPEED_KMH = 20;
const MAX_LAUNCH_SPEED_KMH = 10;

/** Tells a vessel from a car or train, whose fixes also fall on the shore and on bridges. */
export interface AfloatState {
  isAfloat: boolean;
  /** The time of the latest fix that was ashore and not in a harbour. */
  lastOnLandAtMs: number | null;
}

export const INITIAL_AFLOAT_STATE: AfloatState = { isAfloat: false, lastOnLandAtMs: null };

export function updateAfloatState(
  { lastOnLandAtMs }: AfloatState,
  reading: { surface: LakeLocation['surface']; speedKmh: number; timeMs: number },
): AfloatState {
  const { surface, speedKmh, timeMs } = reading;
  const wasOnLand = lastOnLandAtMs !== null && timeMs - lastOnLandAtMs < LAND_MEMORY_MS;
  if (surface === 'water') {
    return { isAfloat: !wasOnLand || speedKmh < MIN_BRIDGE_SPEED_KMH, lastOnLandAtMs };
  }
  const maxSpeedKmh = wasOnLand ? MAX_LAUNCH_SPEED_KMH : MAX_HARBOUR_SPEED_KMH;
  return surface === 'shore' && speedKmh <= maxSpeedKmh
    ? { isAfloat: true, lastOnLandAtMs }
    : { isAfloat: false, lastOnLandAtMs: timeMs };
}
