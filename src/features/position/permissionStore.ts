import { createStore } from 'zustand/vanilla';

import type { LocationPermissionStatus } from '../../services/LocationPermissions';
import type { ReadableStore } from '../../services/ReadableStore';
import type { Services } from '../../services/Services';

/** The methods resolve once the state is current, and never reject. */
export interface PermissionStore extends ReadableStore<LocationPermissionStatus> {
  refreshStatus(): Promise<void>;
  requestForeground(): Promise<void>;
  requestBackground(): Promise<void>;
  dispose(): void;
}

export function hasLocationAccess({ access }: LocationPermissionStatus): boolean {
  return access === 'precise' || access === 'approximate';
}

export async function openPermissionStore({
  appLifecycle,
  crashReporter,
  locationPermissions,
}: Pick<
  Services,
  'appLifecycle' | 'crashReporter' | 'locationPermissions'
>): Promise<PermissionStore> {
  const store = createStore<LocationPermissionStatus>(() => ({
    access: 'undetermined',
    isBackgroundGranted: false,
  }));

  async function applyStatus(status: Promise<LocationPermissionStatus>): Promise<void> {
    try {
      store.setState(await status);
    } catch {
      crashReporter.reportError('permission_check_failed');
    }
  }

  const refreshStatus = () => applyStatus(locationPermissions.getStatus());
  await refreshStatus();

  return {
    ...store,
    refreshStatus,
    requestForeground: () => applyStatus(locationPermissions.requestForeground()),
    requestBackground: () => applyStatus(locationPermissions.requestBackground()),
    // Neither platform announces a change that the user makes in the system settings.
    dispose: appLifecycle.subscribe(() => void refreshStatus()),
  };
}
