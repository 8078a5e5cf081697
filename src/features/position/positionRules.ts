import { toKmh } from '../../geo/speed';
import type { Fix } from './fix';
import {
  measureHeadingDeg,
  measureSpeedMps,
  type MissingValueConvention,
  trimToBaseline,
} from './measureMotion';

export const MAX_FIX_AGE_MS = 10_000;
const SMOOTHING_SAMPLE_COUNT = 3;
const MIN_UNDER_WAY_SPEED_KMH = 2;

export interface PositionState {
  /** The latest fix. It is kept when it becomes stale. */
  fix: Fix | null;
  /** `poor`: the accuracy is worse than 50 m. `stale`: the fix is older than 10 s. */
  quality: 'none' | 'good' | 'poor' | 'stale';
  /** The smoothed speed, or null when it must be hidden. */
  speedMps: number | null;
  /** Held below 2 km/h. Null until the vessel has moved. */
  headingDeg: number | null;
  /** The speed is at least 2 km/h. */
  isUnderWay: boolean;
}

interface MotionHistory {
  /** The usable fixes since the baseline, oldest first. */
  recentFixes: readonly Fix[];
  /** The speeds of the latest usable fixes. Null marks a missing or discarded speed. */
  speedSamplesMps: readonly (number | null)[];
}

export interface TrackingState {
  position: PositionState;
  history: MotionHistory;
}

const EMPTY_HISTORY: MotionHistory = { recentFixes: [], speedSamplesMps: [] };
const HIDDEN_SPEED = { speedMps: null, isUnderWay: false };

export const INITIAL_TRACKING_STATE: TrackingState = {
  position: { fix: null, quality: 'none', headingDeg: null, ...HIDDEN_SPEED },
  history: EMPTY_HISTORY,
};

/** Returns the median. Of two samples it returns the lower, because the higher may be a spike. */
function calculateMedian(samples: readonly (number | null)[]): number | null {
  const values = samples.filter((sample) => sample !== null).sort((a, b) => a - b);
  return values[Math.floor((values.length - 1) / 2)] ?? null;
}

function isUnderWaySpeed(speedMps: number | null): boolean {
  return speedMps !== null && toKmh(speedMps) >= MIN_UNDER_WAY_SPEED_KMH;
}

function hasExpired({ recentFixes }: MotionHistory, timeMs: number): boolean {
  const latestFix = recentFixes[recentFixes.length - 1];
  return latestFix !== undefined && timeMs - latestFix.receivedAtMs > MAX_FIX_AGE_MS;
}

export function applyFix(
  state: TrackingState,
  fix: Fix,
  convention: MissingValueConvention,
): TrackingState {
  if (!fix.isUsable) {
    return { ...state, position: { ...state.position, fix, quality: 'poor', ...HIDDEN_SPEED } };
  }
  const history = hasExpired(state.history, fix.receivedAtMs) ? EMPTY_HISTORY : state.history;
  const recentFixes = trimToBaseline(fix, history.recentFixes);
  const sampleMps = measureSpeedMps(fix, recentFixes, convention);
  const speedSamplesMps = [...history.speedSamplesMps, sampleMps].slice(-SMOOTHING_SAMPLE_COUNT);
  const speedMps = calculateMedian(speedSamplesMps);
  const isUnderWay = isUnderWaySpeed(speedMps);
  // The median lags by one fix, so a fix at rest can arrive while `isUnderWay` is still true.
  const hasHeading = isUnderWay && isUnderWaySpeed(sampleMps);
  const measuredHeadingDeg = hasHeading ? measureHeadingDeg(fix, recentFixes, convention) : null;
  const headingDeg = measuredHeadingDeg ?? state.position.headingDeg;
  return {
    position: { fix, quality: 'good', speedMps, headingDeg, isUnderWay },
    history: { recentFixes: [...recentFixes, fix], speedSamplesMps },
  };
}

export function expireFix(state: TrackingState): TrackingState {
  if (state.position.fix === null) {
    return state;
  }
  return {
    position: { ...state.position, quality: 'stale', ...HIDDEN_SPEED },
    history: EMPTY_HISTORY,
  };
}
