import { checkMultiple, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';

import type {
  LocationAccess,
  LocationPermissions,
  LocationPermissionStatus,
} from '../../services/LocationPermissions';

const {
  ACCESS_FINE_LOCATION: FINE,
  ACCESS_COARSE_LOCATION: COARSE,
  ACCESS_BACKGROUND_LOCATION: BACKGROUND,
} = PERMISSIONS.ANDROID;

export function createAndroidPermissions(): Omit<LocationPermissions, 'openSettings'> {
  // A check answers `denied` whether or not Android would prompt again. Only a request reports it.
  let isBlocked = false;

  function selectAccess(isFineGranted: boolean, isCoarseGranted: boolean): LocationAccess {
    if (isFineGranted) {
      return 'precise';
    }
    if (isCoarseGranted) {
      return 'approximate';
    }
    return isBlocked ? 'denied' : 'undetermined';
  }

  async function getStatus(): Promise<LocationPermissionStatus> {
    const statuses = await checkMultiple([FINE, COARSE, BACKGROUND]);
    const isCoarseGranted = statuses[COARSE] === 'granted';
    return {
      access: selectAccess(statuses[FINE] === 'granted', isCoarseGranted),
      // Before Android 10 it is `unavailable`, and foreground access includes the background.
      isBackgroundGranted: isCoarseGranted && statuses[BACKGROUND] !== 'denied',
    };
  }

  return {
    getStatus,
    async requestForeground() {
      // Android 12 ignores a request for the fine location alone.
      const statuses = await requestMultiple([FINE, COARSE]);
      isBlocked = statuses[COARSE] === 'blocked';
      return getStatus();
    },
    async requestBackground() {
      await request(BACKGROUND);
      return getStatus();
    },
  };
}
