import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../app/useRuntime';
import { listReadinessChecks, type ReadinessCheck } from '../rules/readiness';
import type { LiveWatch } from '../useLiveWatch';

const REFRESH_INTERVAL_MS = 2_000;

/** Polls while visible, so that a check follows the volume buttons, a charger or a setting. */
export function useReadiness(watch: LiveWatch, isFocused: boolean): ReadinessCheck[] {
  const { anchorWatch, permissionStore, services } = useRuntime();
  const { appLifecycle, clock } = services;
  const isVisible = useStore(appLifecycle, (state) => state.isForeground) && isFocused;
  const permission = useStore(permissionStore);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const refreshStatus = () => void anchorWatch.refreshDeviceStatus();
    refreshStatus();
    return clock.startInterval(refreshStatus, REFRESH_INTERVAL_MS);
  }, [anchorWatch, clock, isVisible]);

  return listReadinessChecks(watch.device, permission, watch.hasConfirmedAlarmTest);
}
