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

/** True while there is an overboard mark or the coverage banner shows. */
export function useHasPersistentBanner(): boolean {
  const hasOverboardMark = useStore(useRuntime().overboardStore, ({ mark }) => mark !== null);
  return useBanner() === 'coverage' || hasOverboardMark;
}
