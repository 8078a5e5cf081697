import { useStore } from 'zustand';

import { useRuntime } from '../../app/useRuntime';
import { type BannerKind, selectBanner } from './selectBanner';

export function useBanner(): BannerKind | null {
  const { overboardStore, permissionStore, positionTracker, zoneMonitor } = useRuntime();
  return selectBanner({
    zoneAlertKind: useStore(zoneMonitor, ({ alert }) => alert?.kind ?? null),
    hasOverboardMark: useStore(overboardStore, ({ mark }) => mark !== null),
    locationAccess: useStore(permissionStore, ({ access }) => access),
    fixQuality: useStore(positionTracker, ({ quality }) => quality),
    isOutsideCoverage: useStore(zoneMonitor, ({ isOutsideCoverage }) => isOutsideCoverage),
  });
}
