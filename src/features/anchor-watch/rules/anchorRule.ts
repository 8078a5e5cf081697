import type { LatLon } from '../../../../contracts/common';
import { calculateDistanceM } from '../../../geo/sphere';
import type { Fix } from '../../position/fix';

export const REQUIRED_OUTSIDE_FIX_COUNT = 3;
const GPS_TIMEOUT_MS = 60_000;
const SILENCE_DURATION_MS = 60_000;
/** Long enough for a launch to reach the foreground and confirm the background service. */
const INTERRUPTION_TIMEOUT_MS = 10_000;

/** In descending priority. `interrupted`: the watch cannot run with the screen off. */
export const ALARM_REASONS = ['dragging', 'interrupted', 'gps_lost'] as const;
export type AlarmReason = (typeof ALARM_REASONS)[number];

export interface Ring {
  center: LatLon;
  radiusM: number;
}

/** The state of a watch that is not off. All times are monotonic. */
export interface WatchState {
  ring: Ring;
  /** Null while Armed. An alarm stays set after its cause has ended, until it is silenced. */
  alarmReason: AlarmReason | null;
  outsideFixCount: number;
  lastUsableFixAtMs: number;
  interruptedAtMs: number | null;
  silencedUntilMs: Partial<Record<AlarmReason, number>>;
}

export type WatchEvent =
  | { type: 'fix'; fix: Fix }
  | { type: 'ring_changed'; ring: Ring }
  | { type: 'timeout' | 'silenced' | 'interrupted' | 'resumed' };

export function createWatchState(ring: Ring, lastUsableFixAtMs: number): WatchState {
  return {
    ring,
    alarmReason: null,
    outsideFixCount: 0,
    lastUsableFixAtMs,
    interruptedAtMs: null,
    silencedUntilMs: {},
  };
}

export function calculateThresholdM(
  ring: Pick<Ring, 'radiusM'>,
  fix: Pick<Fix, 'accuracyM'>,
): number {
  return ring.radiusM + fix.accuracyM;
}

function applyFix(state: WatchState, fix: Fix, nowMs: number): WatchState {
  if (!fix.isUsable) {
    return state;
  }
  const isOutside =
    calculateDistanceM(state.ring.center, fix) > calculateThresholdM(state.ring, fix);
  return {
    ...state,
    outsideFixCount: isOutside ? state.outsideFixCount + 1 : 0,
    lastUsableFixAtMs: nowMs,
  };
}

function silenceAlarm(state: WatchState, nowMs: number): WatchState {
  if (state.alarmReason === null) {
    return state;
  }
  return {
    ...state,
    alarmReason: null,
    silencedUntilMs: { ...state.silencedUntilMs, [state.alarmReason]: nowMs + SILENCE_DURATION_MS },
  };
}

function applyEvent(state: WatchState, event: WatchEvent, nowMs: number): WatchState {
  switch (event.type) {
    case 'fix':
      return applyFix(state, event.fix, nowMs);
    case 'ring_changed':
      return { ...state, ring: event.ring, outsideFixCount: 0 };
    case 'silenced':
      return silenceAlarm(state, nowMs);
    case 'interrupted':
      return { ...state, interruptedAtMs: state.interruptedAtMs ?? nowMs };
    case 'resumed':
      // A watch resumes only in the foreground, so the user is already awake.
      return {
        ...state,
        interruptedAtMs: null,
        alarmReason: state.alarmReason === 'interrupted' ? null : state.alarmReason,
      };
    case 'timeout':
      return state;
  }
}

/** Returns when `reason` raises the alarm if no further event arrives, or Infinity for never. */
function getDueTimeMs(state: WatchState, reason: AlarmReason): number {
  const causeTimesMs = {
    dragging: state.outsideFixCount >= REQUIRED_OUTSIDE_FIX_COUNT ? -Infinity : Infinity,
    interrupted: (state.interruptedAtMs ?? Infinity) + INTERRUPTION_TIMEOUT_MS,
    gps_lost: state.lastUsableFixAtMs + GPS_TIMEOUT_MS,
  };
  return Math.max(causeTimesMs[reason], state.silencedUntilMs[reason] ?? -Infinity);
}

export function reduceWatch(state: WatchState, event: WatchEvent, nowMs: number): WatchState {
  const nextState = applyEvent(state, event, nowMs);
  const alarmReason = ALARM_REASONS.find(
    (reason) => reason === nextState.alarmReason || getDueTimeMs(nextState, reason) <= nowMs,
  );
  return { ...nextState, alarmReason: alarmReason ?? null };
}

/** Returns when the next `timeout` event is needed, or Infinity if none is. */
export function getNextTimeoutMs(state: WatchState, nowMs: number): number {
  const dueTimesMs = ALARM_REASONS.map((reason) => getDueTimeMs(state, reason));
  return Math.min(...dueTimesMs.filter((dueTimeMs) => dueTimeMs > nowMs));
}
