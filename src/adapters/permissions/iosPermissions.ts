import { check, checkLocationAccuracy, PERMISSIONS, request } from 'react-native-permissions';

import type {
  LocationAccess,
  LocationPermissions,
  LocationPermissionStatus,
} from '../../services/LocationPermissions';

async function getAccess(): Promise<LocationAccess> {
  switch (await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) {
    case 'granted':
      // This call rejects in every other state.
      return (await checkLocationAccuracy()) === 'full' ? 'precise' : 'approximate';
    // The library's `denied` means "not requested yet".
    case 'denied':
      return 'undetermined';
    default:
      return 'denied';
  }
}

async function getStatus(): Promise<LocationPermissionStatus> {
  return {
    access: await getAccess(),
    isBackgroundGranted: (await check(PERMISSIONS.IOS.LOCATION_ALWAYS)) === 'granted',
  };
}

export const iosPermissions: Omit<LocationPermissions, 'openSettings'> = {
  getStatus,
  async requestForeground() {
    await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
    return getStatus();
  },
  /** iOS offers the change to Always once. Later requests resolve without a prompt. */
  async requestBackground() {
    await request(PERMISSIONS.IOS.LOCATION_ALWAYS);
    return getStatus();
  },
};
