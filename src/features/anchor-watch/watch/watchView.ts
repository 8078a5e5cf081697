import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Fix } from '../../position/fix';
import type { AlarmReason, Ring } from '../rules/anchorRule';
import { DEFAULT_RADIUS_M } from '../rules/radius';
import type { DeviceStatus } from '../rules/readiness';
import type { SwingTrack } from '../rules/swingTrack';

/** What the user must acknowledge. The times of a gap are wall-clock times. */
export type WatchReport =
  { kind: 'gap'; startMs: number; endMs: number } | { kind: 'unreadable' | 'stopNotSaved' };

export interface AnchorWatchView {
  state: 'off' | 'armed' | 'alarm';
  /** Null while the watch is off. */
  ring: Ring | null;
  lastDistanceM: number | null;
  alarmReason: AlarmReason | null;
  /** Wall-clock time. */
  armedAtMs: number | null;
  /** The monotonic time at which the latest silence ends. */
  silencedUntilMs: number | null;
  /** The watch is on, but not confirmed to run with the screen off. */
  isInterrupted: boolean;
  track: SwingTrack;
  isArming: boolean;
  isTestingAlarm: boolean;
  /** The latest fix, and the latest usable one. Both are also kept while the watch is off. */
  latestFix: Fix | null;
  usableFix: Fix | null;
  device: DeviceStatus;
  lastRadiusM: number;
  hasConfirmedAlarmTest: boolean;
  isSaveFailing: boolean;
  isWatchdogFailing: boolean;
  report: WatchReport | null;
}

export type ViewStore = StoreApi<AnchorWatchView>;

export const OFF_VIEW = {
  state: 'off',
  ring: null,
  lastDistanceM: null,
  alarmReason: null,
  armedAtMs: null,
  silencedUntilMs: null,
  isInterrupted: false,
  track: [],
  isWatchdogFailing: false,
} satisfies Partial<AnchorWatchView>;

export function createViewStore(): ViewStore {
  return createStore<AnchorWatchView>(() => ({
    ...OFF_VIEW,
    isArming: false,
    isTestingAlarm: false,
    latestFix: null,
    usableFix: null,
    device: { settings: null, battery: null, volume: null },
    lastRadiusM: DEFAULT_RADIUS_M,
    hasConfirmedAlarmTest: false,
    isSaveFailing: false,
    report: null,
  }));
}
