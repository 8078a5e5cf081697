import { createStore } from 'zustand/vanilla';

import type { CoreRuntime } from '../../app/coreRuntime';
import type { ReadableStore } from '../../services/ReadableStore';
import type { PositionTracker } from '../position/positionTracker';

export interface ZoneStatus {
  /** The most urgent zone alert, which `ZoneBanner` shows. */
  alert: { kind: 'speeding' | 'closed_area' | 'advance_warning' } | null;
  isOutsideCoverage: boolean;
}

export interface ZoneMonitor extends ReadableStore<ZoneStatus> {
  dispose(): void;
}

export function createZoneMonitor(
  _core: CoreRuntime,
  _positionTracker: PositionTracker,
): ZoneMonitor {
  return {
    ...createStore<ZoneStatus>(() => ({ alert: null, isOutsideCoverage: false })),
    dispose() {},
  };
}
