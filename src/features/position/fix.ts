import type { RawFix } from '../../services/LocationSource';

const MAX_USABLE_ACCURACY_M = 50;
const MAX_FIRST_FIX_OFFSET_MS = 10_000;

/** A new fix with a valid position. Its speed and heading are still as the platform reports. */
export interface Fix extends RawFix {
  /** Monotonic time. */
  receivedAtMs: number;
  /** False if the accuracy is worse than 50 m. */
  isUsable: boolean;
}

interface Receipt {
  /** The timestamp of the subscription's previous fix, or null for its first. */
  previousTimestampMs: number | null;
  wallTimeMs: number;
  monotonicTimeMs: number;
}

function hasValidValues({ timestampMs, lat, lon, accuracyM }: RawFix): boolean {
  return (
    [timestampMs, lat, lon, accuracyM].every(Number.isFinite) &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    accuracyM >= 0
  );
}

/** A first fix may come from the platform's cache, and real receivers repeat timestamps. */
function isNewFix({ timestampMs }: RawFix, { previousTimestampMs, wallTimeMs }: Receipt): boolean {
  return previousTimestampMs === null
    ? Math.abs(timestampMs - wallTimeMs) <= MAX_FIRST_FIX_OFFSET_MS
    : timestampMs !== previousTimestampMs;
}

/** Returns null for a fix that is invalid, repeated or cached. */
export function acceptFix(rawFix: RawFix, receipt: Receipt): Fix | null {
  if (!hasValidValues(rawFix) || !isNewFix(rawFix, receipt)) {
    return null;
  }
  return {
    ...rawFix,
    receivedAtMs: receipt.monotonicTimeMs,
    isUsable: rawFix.accuracyM <= MAX_USABLE_ACCURACY_M,
  };
}
