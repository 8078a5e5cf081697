import type { Zone } from '../../../contracts/zone';

const TRIGGER_MARGIN_KMH = 1;
const TRIGGER_DELAY_MS = 5_000;
const CLEAR_DELAY_MS = 5_000;

export type SpeedZone = Zone & { speedLimitKmh: number };

export interface SpeedWarningState {
  /** The zone whose limit is broken, or null while there is no warning. */
  zone: SpeedZone | null;
  /** Since when the condition for the next transition has held without interruption. */
  pendingSinceMs: number | null;
}

interface SpeedReading {
  /** The zone with the lowest limit that binds the craft at its position. */
  zone: SpeedZone | null;
  speedKmh: number;
  timeMs: number;
}

export const NO_SPEED_WARNING: SpeedWarningState = { zone: null, pendingSinceMs: null };

export function isSpeedZone(zone: Zone): zone is SpeedZone {
  return zone.speedLimitKmh !== null;
}

export function updateSpeedWarning(
  state: SpeedWarningState,
  { zone, speedKmh, timeMs }: SpeedReading,
): SpeedWarningState {
  const isActive = state.zone !== null;
  const marginKmh = isActive ? 0 : TRIGGER_MARGIN_KMH;
  const isTooFast = zone !== null && speedKmh > zone.speedLimitKmh + marginKmh;
  const settledState = isTooFast ? { zone, pendingSinceMs: null } : NO_SPEED_WARNING;
  if (isTooFast === isActive) {
    return settledState;
  }
  const pendingSinceMs = state.pendingSinceMs ?? timeMs;
  const delayMs = isActive ? CLEAR_DELAY_MS : TRIGGER_DELAY_MS;
  return timeMs - pendingSinceMs >= delayMs ? settledState : { ...state, pendingSinceMs };
}
