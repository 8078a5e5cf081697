import { createWatchState, type Ring, type WatchState } from '../rules/anchorRule';
import { isFreshFix } from '../rules/freshFix';
import { hasWatchPermission } from '../rules/readiness';
import { refreshDeviceStatus } from './deviceMonitor';
import type { WatchContext } from './WatchContext';
import type { SessionContext } from './watchSession';

export type ArmingFailure = 'permission' | 'noFix' | 'sound' | 'service' | 'storage';

/** Shows the system's prompts. Resolves to true if the watch has the location access it needs. */
export async function requestWatchPermissions(context: WatchContext): Promise<boolean> {
  const { permissionStore, services } = context;
  await permissionStore.refreshStatus();
  if (permissionStore.getState().access !== 'precise') {
    await permissionStore.requestForeground();
  }
  const { access, isBackgroundGranted } = permissionStore.getState();
  if (access === 'precise' && !isBackgroundGranted) {
    await permissionStore.requestBackground();
  }
  if (!hasWatchPermission(permissionStore.getState())) {
    return false;
  }
  await services.anchor.systemSettings
    .requestNotifications()
    .catch(() => services.crashReporter.reportError('permission_check_failed'));
  await refreshDeviceStatus(context);
  return true;
}

/** Checks each precondition and saves the watch. After a failure, the caller undoes the rest. */
export async function prepareWatch(
  context: SessionContext,
  ring: Ring,
): Promise<{ failure: ArmingFailure } | { failure: null; state: WatchState; armedAtMs: number }> {
  const { backgroundWork, permissionStore, savedState, services, view } = context;
  await permissionStore.refreshStatus();
  if (!hasWatchPermission(permissionStore.getState())) {
    return { failure: 'permission' };
  }
  const { usableFix } = view.getState();
  if (!isFreshFix(usableFix, services.clock.getMonotonicTimeMs())) {
    return { failure: 'noFix' };
  }
  try {
    await services.anchor.alarmPlayer.loadSound();
  } catch {
    services.crashReporter.reportError('alarm_playback_failed');
    return { failure: 'sound' };
  }
  if (!(await backgroundWork.startWork())) {
    return { failure: 'service' };
  }
  const armedAtMs = services.clock.getWallTimeMs();
  view.setState({ lastRadiusM: ring.radiusM });
  const isSaved = await savedState.saveWatch({
    ring,
    alarmReason: null,
    armedAtMs,
    watchedUntilMs: armedAtMs,
    lastDistanceM: null,
  });
  return isSaved
    ? { failure: null, state: createWatchState(ring, usableFix.receivedAtMs), armedAtMs }
    : { failure: 'storage' };
}
