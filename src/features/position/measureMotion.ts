import { toKmh } from '../../geo/speed';
import { calculateBearingDeg, calculateDistanceM } from '../../geo/sphere';
import type { LocationSource } from '../../services/LocationSource';
import type { Fix } from './fix';

const BASELINE_AGE_MS = 5_000;
const MAX_DERIVED_SPEED_KMH = 150;

export type MissingValueConvention = LocationSource['missingValueConvention'];

function isBaselineFor(fix: Fix, earlierFix: Fix): boolean {
  return fix.receivedAtMs - earlierFix.receivedAtMs >= BASELINE_AGE_MS;
}

/** Drops the fixes before the baseline of `fix`, which is the latest fix at least 5 s older. */
export function trimToBaseline(fix: Fix, earlierFixes: readonly Fix[]): Fix[] {
  const oldFixCount = earlierFixes.filter((earlierFix) => isBaselineFor(fix, earlierFix)).length;
  return earlierFixes.slice(Math.max(0, oldFixCount - 1));
}

function hasMovedSinceBaseline(fix: Fix, [baseline]: readonly Fix[]): boolean {
  return (
    baseline !== undefined &&
    isBaselineFor(fix, baseline) &&
    calculateDistanceM(baseline, fix) > baseline.accuracyM + fix.accuracyM
  );
}

function isReported(value: number): boolean {
  return Number.isFinite(value) && value >= 0;
}

function deriveSpeedMps(fix: Fix, previousFix: Fix | undefined): number | null {
  if (previousFix === undefined || fix.timestampMs <= previousFix.timestampMs) {
    return null;
  }
  const durationS = (fix.timestampMs - previousFix.timestampMs) / 1_000;
  const speedMps = calculateDistanceM(previousFix, fix) / durationS;
  return toKmh(speedMps) > MAX_DERIVED_SPEED_KMH ? null : speedMps;
}

/** Returns the reported speed, or else the derived one. `recentFixes` is trimmed to the baseline. */
export function measureSpeedMps(
  fix: Fix,
  recentFixes: readonly Fix[],
  convention: MissingValueConvention,
): number | null {
  const isMissing =
    !isReported(fix.speedMps) ||
    (convention === 'zero' && fix.speedMps === 0 && hasMovedSinceBaseline(fix, recentFixes));
  return isMissing ? deriveSpeedMps(fix, recentFixes[recentFixes.length - 1]) : fix.speedMps;
}

/** Returns the reported heading, or else the bearing from the oldest of `recentFixes`. */
export function measureHeadingDeg(
  fix: Fix,
  [oldestFix]: readonly Fix[],
  convention: MissingValueConvention,
): number | null {
  const isMissing = !isReported(fix.headingDeg) || (convention === 'zero' && fix.headingDeg === 0);
  if (!isMissing) {
    return fix.headingDeg;
  }
  return oldestFix === undefined ? null : calculateBearingDeg(oldestFix, fix);
}
