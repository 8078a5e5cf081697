/**
 * Compares two wall-clock times. The distance counts in both directions, so that a time saved
 * while the device's clock was far ahead does not stay recent until that date arrives.
 */
export function isRecent(timeMs: number, nowMs: number, maxAgeMs: number): boolean {
  return Math.abs(nowMs - timeMs) < maxAgeMs;
}
